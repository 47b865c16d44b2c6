const reactNativePreset = require('@react-native/jest-preset');

/** Packages that are published as untranspiled source or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(@?react-native|@react-navigation|@?expo|@bugsnag)[^/]*',
  'image-dimensions',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(displayName, platform, testFilePattern) {
  return {
    ...reactNativePreset,
    displayName,
    roots: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server|test-results)/'],
    testMatch: [`<rootDir>/{src,dev,scripts}/**/${testFilePattern}`],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.(js|jsx|mjs|ts|tsx)$': ['babel-jest', { caller: { name: 'metro', platform } }],
      '\\.(jpg|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: [...reactNativePreset.setupFiles, '<rootDir>/jest/setup.js'],
  };
}

function createComponentProject(platform) {
  const project = createProject(platform, platform, '*.test.tsx');
  return {
    ...project,
    setupFiles: [
      ...project.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/jest/setupComponents.js',
    ],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 60_000,
  projects: [
    createProject('unit', 'ios', '*.test.ts'),
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
