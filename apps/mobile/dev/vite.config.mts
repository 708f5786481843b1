import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];
const resolve = {
  // Libraries ship their own browser implementations as *.web.* files.
  extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
};
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|['"]react-native-(reanimated|gesture-handler|worklets)['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    root: path.join(import.meta.dirname, 'preview'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: { ...resolve, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: { resolve, moduleTypes, transform: { define }, plugins: [workletsPlugin] },
    },
    server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173) },
    preview: { host: '127.0.0.1' },
    build: {
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
  };
});
