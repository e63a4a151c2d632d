import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { existsSync, readdirSync } from 'node:fs';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', '**/testing/**', 'e2e/**'];

// A layer imports only from its own row and the rows below it.
const CLIENT_LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks'],
  ['stores'],
  ['services', 'notifications'],
  ['lib', 'localization', 'theme', 'config'],
];

function createImportZones(workspace) {
  const source = `${import.meta.dirname}/${workspace}/src`;
  const layerZones = CLIENT_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `${source}/${directory}`),
    from: CLIENT_LAYERS.slice(0, index + 1)
      .flat()
      .map((directory) => `${source}/${directory}`),
    message: 'A layer does not import from a layer above it.',
  }));
  const featureZones = (
    existsSync(`${source}/features`) ? readdirSync(`${source}/features`) : []
  ).map((feature) => ({
    target: `${source}/features/${feature}`,
    from: `${source}/features`,
    except: [`./${feature}`],
    message: 'A feature does not import another feature.',
  }));
  const devZone = {
    target: source,
    from: `${import.meta.dirname}/${workspace}/dev`,
    message: 'Only tests and dev entry points import from dev/.',
  };
  return [...layerZones, ...featureZones, devZone];
}

function createClientConfig(workspace) {
  return [
    {
      files: [`${workspace}/**`],
      settings: {
        'import/resolver': {
          typescript: { project: `${import.meta.dirname}/${workspace}/tsconfig.json` },
        },
      },
    },
    {
      files: [`${workspace}/src/**`],
      ignores: TEST_FILES,
      rules: { 'import/no-restricted-paths': ['error', { zones: createImportZones(workspace) }] },
    },
  ];
}

export default defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/generated',
    'e2e/output',
    'mobile/{ios,android}',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    rules: {
      // tsc checks these, and the ESLint rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Playwright names its fixture callback `use`, and requires an object pattern before it.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles every module that this index exports.',
        })),
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A string outside `Text` is an error on a phone, though the preview shows it.',
        },
      ],
    },
  },
  createClientConfig('mobile'),
  createClientConfig('portal'),
);
