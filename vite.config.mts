import path from 'node:path';
import { transformAsync } from '@babel/core';
import typescriptPreset from '@babel/preset-typescript';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = import.meta.dirname;

// React Native libraries ship their browser variants as `.web.*` files.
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
// react-native-flash-message ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

// Without this transform, a production build silently ignores our gestures and animations.
// react-native-zoom-toolkit ships its worklets untransformed, so it needs it too.
const workletsPlugin: Plugin = {
  enforce: 'pre',
  name: 'worklets',
  transform: {
    filter: {
      code: /react-native-(reanimated|gesture-handler|worklets)/,
      id: { exclude: /node_modules\/(?!react-native-zoom-toolkit\/)/, include: /\.(js|tsx?)$/ },
    },
    handler: (code, filename) =>
      transformAsync(code, {
        configFile: false,
        filename,
        plugins: ['react-native-worklets/plugin'],
        presets: [typescriptPreset],
        sourceMaps: true,
      }),
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    base: '/app/',
    build: {
      chunkSizeWarningLimit: 3000,
      emptyOutDir: true,
      outDir: path.join(PROJECT_DIRECTORY, 'dist/web'),
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
    define,
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    plugins: [workletsPlugin, react()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions, tsconfigPaths: true },
    root: path.join(PROJECT_DIRECTORY, 'web'),
  };
});
