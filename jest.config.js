const UNTRANSPILED = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'standard-navigation',
  'marked',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const project = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: files.map((pattern) => `<rootDir>/${pattern}.test.ts?(x)`),
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest's resolver misreads the patterns in chrono's `exports`.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    // The source, as Metro takes it. The CommonJS build's worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: { '\\.[jt]sx?$': ['<rootDir>/scripts/jest-transform.js', { platform }] },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
    'node_modules/react-native-reanimated/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

const EVERYTHING = ['{components,context,device,planner,runtime,storage,sync,test,ui}/**/*'];

// The acceptance tests, and whatever else has code that differs between the two platforms.
const ON_ANDROID = [
  'components/**/{PowerList,MasterList,Integrations,Profile,forms,keyboard-and-back}',
  'device/**/*',
];

module.exports = {
  // A file's first test also compiles the app, which takes minutes on a busy machine.
  testTimeout: 300_000,
  projects: [project('ios', EVERYTHING), project('android', ON_ANDROID)],
};
