import { runCommand, stopOnSignal } from '@hopward/server/lib/command.js';
import { devSettings } from './settings.js';
import { startDevApi } from './start.js';

await runCommand(async () => stopOnSignal(await startDevApi(devSettings())));
