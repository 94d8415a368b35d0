// A browser accepts any CSS, and ignores a class without a rule. NativeWind drops both silently on a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, test } from 'node:test';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

import { describeNode, findDeclaration, isProjectNode, listDescendants, loadSourceTree } from './source-tree';

const CORE_COMPONENTS = ['View', 'NativeText', 'Pressable', 'ScrollView', 'FlatList'];

const { checker, nodes } = loadSourceTree();
const classAttributes = nodes.filter(ts.isJsxAttribute).filter(({ name }) => /className$/i.test(name.getText()));

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css', '--no-autoprefixer'],
  {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'ignore'],
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
  },
);
const nativeRules = cssToReactNativeRuntime(css).rules ?? {};

/** Returns the class names in the string and template literals of `attribute`, except those in comparisons. */
function listClassNames(attribute: ts.JsxAttribute): string[] {
  return listDescendants(attribute)
    .filter((node) => ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node))
    .filter((node) => !ts.isBinaryExpression(node.parent))
    .flatMap((node) => node.text.split(/\s+/))
    .filter(Boolean);
}

const usedClassNames = [...new Set(classAttributes.flatMap(listClassNames))];

describe('NativeWind classes', () => {
  test('each has a native rule', () => {
    assert.deepEqual(
      usedClassNames.filter((className) => !nativeRules[className]),
      [],
    );
  });

  test('none uses a property or value that React Native lacks', () => {
    assert.deepEqual(
      usedClassNames.filter((className) => nativeRules[className]?.warnings?.length),
      [],
    );
  });

  test('none uses rem, which is 14 on a phone and 16 in a browser', () => {
    const remRules = [...css.matchAll(/\.(\S+) \{[^}]*\drem/g)].map(([, selector = '']) =>
      selector.replaceAll('\\', ''),
    );
    assert.deepEqual(
      usedClassNames.filter((className) => remRules.includes(className)),
      [],
    );
  });

  test("are set only on core components and the project's own", () => {
    const unsupportedTags = classAttributes
      .map((attribute) => attribute.parent.parent.tagName)
      .filter((tagName) => {
        const declaration = findDeclaration(checker, tagName);
        return !CORE_COMPONENTS.includes(tagName.getText()) && !(declaration && isProjectNode(declaration));
      });
    assert.deepEqual(unsupportedTags.map(describeNode), []);
  });
});
