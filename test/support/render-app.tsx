import Slider from '@react-native-community/slider';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, type AppStateStatus } from 'react-native';

import { App } from '@/app';
import { AuroraView } from '@/features/aurora/components/aurora-view';
import type { FrameState } from '@/features/aurora/utils/frame-state';
import { TAB_ROLE } from '@/utils/accessibility';

import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';

/** A phone's layout at a scale that makes a capture 39 × 84 pixels, since Jest draws the shader on the CPU. */
export const PHONE_WINDOW = { width: 390, height: 844, scale: 0.1, fontScale: 1 };

configure({ asyncUtilTimeout: 30_000 });

/** Replaces `addEventListener` of a React Native module and returns its live listeners, oldest first. */
function trackListeners(module: typeof AppState | typeof BackHandler) {
  const listeners = new Set<(...listenerArguments: unknown[]) => unknown>();
  Object.assign(module, {
    addEventListener(_eventName: string, listener: () => unknown) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return listeners;
}

const appStateListeners = trackListeners(AppState);
const backListeners = trackListeners(BackHandler);

export async function renderApp(adapters = createFakeAdapters(), windowMetrics = PHONE_WINDOW) {
  Dimensions.set({ window: windowMetrics, screen: windowMetrics });
  AppState.currentState = 'active';
  render(<App adapters={adapters} />);
  await screen.findByLabelText('Live aurora', { includeHiddenElements: true });
  return adapters;
}

/** Unmounts the app and starts it again on the same stored data. */
export async function relaunchApp(adapters: FakeAdapters) {
  await screen.unmountAsync();
  await renderApp(adapters);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'switch' | 'radio' | 'checkbox' = 'button',
) {
  const control = await screen.findByRole(role === 'tab' ? TAB_ROLE : role, { name });
  await act(async () => fireEvent.press(control));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

export function rotateWindow() {
  const { width, height, ...metrics } = Dimensions.get('window');
  const rotatedMetrics = { ...metrics, width: height, height: width };
  return act(async () => Dimensions.set({ window: rotatedMetrics, screen: rotatedMetrics }));
}

/** Requires fake timers. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function moveSlider(label: string, value: number) {
  return act(async () => screen.getByLabelText(label).findByType(Slider).props.onValueChange(value));
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

/** Returns the frame of the aurora inside the element with this accessibility label. */
export function getFrame(label = 'Live aurora'): FrameState {
  return screen.getByLabelText(label, { includeHiddenElements: true }).findByType(AuroraView).props.frame.get();
}

export function getStoredRecords({ storage }: FakeAdapters, collectionName: string) {
  return JSON.parse(storage.values.get(`polarglow.${collectionName}.0`) ?? '{"records":[]}').records;
}
