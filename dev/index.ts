import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { installBrowserShims } from './browser-shims';

async function startPreview(): Promise<void> {
  installBrowserShims();
  // Skia's module reads the CanvasKit global when it is evaluated, so everything that draws is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { mountPreview } = await import('./mount-preview');
  await mountPreview();
}

void startPreview();
