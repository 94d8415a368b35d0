import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

export function AmbientButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Ambient" icon={Moon} onPress={() => navigation.navigate('Ambient')} />;
}
