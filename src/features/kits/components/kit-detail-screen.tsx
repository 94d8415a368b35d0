import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DetailHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import { Text } from '@/components/ui/text';
import { DamagedImagePlaceholder, Thumbnail } from '@/components/ui/thumbnail';
import type { RouteParams } from '@/constants/routes';
import { useFileChecks } from '@/hooks/use-file-checks';
import { useAdapters } from '@/services/adapters';
import { isDamaged } from '@/services/file-status';
import { formatCount, formatDayAndTime } from '@/utils/format';

import { FormatMosaic } from './format-mosaic';
import { FormatTable } from './format-table';
import { KitChecksums } from './kit-checksums';
import { KitDetailActions } from './kit-detail-actions';
import { KitDetailLayout } from './kit-detail-layout';
import { KitViewer } from './kit-viewer';
import { useKitActions } from '../hooks/use-kit-actions';
import { useKitStatus } from '../hooks/use-kit-status';
import { useStoredKits } from '../hooks/use-stored-kits';
import { verifyKit } from '../services/verify-kit';
import { useKitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';
import { getDisplayedStatus } from '../utils/kit-description';
import { FORMAT_LABELS, type KitFormat } from '../utils/kit-formats';
import { getOutputPath, getOutputThumbnailPath } from '../utils/kit-paths';

function KitHeader({ kit }: { kit: Kit }): ReactElement {
  const navigation = useNavigation();
  const { status } = useKitStatus(kit);
  const { saveName, deletion } = useKitActions(kit);
  const date = formatDayAndTime(kit.createdAt);

  return (
    <DetailHeader
      leading={<IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />}
      title={kit.name}
      subtitle={kit.outputs.length > 0 ? `${date} · ${formatCount(kit.outputs.length, 'wallpaper')}` : date}
    >
      <OverflowMenu
        name={kit.name}
        variant="floating"
        onRename={isDamaged(status) ? undefined : saveName}
        deletion={deletion}
      />
    </DetailHeader>
  );
}

function KitPictures({ kit, onInspect }: { kit: Kit; onInspect: (format: KitFormat) => void }): ReactElement {
  const { fileStatuses } = useKitStatus(kit);

  if (kit.outputs.length === 0) {
    return (
      <View className="min-h-32 flex-1 overflow-hidden rounded-card">
        <DamagedImagePlaceholder />
      </View>
    );
  }
  return (
    <FormatMosaic
      formats={kit.outputs.map((output) => output.format)}
      renderTile={(format) => (
        <Pressable
          role="button"
          aria-label={`Inspect ${FORMAT_LABELS[format]}`}
          onPress={() => onInspect(format)}
          className="flex-1 active:opacity-pressed"
        >
          <Thumbnail
            path={getOutputThumbnailPath(kit.id, format)}
            status={fileStatuses[getOutputPath(kit.id, format)]}
          />
        </Pressable>
      )}
    />
  );
}

function KitSummary({ kit }: { kit: Kit }): ReactElement {
  const { status, fileStatuses } = useKitStatus(kit);
  const rows = kit.outputs.map((output) => ({ ...output, status: getDisplayedStatus(fileStatuses[output.path]) }));

  return (
    <>
      <FormatTable rows={rows} />
      {!isDamaged(status) && (
        <View className="flex-row gap-2 px-1">
          <Icon icon={Info} size="small" color="textSecondary" />
          <Text variant="caption" color="textSecondary" className="flex-1">
            To use one as your wallpaper, save it to Photos, then choose it in system settings.
          </Text>
        </View>
      )}
    </>
  );
}

/** The header and the viewer lie outside the layout, so that a rotation closes neither the viewer nor a sheet. */
function KitDetail({ kit }: { kit: Kit }): ReactElement {
  const [viewedFormat, setViewedFormat] = useState<KitFormat | null>(null);
  const hasOutputs = kit.outputs.length > 0;

  return (
    <Screen>
      <KitHeader kit={kit} />
      <KitDetailLayout
        pictures={<KitPictures kit={kit} onInspect={setViewedFormat} />}
        summary={hasOutputs && <KitSummary kit={kit} />}
        details={hasOutputs && <KitChecksums outputs={kit.outputs} />}
        actions={<KitDetailActions kit={kit} />}
      />
      {viewedFormat && <KitViewer kit={kit} initialFormat={viewedFormat} onClose={() => setViewedFormat(null)} />}
    </Screen>
  );
}

/** A stored kit, opened from the Library or as the result of a build. */
export function KitDetailScreen(): ReactElement | null {
  const { kitId } = useRoute<RouteProp<RouteParams, 'KitDetail'>>().params;
  const adapters = useAdapters();
  const kitStore = useKitStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const kit = useStoredKits().find(({ id }) => id === kitId);
  const kitIds = useMemo(() => [kitId], [kitId]);
  useFileChecks(kitIds, (id) => verifyKit(adapters, kitStore, id, 'display'));

  useEffect(() => {
    if (isFocused && !kit) navigation.goBack();
  }, [isFocused, kit, navigation]);

  return kit ? <KitDetail key={kit.id} kit={kit} /> : null;
}
