import type { ReactElement } from 'react';

import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';

export function AmbientScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Ambient" />
    </Screen>
  );
}
