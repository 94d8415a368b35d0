import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';

import { createBrowserAdapters } from './adapters/browser-adapters';
import { applyScenarios } from './scenarios/scenarios';

export async function mountPreview(): Promise<void> {
  const scenarioNames = new URLSearchParams(location.search).getAll('scenario');
  // Each set of scenarios has its own database, so sample data never mixes with what the user made.
  const databaseName = ['polarglow', ...scenarioNames].join('+');
  const adapters = await applyScenarios(scenarioNames, await createBrowserAdapters(databaseName));
  registerRootComponent(() => createElement(App, { adapters }));
}
