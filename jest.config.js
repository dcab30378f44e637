// Date assertions cross the UK clock changes, so every worker runs in that time zone.
process.env.TZ = 'Europe/London';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@shopify',
  'iconoir',
  'standard-navigation',
];
const APP_SOURCE_PATTERN = '^(?!.*(node_modules|\\.test\\.)).*/src/.*\\.tsx?$';
const roots = ['<rootDir>/src', '<rootDir>/test'];

/** @type {import('jest').Config} */
module.exports = {
  // The first screen test compiles the whole app: over 30 s on a cold two-core machine.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/lib/device/'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: [['inline-import', { extensions: ['.sql'] }]],
          },
        ],
      },
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      testMatch: ['**/*.test.tsx', '**/src/lib/device/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/jest/setup-libraries.js'],
      transform: {
        // The screens go through React Compiler, as they do in a build.
        [APP_SOURCE_PATTERN]: [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'jest',
              platform: 'ios',
              supportsReactCompiler: true,
            },
          },
        ],
        '\\.svg$': '<rootDir>/test/jest/svg-transformer.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join('|')}))`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      moduleNameMapper: {
        ...moduleNameMapper,
        // The source, as Metro resolves it. The CommonJS build logs an error about mixed worklets.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
