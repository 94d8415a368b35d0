import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = 'output/bundles';

function readBundledSourcePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert.ok(sourceMapName, `${bundleDirectory} has no source map.`);
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

describe('phone bundles', () => {
  before(() => {
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runExpo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...bytecodeOptions,
    ]);
  });

  for (const platform of ['ios', 'android']) {
    test(`${platform} contains the device adapters`, () => {
      assert.ok(readBundledSourcePaths(platform).includes('/src/services/device/device-adapters.ts'));
    });

    test(`${platform} contains nothing from dev/, test/ or scripts/`, () => {
      const developmentPaths = readBundledSourcePaths(platform).filter((source) =>
        /^\/(dev|test|scripts)\//.test(source),
      );
      assert.deepEqual(developmentPaths, []);
    });
  }
});
