/** Packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@rnmapbox',
  '@rapideditor',
  'flatqueue',
  'pbf',
  'react-error-boundary',
  'standard-navigation',
];

function defineProject(platform) {
  // Metro bundles import() inline; Jest needs it turned into require().
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', platform },
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  // Uncollected test environments grow a worker to 1.7 GB, and Jest gives it only 500 ms to exit.
  workerIdleMemoryLimit: '600MB',
};
