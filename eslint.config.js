const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A directory of src/ may import from its own layer and from the layers after it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'stores'],
  ['services'],
  ['domain'],
];

const lucideIndexImport = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index adds every icon to the bundle.',
};
const devImport = {
  regex: '^\\.{1,2}/(\\.\\./)*dev(/|$)',
  message: 'Release code must not import from dev/.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [lucideIndexImport, ...patterns] },
    ],
  };
}

function createLayerConfig(layer, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const higherLayerImport = {
    regex: `^(\\.\\./)+(?!services/api/schema\\.gen$)(${higherDirectories.join('|')})(/|$)`,
    message: `${layer.join(', ')} must not import from ${higherDirectories.join(', ')}.`,
    // Route parameter types are declared in navigation/ and used by shared hooks and components.
    allowTypeImports: layerIndex === 1,
  };
  const schemaValueImport = {
    regex: '/schema\\.gen$',
    allowTypeImports: true,
    message: 'schema.gen.ts declares only types: use `import type`.',
  };
  return {
    files: layer.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: restrictImports(devImport, higherLayerImport, schemaValueImport),
  };
}

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'server', 'test-results', '**/*.gen.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      ...restrictImports(),
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'index.js'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-raw-text': ['error', { skip: ['Animated.Text'] }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(devImport),
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage'].map((name) => ({
          name,
          message: 'Hermes does not define this global.',
        })),
      ],
    },
  },
  LAYERS.map(createLayerConfig).slice(1),
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
            'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/i]',
            'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
          ].join(', '),
          message: 'Colour literals belong in src/theme/.',
        },
      ],
    },
  },
);
