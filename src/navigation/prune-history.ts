import { CommonActions, type NavigationAction, type TabNavigationState } from '@react-navigation/native';

import type { RouteParams } from '@/constants/routes';

import { hasTabButton } from './tabs';

/**
 * Returns the action that leaves only tabs below the current route, and nothing below the canvas. Back therefore
 * never returns to an ended edit session, a deleted kit or Ambient, and leaves the app from the canvas.
 */
export function pruneHistory(state: TabNavigationState<RouteParams>): NavigationAction {
  const currentRoute = state.routes[state.index];
  const earlierRoutes = currentRoute?.name === 'Canvas' ? [] : state.routes.filter(({ name }) => hasTabButton(name));
  const keptKeys = [currentRoute, ...earlierRoutes].map((route) => route?.key);
  return CommonActions.reset({ ...state, history: state.history.filter(({ key }) => keptKeys.includes(key)) });
}
