import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/layout/header';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDimensions } from '@/utils/format';

import { FittedBox } from './fitted-box';
import { SourceImage } from './source-image';
import type { SourcePreview } from '../services/edit-session';

interface CaptureStepProps {
  preview: SourcePreview;
  onCancel: () => void;
  onContinue: () => void;
}

export function CaptureStep({ preview, onCancel, onContinue }: CaptureStepProps): ReactElement {
  const { isShort } = useWindowLayout();
  const picture = (
    <FittedBox
      contentSize={preview.sourceSize}
      renderContent={(size) => (
        <View accessible role="img" aria-label="Frozen frame" className="overflow-hidden rounded-card" style={size}>
          <SourceImage preview={preview} />
        </View>
      )}
    />
  );
  const actions = (
    <View className="w-full max-w-floating-bar gap-3 self-center">
      <Text variant="caption" color="textSecondary" className="text-center">
        One frame, three matching wallpapers.
      </Text>
      <View className={isShort ? 'flex-col-reverse gap-2' : 'flex-row gap-2'}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} className={isShort ? '' : 'flex-1'} />
        <Button label="Continue" onPress={onContinue} className={isShort ? '' : 'flex-1'} />
      </View>
    </View>
  );

  return (
    <>
      <DetailHeader
        leading={<IconButton label="Close" icon={X} onPress={onCancel} />}
        title="Frame Kits"
        subtitle={`Frame frozen · ${formatDimensions(preview.sourceSize)}`}
      />
      <View className={`flex-1 ${isShort ? 'flex-row gap-4' : 'gap-3'}`}>
        {picture}
        <View className={isShort ? 'w-48 justify-center' : ''}>{actions}</View>
      </View>
    </>
  );
}
