import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import { AboutSheet } from './about-sheet';

export function AboutButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="About Polarglow" icon={Info} onPress={() => setIsOpen(true)} />
      {isOpen && <AboutSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
