import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

// Libraries publish their browser builds as .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// Several libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

/** Applies the worklets Babel plugin to application files, as Metro does. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /useAnimated|useDerivedValue|'worklet'|Gesture\./,
      },
      handler: (code, filename) =>
        transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: ['react-native-worklets/plugin'],
        }),
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: {__DEV__: 'true', global: 'globalThis'},
  // tsconfig.json leaves JSX to Metro's Babel preset.
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    // Without jsnext:main, moment and its locale resolve to one instance.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: {
      moduleTypes,
      resolve: {extensions},
      transform: {jsx: {runtime: 'automatic'}},
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
});
