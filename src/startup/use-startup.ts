import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontFamilies } from '@/constants/design-tokens';
import type { Adapters } from '@/services/adapters';
import { TEMP_DIRECTORY } from '@/services/temp-directory';
import { logHandledError } from '@/utils/errors';

import { createStores, type Stores } from './stores';

const FONT_SOURCES = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.mono]: IBMPlexMono_400Regular,
};

/** Resolves once the canvas can be shown. The other collections keep loading behind it. */
async function prepareLaunch({ files, microphone, photoPicker }: Adapters, stores: Stores): Promise<void> {
  await Promise.all([
    loadFonts(FONT_SOURCES).catch(logHandledError),
    files.delete(TEMP_DIRECTORY).catch(logHandledError),
    microphone.deleteRecordings().catch(logHandledError),
    photoPicker.deleteCopies().catch(logHandledError),
    stores.canvas.load(),
    stores.palettes.load(),
  ]);
  for (const store of [stores.moments, stores.sequences, stores.captures, stores.kits]) void store.load();
}

/** Returns the stores, or null until the first screen can be shown. */
export function useStartup(adapters: Adapters): Stores | null {
  const [stores] = useState(() => createStores(adapters));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void prepareLaunch(adapters, stores).then(() => setIsReady(true));
  }, [adapters, stores]);

  return isReady ? stores : null;
}
