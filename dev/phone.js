import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { runCommand } from '@hopward/server/lib/command.js';
import { devSettings } from './api/settings.js';

await runCommand(() => {
  const { PORT } = devSettings();
  const lan = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const env = { EXPO_PUBLIC_API_URL: `http://${lan?.address ?? 'localhost'}:${PORT}`, ...process.env };
  console.log(`The phone will call ${env.EXPO_PUBLIC_API_URL}. Run "npm run dev:api" beside this.`);
  process.exitCode = spawnSync('expo start mobile --dev-client', { shell: true, stdio: 'inherit', env }).status;
});
