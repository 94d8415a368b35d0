import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app';
import { deviceAdapters } from '@/services/device/device-adapters';

// `<App>` hides the splash screen once its first screen is ready.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters: deviceAdapters }));
