import path from 'node:path';

import ts from 'typescript';

const SOURCE_DIRECTORY = path.resolve('src');

export function isProjectNode(node: ts.Node): boolean {
  return path.resolve(node.getSourceFile().fileName).startsWith(SOURCE_DIRECTORY);
}

export function listDescendants(node: ts.Node): ts.Node[] {
  const descendants: ts.Node[] = [];
  node.forEachChild((child) => void descendants.push(child, ...listDescendants(child)));
  return descendants;
}

/** Returns the type checker and every syntax node under src/. */
export function loadSourceTree(): { checker: ts.TypeChecker; nodes: ts.Node[] } {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent({ ...config, include: ['src'] }, ts.sys, process.cwd());
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  return { checker, nodes: program.getSourceFiles().filter(isProjectNode).flatMap(listDescendants) };
}

/** Returns the declaration that `identifier` refers to, following imports. */
export function findDeclaration(checker: ts.TypeChecker, identifier: ts.Node): ts.Declaration | undefined {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
  return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
}

/** Formats a node as `path:line text`. */
export function describeNode(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1} ${node.getText().slice(0, 60)}`;
}
