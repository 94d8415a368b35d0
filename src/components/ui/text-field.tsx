import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { colors, sizes, typography } from '@/constants/design-tokens';
import { getNameError, getNameLength, MAX_NAME_LENGTH } from '@/utils/names';

import { FieldError } from './field-error';
import { useIsInsideSheet } from './sheet';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './text';

/** No `lineHeight`: it shifts the text of a single-line input on iOS. */
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.touchTarget,
  padding: 0,
  color: colors.textPrimary,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string | null;
  /** Monospaced text after the input, such as a unit or a counter. */
  suffix?: string;
}

export function TextField({
  label,
  value,
  onChangeText,
  errorMessage,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  // Inside an overlay `value` arrives one commit after the keystroke. A native input would revert to the old value
  // in between and lose its cursor, so the field echoes typed text itself until `value` changes.
  const [echo, setEcho] = useState({ value, text: value });
  if (echo.value !== value) setEcho({ value, text: value });

  function handleChangeText(text: string): void {
    setEcho({ value, text });
    onChangeText(text);
  }

  // The sheet only rises above the keyboard for its own input component.
  const Input = useIsInsideSheet() ? BottomSheetTextInput : TextInput;
  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-center gap-3 rounded-field border bg-surface-raised px-3.5 ${errorMessage ? 'border-danger' : 'border-transparent'}`}
      >
        <Text aria-hidden variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
        <Input
          aria-label={label}
          value={echo.text}
          onChangeText={handleChangeText}
          keyboardAppearance="dark"
          returnKeyType="done"
          disableFullscreenUI
          selectionColor={colors.success}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={INPUT_STYLE}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {suffix}
          </Text>
        )}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

/** The field for every name, with its length and the reason when it is invalid. */
export function NameField(props: Omit<TextFieldProps, 'label' | 'errorMessage' | 'suffix'>): ReactElement {
  return (
    <TextField
      label="Name"
      errorMessage={getNameError(props.value)}
      suffix={`${getNameLength(props.value)}/${MAX_NAME_LENGTH}`}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
