import { exec } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import express from 'express';

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const BROWSER_BUILD = fromRoot('dev/dist');
export const PHONE_BUILD = fromRoot('mobile/dist');

export async function npx(command) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'http://localhost:4000',
  };
  const { stdout } = await promisify(exec)(`npx ${command}`, { cwd: fromRoot(''), env });
  return stdout;
}

export const buildForBrowser = () => npx('expo export dev --platform web');

/** Serves the browser build, and gives `{ url, close }`. */
export async function serveBrowserBuild() {
  const server = express()
    .use(express.static(BROWSER_BUILD))
    .use((req, res) => res.sendFile('index.html', { root: BROWSER_BUILD }))
    .listen(0);
  await once(server, 'listening');
  return { url: `http://localhost:${server.address().port}`, close: () => server.close() };
}

export default async function buildEverything() {
  await npx('vite build console');
  await buildForBrowser();
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  await npx(`expo export mobile --platform ios --platform android ${bytecode}`);
}
