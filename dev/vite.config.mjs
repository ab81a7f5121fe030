import {defineConfig} from 'vite';

// Libraries ship their browser halves as .web.js files.
const extensions = ['.web.js', '.js', '.mjs', '.json'];
const jsxInJs = {'.js': 'jsx'};

export default defineConfig(({command, mode}) => ({
  root: import.meta.dirname,
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  // A build parses JSX in .js files by `moduleTypes` alone.
  oxc: command === 'serve' && {
    include: /\.js$/,
    exclude: /node_modules/,
    lang: 'jsx',
  },
  optimizeDeps: {
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: jsxInJs},
  },
  build: {
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {moduleTypes: jsxInJs},
  },
  server: {host: 'localhost'},
}));
