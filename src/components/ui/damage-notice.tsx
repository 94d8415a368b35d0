import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { FILES_CHANGED_MESSAGE, UNREADABLE_LABEL, type FileStatus } from '@/services/file-status';

import { Notice } from './notice';

interface DamageNoticeProps {
  status: Exclude<FileStatus, 'intact'>;
  onCheckAgain: () => void;
}

/** Says why an item cannot be exported. */
export function DamageNotice({ status, onCheckAgain }: DamageNoticeProps): ReactElement {
  if (status === 'changed') return <Notice tone="warning" message={FILES_CHANGED_MESSAGE} />;
  return (
    <Notice
      tone="danger"
      icon={ImageOff}
      message={`${UNREADABLE_LABEL}. Kept until you delete it.`}
      action={{ label: 'Retry', onPress: onCheckAgain }}
    />
  );
}
