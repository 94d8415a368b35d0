// Jest and the browser run worklets on the JS thread, where each of these mistakes goes unnoticed. On a phone it crashes.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import ts from 'typescript';

import { describeNode, findDeclaration, isProjectNode, listDescendants, loadSourceTree } from './source-tree';

/** The Babel plugin turns the inline callbacks of these functions and gesture methods into worklets. */
const WORKLET_CALLERS =
  /^(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|scheduleOnUI|runOnUIAsync|with(Timing|Spring)|on(Begin|Start|Update|Change|End|Finalize))$/;
const UI_THREAD_PACKAGES =
  /node_modules\/(typescript|@types|react-native-(reanimated|worklets)|@shopify\/react-native-skia)\//;

const { checker, nodes } = loadSourceTree();

function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

function isWorklet(node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionDeclaration(node) && !ts.isArrowFunction(node) && !ts.isFunctionExpression(node)) return false;
  if (node.body && ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';") return true;
  if (!ts.isCallExpression(node.parent) || !WORKLET_CALLERS.test(getCalleeName(node.parent))) return false;
  const statement = ts.findAncestor(node, ts.isStatement);
  return !statement?.getText().includes('.runOnJS(true)');
}

/** Every identifier inside a worklet that refers to a declaration outside it. */
const captures = nodes.filter(isWorklet).flatMap((worklet) =>
  listDescendants(worklet)
    .filter(ts.isIdentifier)
    .filter((identifier) => !ts.isPropertyAccessExpression(identifier.parent) || identifier.parent.name !== identifier)
    .filter((identifier) => !ts.isPropertyAssignment(identifier.parent) || identifier.parent.name !== identifier)
    .filter((identifier) => !ts.isBindingElement(identifier.parent) || identifier.parent.initializer === identifier)
    .filter((identifier) => !ts.findAncestor(identifier, ts.isTypeNode))
    .flatMap((identifier) => {
      const declaration = findDeclaration(checker, identifier);
      const isCaptured = declaration && !ts.findAncestor(declaration, (ancestor) => ancestor === worklet);
      return isCaptured ? [{ worklet, identifier, declaration }] : [];
    }),
);

type Capture = (typeof captures)[number];

function assertNoCapture(isViolation: (capture: Capture) => boolean): void {
  assert.deepEqual(
    captures.filter(isViolation).map(({ identifier }) => describeNode(identifier)),
    [],
  );
}

function isScheduledOnJsThread({ parent }: ts.Identifier): boolean {
  return ts.isCallExpression(parent) && getCalleeName(parent) === 'scheduleOnRN';
}

describe('worklets', () => {
  test('are found in the source', () => {
    assert.ok(captures.length > 0);
  });

  test('use only project functions that are worklets', () => {
    assertNoCapture(({ identifier, declaration }) => {
      const value = ts.isVariableDeclaration(declaration) ? declaration.initializer : declaration;
      if (!value || !isProjectNode(value) || !ts.isFunctionLike(value)) return false;
      return !isWorklet(value) && !isScheduledOnJsThread(identifier);
    });
  });

  test('use only libraries that run on the UI thread', () => {
    assertNoCapture(
      ({ declaration }) =>
        !isProjectNode(declaration) && !UI_THREAD_PACKAGES.test(declaration.getSourceFile().fileName),
    );
  });

  test('capture nothing that is declared after them, since a closure is copied at definition', () => {
    assertNoCapture(
      ({ worklet, declaration }) =>
        declaration.getSourceFile() === worklet.getSourceFile() &&
        declaration.pos > worklet.pos &&
        ts.findAncestor(declaration.parent, ts.isFunctionLike) === ts.findAncestor(worklet.parent, ts.isFunctionLike),
    );
  });

  test('capture nothing in a default parameter, which is evaluated before the closure is unpacked', () => {
    assertNoCapture(
      ({ worklet, identifier, declaration }) =>
        isProjectNode(declaration) && ts.findAncestor(identifier, ts.isParameter)?.parent === worklet,
    );
  });
});
