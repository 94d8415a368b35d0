import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DamagedImagePlaceholder, Thumbnail } from '@/components/ui/thumbnail';
import { isDamaged } from '@/services/file-status';

import { StatusLabel } from './format-table';
import { createKitDeletion } from '../hooks/use-kit-actions';
import { useKitStatus } from '../hooks/use-kit-status';
import { useStoredKits } from '../hooks/use-stored-kits';
import { useKitStore } from '../stores/kit-store';
import type { Kit } from '../utils/kit';
import { formatKitDetails } from '../utils/kit-description';
import { getOutputThumbnailPath } from '../utils/kit-paths';

function KitRow({ kit, onPress }: { kit: Kit; onPress: () => void }): ReactElement {
  const { status } = useKitStatus(kit);
  const [output] = kit.outputs;
  return (
    <Pressable
      role="button"
      aria-label={`Delete ${kit.name}`}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2 pl-2 pr-4 active:bg-highlight"
    >
      <View className="h-14 w-14 overflow-hidden rounded-field bg-surface">
        {output ? (
          <Thumbnail path={getOutputThumbnailPath(kit.id, output.format)} status={status} />
        ) : (
          <DamagedImagePlaceholder />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={1}>
          {kit.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatKitDetails(kit)}
        </Text>
        {isDamaged(status) && <StatusLabel status={status} />}
      </View>
      <Icon icon={Trash} color="danger" />
    </Pressable>
  );
}

/** Lets the user delete one kit without leaving the current screen, then closes. */
export function DeleteKitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const kitStore = useKitStore();
  const kits = useStoredKits();
  const [selectedKit, setSelectedKit] = useState<Kit | null>(null);
  const deletion = selectedKit && createKitDeletion(kitStore, selectedKit);

  return (
    <>
      <Sheet title="Choose a kit to delete" maxHeightFraction={0.85} onClose={onClose}>
        <Card isRaised className="overflow-hidden">
          {kits.map((kit) => (
            <KitRow key={kit.id} kit={kit} onPress={() => setSelectedKit(kit)} />
          ))}
        </Card>
      </Sheet>
      {deletion && (
        <ConfirmSheet
          {...deletion}
          onConfirm={async () => {
            await deletion.onConfirm();
            onClose();
          }}
          onClose={() => setSelectedKit(null)}
        />
      )}
    </>
  );
}
