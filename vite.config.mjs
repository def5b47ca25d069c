import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import aliases from './scripts/aliases.js';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

// `--mode demo` builds the same app around the demo data in dev/.
export default defineConfig(({ mode }) => ({
  root: path(mode === 'demo' ? 'dev/demo' : 'web'),
  base: './',
  plugins: [
    rnw({
      exclude: /\/node_modules\/(?!react-native|@react-native|@gorhom)/,
      babel: {
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      },
    }),
  ],
  resolve: { alias: aliases },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: path(mode === 'demo' ? 'build/demo' : 'dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
}));
