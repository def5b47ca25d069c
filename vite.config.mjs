import { fileURLToPath } from 'node:url';
import { lingui } from '@lingui/vite-plugin';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import aliases from './scripts/aliases.js';
import compiler from './scripts/reactCompiler.js';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

// A browser runs worklets as plain functions. Only code that calls Reanimated's hooks needs the
// plugin, and keeping it off the other libraries lets their unused parts be dropped.
const HAS_WORKLETS = /^(?!.*node_modules)|@gorhom/;
const WORKLETS = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

// `--mode demo` builds the same app around the demo data in dev/.
export default defineConfig(({ mode }) => ({
  root: path(mode === 'demo' ? 'dev/demo' : 'web'),
  base: './',
  plugins: [
    rnw({
      exclude: /\/node_modules\/(?!react-native|@react-native|@gorhom)/,
      babel: file => ({
        plugins: [
          ...(file.includes('node_modules')
            ? []
            : ['@lingui/babel-plugin-lingui-macro']),
          ...(compiler.test.test(file) ? compiler.plugins : []),
          ...(HAS_WORKLETS.test(file) ? [WORKLETS] : []),
        ],
      }),
    }),
    lingui(),
  ],
  resolve: { alias: aliases },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: path(mode === 'demo' ? 'build/demo' : 'dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { pluginTimings: false },
    },
  },
}));
