import type { Page } from '@playwright/test';

export interface TourContext {
  page: Page;
  /** Waits for transitions, audits the controls and saves a screenshot named after the state. */
  captureState(stateName: string): Promise<void>;
  /** Clicks the visible control with this accessible name. A string must match exactly. */
  pressControl(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
}

/** A walk through related states. Every module in `tours/` exports `TOURS: Tour[]`. */
export interface Tour {
  name: string;
  /** Names from `dev/scenarios`. */
  scenarios?: string[];
  /** The canvas starts paused, through Reduce Motion, unless this is true. */
  hasMotion?: boolean;
  /** Matches the console errors that the tour provokes on purpose. */
  expectedProblem?: RegExp;
  visitStates(context: TourContext): Promise<void>;
}
