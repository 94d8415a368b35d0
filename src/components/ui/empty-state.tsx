import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { colors } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import type { LabeledAction } from './text-button';

interface EmptyStateProps {
  /** Omitted in a short window, where the text and the action need the room. */
  illustration: ReactNode;
  title: string;
  description: string;
  action: LabeledAction;
}

/** Fills the remaining space with a title, one sentence and one action. */
export function EmptyState({ illustration, title, description, action }: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-3" alwaysBounceVertical={false}>
      {!isShort && (
        <View aria-hidden className="mb-4">
          {illustration}
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="detail" color="textSecondary" className="max-w-paragraph text-center">
        {description}
      </Text>
      <Button {...action} className="mt-3 min-w-48" />
    </ScrollView>
  );
}

export function IconIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="h-20 w-20 items-center justify-center rounded-sheet bg-surface">
      <Icon icon={icon} size="large" color="textSecondary" />
    </View>
  );
}

/** `subject` is the plural that the user knows, such as "kits". */
export function LoadingState({ subject }: { subject: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="detail" color="textSecondary" className="text-center">{`Loading your ${subject}…`}</Text>
    </View>
  );
}

export function StorageErrorState({ subject, onRetry }: { subject: string; onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<IconIllustration icon={HardDrive} />}
      title={`Couldn't load your ${subject}`}
      description="Nothing was changed or deleted. Storage didn't answer this time."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
