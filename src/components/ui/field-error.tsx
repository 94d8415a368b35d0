import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" className="px-1">
      {message}
    </Text>
  );
}
