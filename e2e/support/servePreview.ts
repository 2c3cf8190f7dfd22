import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import express from 'express';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const OUTPUT_DIRECTORY = `${PREVIEW_DIRECTORY}/dist`;

/** Bundles the preview and serves it on a free port, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  execSync('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
