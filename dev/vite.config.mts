import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native packages ship JSX in .js files and import names that react-native-web lacks.
const compatibility = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

const serverUrl = `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`;
const proxy = {
  '^/(auth|sync|media|account|health)(/|$)': serverUrl,
  '/socket.io': { target: serverUrl, ws: true },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, ...compatibility },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: compatibility,
  },
  server: { port: 5173, strictPort: true, proxy },
}));
