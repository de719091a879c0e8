import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.tests.{ts,tsx}', 'test/**'];
const SHARED = './frontend/src/shared';
const UI_LAYERS = ['components', 'widgets', 'context', 'theme'].map((name) => `${SHARED}/${name}`);
const SERVICE_LAYERS = [`${SHARED}/services`, `${SHARED}/store`];

/** `target` must not import from `from`. */
const LAYER_ZONES = [
  {
    target: ['./frontend', './engine', './server', './contracts'],
    from: ['./dev', './test', './bench'],
  },
  { target: './contracts', from: ['./frontend', './engine', './server'] },
  { target: ['./engine', './server'], from: './frontend/src' },
  { target: './frontend', from: ['./engine/src', './server/src'] },
  {
    target: [SHARED, './frontend/src/screens', './frontend/src/navigation'],
    from: ['./frontend/src/native', './frontend/modules'],
  },
  { target: SHARED, from: ['./frontend/src/screens', './frontend/src/navigation'] },
  {
    target: `${SHARED}/components`,
    from: [...SERVICE_LAYERS, `${SHARED}/database`, `${SHARED}/widgets`],
  },
  {
    target: [`${SHARED}/database`, `${SHARED}/bridge`, `${SHARED}/domain`],
    from: [...SERVICE_LAYERS, ...UI_LAYERS],
  },
  { target: `${SHARED}/domain`, from: [`${SHARED}/database`, `${SHARED}/bridge`] },
  ...listScreenNames().map((name) => ({
    target: `./frontend/src/screens/${name}`,
    from: './frontend/src/screens',
    except: [`./${name}`],
  })),
];

const STYLE_LITERALS = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Use a colour token from shared/theme.',
  },
  {
    selector:
      'Property[key.name=/^(fontSize|fontWeight|lineHeight|gap|rowGap|columnGap|(padding|margin).*|border.*Radius)$/] > Literal[raw=/^.?[1-9]/]',
    message: 'Use a typography, spacing or radius token from shared/theme.',
  },
];

const APIS_MISSING_IN_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'randomUUID', 'throwIfAborted'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

function listScreenNames() {
  return process
    .getBuiltinModule('node:fs')
    .readdirSync(`${import.meta.dirname}/frontend/src/screens`);
}

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '**/.cache',
      '**/.expo',
      'dev/public/workers',
      'frontend/android',
      'frontend/ios',
      'test-results',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-undef': 'off',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{frontend,contracts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'crypto',
        'Buffer',
        'DOMParser',
        'WebAssembly',
      ],
    },
  },
  {
    files: ['frontend/src/**/*.{styles.ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...STYLE_LITERALS] },
  },
);
