const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_LAYERS = ['components', 'constants', 'hooks', 'services', 'utils'].map((layer) => `./src/${layer}`);

const LITERAL_COLOR = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
  message: 'Use a color from src/constants/design-tokens.ts.',
};
const WEB_PLATFORM_CHECK = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser-specific code belongs in dev/.',
};
const ROLE_WITHOUT_IOS_TRAIT = {
  selector: "JSXAttribute[name.name='role'][value.value=/^(tab|slider)$/]",
  message: 'This role has no iOS trait. Use TAB_ROLE or createAdjustableProps from src/utils/accessibility.ts.',
};
const LIVE_REGION = {
  selector: "JSXAttribute[name.name='aria-live']",
  message: 'iOS has no live regions. Use useAnnouncement.',
};

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', 'output/', '.expo/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-default-export': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './scripts'] },
            { target: './src/features', from: './src/navigation' },
            { target: SHARED_LAYERS, from: ['./src/features', './src/navigation'] },
            { target: './src/features/aurora', from: './src/features', except: ['./aurora'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/NAME; the index bundles every icon.',
          allowTypeImports: true,
        },
      ],
      'no-restricted-syntax': ['error', LITERAL_COLOR, WEB_PLATFORM_CHECK, ROLE_WITHOUT_IOS_TRAIT, LIVE_REGION],
    },
  },
  {
    files: ['src/constants/design-tokens.ts', 'src/features/palettes/utils/builtin-palettes.ts'],
    rules: { 'no-restricted-syntax': ['error', WEB_PLATFORM_CHECK] },
  },
]);
