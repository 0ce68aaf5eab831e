const never = (group, message) => ({ group, message });
const imports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const SERVER = never(
  ['@congress/server', '@congress/server/*', '**/server/src/**'],
  'The app and the server share only core.',
);
const APP = never(
  ['@congress/app', '@congress/app/*', '**/app/src/**'],
  'The app and the server share only core.',
);
const NODE = never(['node:*'], 'This code also runs on a phone.');
const DEVICE = never(
  [
    '@adrianso/react-native-device-brightness',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@simplewebauthn/browser',
    'react-native-blob-util',
    'react-native-calendar-events',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-passkey',
    'react-native-permissions',
    'react-native-share',
    'react-native-simple-toast',
    'react-native-vision-camera',
  ],
  'Only shared/services touches the device.',
);
const SCREENS = never(['**/screens/**'], 'Only routes import screens.');
const UI = never(
  ['**/components/**', 'react-native'],
  'State and network code runs without a screen.',
);

const missingOnHermes = what =>
  `Hermes lacks ${what}, or gets it wrong or slow.`;
const HERMES_PROPERTIES = [
  ...['toSorted', 'localeCompare', 'formatToParts'].map(property => ({
    property,
    message: missingOnHermes(property),
  })),
  ...[
    ['Object', 'groupBy'],
    ['Map', 'groupBy'],
    ['Intl', 'RelativeTimeFormat'],
    ['Intl', 'ListFormat'],
  ].map(([object, property]) => ({
    object,
    property,
    message: missingOnHermes(property),
  })),
];
const HERMES_GLOBALS = ['structuredClone', 'TextDecoder'].map(name => ({
  name,
  message: missingOnHermes(name),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true, node: true },
  ignorePatterns: ['dist', 'app/android', 'app/ios', '!.eslintrc.cjs'],
  parserOptions: { ecmaVersion: 2023, sourceType: 'module' },
  rules: { 'no-void': 'off' },
  overrides: [
    { files: ['*.js'], parserOptions: { requireConfigFile: false } },
    {
      files: ['*/src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['core/src/**', 'app/src/**'],
      rules: {
        'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
        'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      },
    },
    {
      files: ['core/src/**'],
      rules: {
        ...imports(
          SERVER,
          APP,
          NODE,
          never(['react', 'react-*', 'luxon'], 'core is pure TypeScript.'),
        ),
        'no-restricted-globals': ['error', ...HERMES_GLOBALS, 'Intl', 'fetch'],
      },
    },
    { files: ['server/src/**'], rules: imports(APP) },
    { files: ['app/src/**'], rules: imports(SERVER, NODE, DEVICE, SCREENS) },
    { files: ['app/src/routes/**'], rules: imports(SERVER, NODE, DEVICE) },
    {
      files: ['app/src/shared/services/**'],
      rules: imports(SERVER, NODE, SCREENS),
    },
    {
      files: ['app/src/shared/redux/**', 'app/src/network/**'],
      rules: imports(SERVER, NODE, DEVICE, SCREENS, UI),
    },
    {
      files: ['app/src/**'],
      excludedFiles: ['app/src/styles/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours live in styles/.',
          },
          {
            selector:
              'ImportSpecifier[imported.name=/^(useDeferredValue|useTransition|startTransition)$/]',
            message:
              'FlashList fails after an abandoned render. Use useAfterPaint.',
          },
        ],
      },
    },
    { files: ['*.web.{ts,tsx}', 'e2e/**', 'bench/**'], env: { browser: true } },
  ],
};
