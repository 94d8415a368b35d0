import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { PaletteFormSheet, type PaletteFormProps } from './palette-form-sheet';
import type { PhotoPalette } from '../services/pick-photo-palette';

interface PhotoPaletteSheetProps extends PaletteFormProps {
  photoPalette: PhotoPalette;
  isPickingPhoto: boolean;
  onPickPhoto: () => void;
}

function PhotoWithColors({ photoUri, colors }: PhotoPalette): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View className="flex-row gap-3">
      <View
        accessible
        role="img"
        aria-label="Your photo"
        className="flex-1 overflow-hidden rounded-card bg-surface-raised"
      >
        <Image source={photoUri} cachePolicy="none" contentFit="cover" style={StyleSheet.absoluteFill} />
      </View>
      <View className="gap-1">
        {colors.map((color, index) => (
          <View
            key={color}
            accessible
            role="img"
            aria-label={`Colour ${index + 1}: ${color.toUpperCase()}`}
            className="flex-row items-center gap-2.5"
          >
            <View
              className={`w-12 rounded-thumbnail border border-outline ${isShort ? 'h-6' : 'h-8'}`}
              style={{ backgroundColor: color }}
            />
            <Text variant="mono" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {color.toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Shows a picked photo beside its colors, before the user names and saves them. */
export function PhotoPaletteSheet({
  photoPalette,
  isPickingPhoto,
  onPickPhoto,
  ...formProps
}: PhotoPaletteSheetProps): ReactElement {
  return (
    <PaletteFormSheet
      {...formProps}
      title="From photo"
      colors={photoPalette.colors}
      secondaryAction={
        <Button
          label="Change photo"
          variant="secondary"
          isBusy={isPickingPhoto}
          onPress={onPickPhoto}
          className="flex-1"
        />
      }
    >
      {(nameField) => (
        <>
          <PhotoWithColors {...photoPalette} />
          {nameField}
        </>
      )}
    </PaletteFormSheet>
  );
}
