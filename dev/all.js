import { once } from 'node:events';
import { createServer } from 'node:net';
import { runCommand } from '@hopward/server/lib/command.js';
import { concurrently } from 'concurrently';
import { devSettings } from './api/settings.js';
import { startDevApi } from './api/start.js';

async function checkFree(name, port) {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() =>
    Promise.reject(new Error(`Port ${port} is in use. Set ${name} to another.`)),
  );
  await once(probe.close(), 'close');
}

await runCommand(async () => {
  const settings = devSettings();
  const { PORT, APP_PORT, CONSOLE_PORT } = settings;
  for (const entry of Object.entries({ PORT, APP_PORT, CONSOLE_PORT })) await checkFree(...entry);

  const stopApi = await startDevApi(settings);
  console.log(`App       http://localhost:${APP_PORT}`);
  console.log(`Console   http://localhost:${CONSOLE_PORT}/console/\n`);

  const env = {
    PORT,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${PORT}`,
    EXPO_OFFLINE: 1,
    EXPO_NO_TELEMETRY: 1,
    BROWSER: 'none',
  };
  const { result } = concurrently(
    [
      { name: 'app', command: `expo start dev --web --port ${APP_PORT}`, env },
      { name: 'console', command: `vite console --port ${CONSOLE_PORT} --strictPort --logLevel warn`, env },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => (process.exitCode = 1));
  await stopApi();
});
