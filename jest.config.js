const UNTRANSPILED = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'sonner-native',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/{${folders}}/**/*.test.ts?(x)`],
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it. The CommonJS build's worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
    'node_modules/react-native-reanimated/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// Only these have code that differs between the two platforms.
const ON_BOTH = 'components,device';

module.exports = {
  // A file's first test also compiles the app, which takes minutes on a busy machine.
  testTimeout: 300_000,
  projects: [
    project('ios', `${ON_BOTH},context,planner,runtime,storage,sync,test,ui`),
    project('android', ON_BOTH),
  ],
};
