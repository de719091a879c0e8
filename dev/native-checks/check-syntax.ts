import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { ROOT_DIRECTORY } from '../scripts/expo-cli';

const SOURCE_DIRECTORIES = ['frontend/modules', 'frontend/android/app/src', 'frontend/ios/Endleaf'];
const LANGUAGES: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

/** tree-sitter marks unexpected text as ERROR, and inserts an empty token for a missing one. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

export function checkNativeSyntax(): string {
  registerDynamicLanguage({ kotlin, swift });
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
      (name) => path.join(directory, name),
    ),
  ).filter((sourcePath) => path.extname(sourcePath) in LANGUAGES);
  const errorLocations = sourcePaths.flatMap((sourcePath) => {
    const tree = parse(
      LANGUAGES[path.extname(sourcePath)] as string,
      readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8'),
    );
    return findInvalidNodes(tree.root()).map(
      (node) => `${sourcePath}:${node.range().start.line + 1}`,
    );
  });
  if (errorLocations.length > 0) throw new Error(`Syntax errors:\n${errorLocations.join('\n')}`);
  return `Parsed ${sourcePaths.length} Kotlin and Swift files`;
}
