const path = require('node:path');

const frontend = path.join(__dirname, '../../frontend');

// Packages that ship JSX or ES modules, and so need Babel like the app's own code.
const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify|gifted-charts|@noble|@scure|@formatjs|uuid|entities';

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: frontend,
    roots: [__dirname],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)': `${frontend}/src/$1` },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${frontend}/babel.config.cjs`,
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`],
    setupFiles: [`${__dirname}/phone.ts`],
  })),
};
