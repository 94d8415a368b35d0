import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportActions } from '@/hooks/use-export-actions';

import { Button } from './button';

export function ExportButtons({ share, saveToPhotos, isSharing, isSaving }: ExportActions): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Save to Photos"
        icon={Download}
        variant="secondary"
        isBusy={isSaving}
        onPress={saveToPhotos}
        className="shrink grow"
      />
      <Button label="Share" icon={Share} isBusy={isSharing} onPress={share} className="min-w-28 grow" />
    </View>
  );
}
