import { useId, useLayoutEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { durations } from '@/constants/design-tokens';
import { createRequiredContext } from '@/utils/create-required-context';

import { SheetHost } from './sheet-host';
import { hideContextualToast } from './toast';

/** Overlay content by id, in mount order. */
type OverlayStore = StoreApi<ReadonlyMap<string, ReactNode>>;

const [OverlayStoreProvider, useOverlayStore] = createRequiredContext<OverlayStore>('OverlayStore');

export function useHasOverlay(): boolean {
  return useStore(useOverlayStore(), (overlays) => overlays.size > 0);
}

/** Stacks overlays above `children`, and hides everything but the top layer from touches and screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const overlays = [...useStore(store)];

  return (
    <OverlayStoreProvider value={store}>
      <SheetHost>
        <View
          aria-hidden={overlays.length > 0}
          collapsable={false}
          className={`flex-1 ${overlays.length > 0 ? 'pointer-events-none' : ''}`}
        >
          {children}
        </View>
        {overlays.map(([id, content], index) => (
          <Animated.View
            key={id}
            aria-hidden={index < overlays.length - 1}
            exiting={FadeOut.duration(durations.fast)}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </Animated.View>
        ))}
      </SheetHost>
    </OverlayStoreProvider>
  );
}

/**
 * While mounted, renders `children` above the screens and the tab bar. Unlike a native modal it cannot collide with
 * the share sheet or the photo picker. `children` see the app's contexts, but not those of the calling screen.
 */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const store = useOverlayStore();

  useLayoutEffect(() => {
    store.setState((overlays) => new Map(overlays).set(id, children), true);
  }, [store, id, children]);

  useLayoutEffect(() => {
    // A sheet rises above the keyboard only for its own input, so an open keyboard would cover a new overlay.
    Keyboard.dismiss();
    hideContextualToast();
    return () => store.setState((overlays) => new Map([...overlays].filter(([key]) => key !== id)), true);
  }, [store, id]);

  return null;
}
