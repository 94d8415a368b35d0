import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { BuiltinPaletteGrid } from './builtin-palette-grid';
import { UserPaletteList } from './user-palette-list';
import type { PaletteActions } from '../hooks/use-palette-actions';
import { useSheetHeightFraction } from '../hooks/use-sheet-height-fraction';
import { usePaletteStore, useUserPalettes } from '../stores/palette-store';
import type { Palette } from '../utils/palette';

interface PaletteListSheetProps {
  selectedId: string | undefined;
  actions: PaletteActions;
  isPickingPhoto: boolean;
  onPickPhoto: () => void;
  onCreate: () => void;
  onEdit: (palette: Palette) => void;
  onClose: () => void;
}

function ListSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="detail" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PaletteListSheet({
  selectedId,
  actions,
  isPickingPhoto,
  onPickPhoto,
  onCreate,
  onEdit,
  onClose,
}: PaletteListSheetProps): ReactElement {
  const { load } = usePaletteStore();
  const { status, records } = useUserPalettes();
  const maxHeightFraction = useSheetHeightFraction(0.6);

  return (
    <Sheet
      title="Palettes"
      onClose={onClose}
      hasScrim={false}
      maxHeightFraction={maxHeightFraction}
      footer={
        <View className="flex-row gap-2">
          <Button label="New" icon={Plus} variant="secondary" onPress={onCreate} className="flex-1" />
          <Button
            label="From photo"
            icon={ImageIcon}
            isBusy={isPickingPhoto}
            onPress={onPickPhoto}
            className="flex-1"
          />
        </View>
      }
    >
      {status === 'error' && (
        <Notice
          tone="warning"
          message="Couldn't load your palettes. Nothing was deleted."
          action={{ label: 'Try again', onPress: () => void load() }}
        />
      )}
      {records.length > 0 && (
        <ListSection title="Yours">
          <UserPaletteList palettes={records} selectedId={selectedId} actions={actions} onEdit={onEdit} />
        </ListSection>
      )}
      <ListSection title="Built in">
        <BuiltinPaletteGrid selectedId={selectedId} onSelect={actions.selectPalette} />
      </ListSection>
    </Sheet>
  );
}
