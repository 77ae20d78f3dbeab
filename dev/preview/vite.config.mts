import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const rolldownOptions = {
  // React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  // Expo's TypeScript source imports types without the `type` modifier.
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../.vite',
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.EXPO_OS': JSON.stringify('web'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { ...rolldownOptions, resolve: { extensions } },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions,
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  preview: { port: 5173 },
}));
