const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'testing/**'];
const LAYERS = ['app', 'components', 'stores', 'lib'];
const TOOLING = ['./scripts', './bench', './e2e', './testing'];

const layerZones = LAYERS.map((layer, depth) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, depth).map((above) => `./${above}`), ...TOOLING],
  message: 'Imports go app -> components -> stores -> lib, never back.',
}));

const primitiveZones = [
  { from: './stores' },
  { from: './components', except: ['./ui'] },
  { from: './lib', except: ['./theme'] },
].map((zone) => ({
  ...zone,
  target: './components/ui',
  message: 'Primitives know nothing of workouts.',
}));

const toolingZones = [
  { target: './bench', from: './e2e' },
  { target: './e2e', from: './bench' },
  { target: './testing', from: ['./bench', './e2e'] },
].map((zone) => ({ ...zone, message: 'What bench/ and e2e/ share belongs in testing/.' }));

const clockMessage = 'Time comes in as an argument here.';

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'public', '.cache', '.expo', 'test-results']),
  expo,
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['locales', 'serialize', 'deserialize', 'fromJSONSchema'].map((property) => ({
          object: 'z',
          property,
          message: 'metro.config.js leaves it out of every bundle, which Jest does not show.',
        })),
      ],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...primitiveZones] }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight'],
          message: 'Use Tappable, on which a double tap acts once.',
        },
      ],
    },
  },
  {
    files: ['bench/**', 'e2e/**', 'testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: toolingZones }] },
  },
  {
    files: ['lib/{pose/tracker,counting,exercises,live,summary,targets,model,stats,challenges}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|nativewind|zustand)',
              message: 'This folder is plain TypeScript.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          message: clockMessage,
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: clockMessage,
        },
      ],
    },
  },
  {
    // A worklet captures its helpers where it is defined, so a later one is undefined on a phone.
    files: ['lib/pose/**'],
    ignores: TESTS,
    rules: { 'no-use-before-define': 'error' },
  },
]);
