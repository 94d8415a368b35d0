import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { OverflowMenu, type MenuAction } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { DamagedImagePlaceholder, Thumbnail } from '@/components/ui/thumbnail';
import { StatusLabel } from '@/features/kits/components/format-table';
import { useKitActions } from '@/features/kits/hooks/use-kit-actions';
import { useKitStatus } from '@/features/kits/hooks/use-kit-status';
import type { Kit } from '@/features/kits/utils/kit';
import { formatKitDetails, getDisplayedStatus } from '@/features/kits/utils/kit-description';
import type { KitFormat } from '@/features/kits/utils/kit-formats';
import { getOutputPath, getOutputThumbnailPath } from '@/features/kits/utils/kit-paths';
import { FILES_CHANGED_MESSAGE, isDamaged, UNREADABLE_LABEL, type FileStatuses } from '@/services/file-status';

import { PreviewStrip } from './preview-strip';

const BACKDROP_BLUR_RADIUS = 20;

const SPOKEN_STATUSES = { intact: 'Verified', changed: FILES_CHANGED_MESSAGE, unreadable: UNREADABLE_LABEL };

function KitPreviews({ kit, fileStatuses }: { kit: Kit; fileStatuses: FileStatuses }): ReactElement {
  const formats = kit.outputs.map((output) => output.format);
  const widestFormat = formats.at(-1);

  function renderThumbnail(format: KitFormat, blurRadius?: number): ReactElement {
    const status = fileStatuses[getOutputPath(kit.id, format)];
    return <Thumbnail path={getOutputThumbnailPath(kit.id, format)} status={status} blurRadius={blurRadius} />;
  }

  return (
    <PreviewStrip
      formats={formats}
      renderTile={renderThumbnail}
      backdrop={widestFormat ? renderThumbnail(widestFormat, BACKDROP_BLUR_RADIUS) : <DamagedImagePlaceholder />}
    />
  );
}

export const KitCard = memo(function KitCard({ kit }: { kit: Kit }): ReactElement {
  const navigation = useNavigation();
  const { status, fileStatuses } = useKitStatus(kit);
  const { exportActions, navigateToCanvas, saveName, deletion } = useKitActions(kit);
  const details = formatKitDetails(kit);
  const isExporting = exportActions.isSharing || exportActions.isSaving;
  const menuActions: MenuAction[] = isDamaged(status)
    ? [{ label: 'Make a new kit', icon: Sparkles, onPress: navigateToCanvas }]
    : [
        { label: 'Share', icon: Share, onPress: exportActions.share },
        { label: 'Save to Photos', icon: Download, onPress: exportActions.saveToPhotos },
      ];

  return (
    <Card className="grow">
      <Pressable
        role="button"
        aria-label={`Open ${kit.name}, ${details}, ${status ? SPOKEN_STATUSES[status] : 'Checking'}`}
        onPress={() => navigation.navigate('KitDetail', { kitId: kit.id })}
        className="grow justify-between gap-2.5 p-2 pb-3.5 active:opacity-pressed"
      >
        <KitPreviews kit={kit} fileStatuses={fileStatuses} />
        {status === 'changed' && <Notice tone="warning" message={FILES_CHANGED_MESSAGE} />}
        <View className="gap-0.5 pl-1.5 pr-10">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" numberOfLines={1} className="shrink">
              {kit.name}
            </Text>
            <StatusLabel status={isExporting ? 'checking' : getDisplayedStatus(status)} />
          </View>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </Pressable>
      <View className="absolute bottom-5 right-0.5">
        <OverflowMenu
          name={kit.name}
          actions={menuActions}
          onRename={isDamaged(status) ? undefined : saveName}
          deletion={deletion}
        />
      </View>
    </Card>
  );
});
