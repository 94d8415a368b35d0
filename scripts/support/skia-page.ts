import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { getChromiumLaunchOptions } from './chromium';

const CANVASKIT_DIRECTORY = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
/** Playwright answers every request to this origin, so no server listens on it. */
const PAGE_ORIGIN = 'http://localhost';

type PageFunction = (...args: never[]) => unknown;

export interface SkiaPage<Exports extends Record<keyof Exports, PageFunction>> {
  /** Calls an exported function of the entry module in the page. Arguments and result must be serializable. */
  call<Name extends keyof Exports & string>(
    name: Name,
    ...args: Parameters<Exports[Name]>
  ): Promise<Awaited<ReturnType<Exports[Name]>>>;
  close(): Promise<void>;
}

async function bundleEntry(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'pageExports',
    alias: { 'react-native': 'react-native-web' },
    // Skia treats these as optional, and drawing code does not use them.
    external: ['react-native-reanimated', 'react-native-worklets', 'react-native-web/Libraries/*'],
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx' },
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Runs the module at `entryPath` in Chromium, where `@shopify/react-native-skia` draws through WebGL. */
export async function openSkiaPage<Exports extends Record<keyof Exports, PageFunction>>(
  entryPath: string,
): Promise<SkiaPage<Exports>> {
  const script = await bundleEntry(entryPath);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    page.on('pageerror', (error) => console.error(error));
    await page.route(`${PAGE_ORIGIN}/`, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.route(`${PAGE_ORIGIN}/canvaskit.wasm`, (route) =>
      route.fulfill({ path: path.join(CANVASKIT_DIRECTORY, 'canvaskit.wasm') }),
    );
    await page.goto(`${PAGE_ORIGIN}/`);
    await page.addScriptTag({ path: path.join(CANVASKIT_DIRECTORY, 'canvaskit.js') });
    await page.evaluate('CanvasKitInit().then((canvasKit) => { globalThis.CanvasKit = canvasKit; })');
    await page.addScriptTag({ content: script });
    return {
      call: (name, ...args) =>
        page.evaluate((request) => Reflect.get(globalThis, 'pageExports')[request.name](...request.args), {
          name: String(name),
          args: args as unknown[],
        }),
      close: () => browser.close(),
    };
  } catch (error) {
    await browser.close();
    throw error;
  }
}
