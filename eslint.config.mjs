import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const BASE_LAYER = ['api', 'design', 'native', 'navigation', 'state'];
const NAMED_LAYERS = ['screens', 'canvas', 'sync', 'records', ...BASE_LAYER];
const FEATURES = readdirSync(SOURCE, { withFileTypes: true })
  .filter(entry => entry.isDirectory() && !NAMED_LAYERS.includes(entry.name))
  .map(entry => entry.name);

/** A directory may import from its own layer and from those after it. */
const LAYERS = [['screens'], FEATURES, ['canvas'], ['sync'], ['records'], BASE_LAYER];

const toSourcePath = directory => `${SOURCE}/${directory}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  // The store combines the slices of every layer.
  target: layer.filter(directory => directory !== 'state').map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));
const entryPointZones = [
  { target: SOURCE, from: ['apps/mobile/dev', 'apps/mobile/test'] },
  { target: `${SOURCE}/!(native)/**`, from: `${SOURCE}/native/device` },
];

const MISSING_ON_HERMES = 'Works in the preview and in Jest, but not on a phone.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.venv', '.cache', 'test-results', `${SOURCE}/api/generated`]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    // Playwright fixtures are not React hooks, and declare "no dependencies" as an empty pattern.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, ...entryPointZones].filter(
            zone => zone.from.length && zone.target.length
          ),
        },
      ],
      // The worklets plugin turns a function declaration into an unhoisted constant.
      '@typescript-eslint/no-use-before-define': ['error', { variables: false, typedefs: false }],
      'no-restricted-globals': [
        'error',
        ...[
          'structuredClone',
          'TextDecoder',
          'URL',
          'crypto',
          'window',
          'document',
          'localStorage',
        ].map(name => ({ name, message: MISSING_ON_HERMES })),
        { name: '__DEV__', message: 'Development behaviour belongs in an entry point under dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          String.raw`JSXText[value=/\S|^ +$/]`,
          'JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
        ].map(child => ({
          selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ${child}`,
          message: `Text must be inside <Text>. ${MISSING_ON_HERMES}`,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: MISSING_ON_HERMES },
        { property: 'toSorted', message: MISSING_ON_HERMES },
      ],
    },
  }
);
