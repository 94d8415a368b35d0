import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DamageNotice } from '@/components/ui/damage-notice';
import { ExportButtons } from '@/components/ui/export-buttons';
import { isDamaged } from '@/services/file-status';

import { useKitActions } from '../hooks/use-kit-actions';
import { useKitStatus } from '../hooks/use-kit-status';
import type { Kit } from '../utils/kit';

/** The export buttons or, for a damaged kit, the reason and what the user can do instead. */
export function KitDetailActions({ kit }: { kit: Kit }): ReactElement {
  const { status } = useKitStatus(kit);
  const { exportActions, checkAgain, navigateToCanvas, deletion } = useKitActions(kit);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isDamaged(status)) return <ExportButtons {...exportActions} />;

  return (
    <>
      <DamageNotice status={status} onCheckAgain={checkAgain} />
      <View className="flex-row gap-2">
        <Button label="Delete" variant="danger" onPress={() => setIsConfirming(true)} className="min-w-28 grow" />
        <Button label="Make a new kit" onPress={navigateToCanvas} className="shrink grow" />
      </View>
      {isConfirming && <ConfirmSheet {...deletion} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
