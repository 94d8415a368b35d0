import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useBackButton } from '@/hooks/use-back-button';

import { BuildStep } from './build-step';
import { CaptureStep } from './capture-step';
import { EditActions } from './edit-actions';
import { EditStep } from './edit-step';
import { useKitBuild } from '../hooks/use-kit-build';
import { useKitEditor } from '../hooks/use-kit-editor';
import type { EditSession } from '../services/edit-session';
import type { Kit } from '../utils/kit';

interface KitFlowProps {
  session: EditSession;
  onDiscard: () => void;
  onBuilt: (kit: Kit) => void;
}

/** Leads one edit session through Capture, Edit and Build. The draft outlives a failed or cancelled build. */
export function KitFlow({ session, onDiscard, onBuilt }: KitFlowProps): ReactElement {
  const editor = useKitEditor(session);
  const build = useKitBuild(onBuilt);
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestDiscard(): void {
    if (editor.hasTypedName) setIsConfirmingDiscard(true);
    else onDiscard();
  }

  useBackButton(() => {
    if (build.activeBuild) build.cancel();
    else if (isEditing) setIsEditing(false);
    else requestDiscard();
  });

  if (build.activeBuild) return <BuildStep editor={editor} build={build.activeBuild} onCancel={build.cancel} />;

  const editActions = (
    <EditActions
      draft={editor.draft}
      hasBuildFailed={build.hasFailed}
      onDiscard={requestDiscard}
      onBuild={() => build.start({ ...editor.draft, source: editor.source })}
    />
  );
  return (
    <>
      {isEditing ? (
        <EditStep editor={editor} actions={editActions} onBack={() => setIsEditing(false)} />
      ) : (
        <CaptureStep preview={session.preview} onCancel={requestDiscard} onContinue={() => setIsEditing(true)} />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this kit?"
          message="The frozen frame and the name you typed won't be kept."
          confirmLabel="Discard kit"
          onConfirm={onDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
