import {createServer} from 'vite';

export default async function startPreview() {
  const server = await createServer({
    configFile: 'dev/vite.config.mjs',
    // Its own cache, so that a running `npm run dev` is not disturbed.
    cacheDir: '../node_modules/.vite-tests',
    optimizeDeps: {force: true},
    logLevel: 'warn',
    server: {port: 5273, hmr: false, watch: null},
  });
  await server.listen();
  globalThis.previewServer = server;
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
}
