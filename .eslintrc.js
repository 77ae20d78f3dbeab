const devImports = {
  group: ['**/dev/**', '**/test-support/**'],
  message: 'Production source must build with dev/ and test-support/ deleted.',
};

const nativeLibraryImports = {
  group: [
    '@react-native-community/blur',
    '@react-native-community/datetimepicker',
    'expo-file-system',
    'expo-screen-capture',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-vision-camera',
  ],
  message: 'Only src/services/native imports this library; call useServices().',
};

const stateImports = {
  group: ['**/store/**', '**/api/*', '!**/api/schema.generated'],
  message: 'Shared components receive data through props.',
};

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.6 MB.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [iconBarrelImport], patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['android', 'build', 'ios', 'server', '*.generated.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: restrictImports(devImports, nativeLibraryImports),
    },
    {
      files: ['src/components/**'],
      rules: restrictImports(devImports, nativeLibraryImports, stateImports),
    },
    {
      files: ['src/services/native/**'],
      rules: restrictImports(devImports),
    },
    {
      files: ['*.test.ts', '*.test.tsx', 'test-support/**'],
      env: { jest: true },
      rules: restrictImports(),
    },
  ],
};
