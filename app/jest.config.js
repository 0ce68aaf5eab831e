module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { plugins: [require.resolve('./test/support/importAsRequire')] },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@shopify|@reduxjs|lucide-react-native|react-redux|immer))',
  ],
};
