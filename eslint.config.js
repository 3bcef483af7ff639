const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];

/** What each part may import: test → dev → device → src → core ← server ← dev, test. */
const reach = {
  core: [],
  server: ['core'],
  src: ['core'],
  device: ['src', 'core'],
  'index.ts': ['device', 'src', 'core'],
  dev: ['device', 'src', 'core', 'server'],
};
const zones = Object.entries(reach).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(reach), 'test'].filter((part) => ![target, ...allowed].includes(part)),
  message: `${target} may import from: ${allowed.join(', ') || 'itself alone'}.`,
}));

const ban = (message, selectors) => selectors.map((selector) => ({ selector, message }));
const member = (object, property) =>
  `MemberExpression[object.name=/^(${object})$/][property.name=/^(${property})$/]`;

const machineClock = ban('Take the time from the clock that is handed in.', [
  member('Date', 'now'),
  'NewExpression[callee.name="Date"][arguments.length=0]',
]);

const missingOnPhones = ban('Hermes lacks this, so it would fail on a phone.', [
  'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
  member('Object|Map', 'groupBy'),
  member('Array', 'fromAsync'),
  member('Intl', 'PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames'),
  member('Temporal|Iterator|crypto', '.+'),
  'Property[key.name="notation"][value.value="compact"]',
  'Property[key.name="signDisplay"]',
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
]);

const browserOnlyProps = [
  ...ban('iOS needs accessibilityRole="adjustable" to let VoiceOver adjust a slider.', [
    'JSXAttribute[name.name="role"][value.value="slider"]',
  ]),
  ...ban('This component ignores aria-label on a phone. Use accessibilityLabel.', [
    'JSXOpeningElement[name.name=/^(Switch|ScrollView|FlashList|ActivityIndicator)$/] > JSXAttribute[name.name="aria-label"]',
  ]),
];

const standInSwitches = ban('Only an entry point chooses between a real part and a stand-in.', [
  'Identifier[name="__DEV__"]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
]);

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.cache,.expo}/',
    '{android,ios,test-results}/',
    '**/expo-env.d.ts',
    '**/*.local.spec.ts',
  ]),
  expo,
  {
    // Reading every package's exports would take longer than all other rules together.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,device,core}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...machineClock,
        ...missingOnPhones,
        ...browserOnlyProps,
        ...standInSwitches,
      ],
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...tests, 'server/src/{main,admin}.ts'],
    rules: { 'no-restricted-syntax': ['error', ...machineClock] },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
