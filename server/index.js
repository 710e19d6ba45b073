import { productionSettings, readSettings } from './config.js';
import { runCommand, stopOnSignal } from './lib/command.js';
import { createSmtpMailer } from './lib/smtpMailer.js';
import { startServer } from './start.js';

await runCommand(async () => {
  const settings = readSettings(productionSettings);
  // A vendor's smsSender, pushSender or payments is handed in here: see docs/production.md.
  const { parts, port, stop } = await startServer({
    settings,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings),
  });
  parts.log.info({ port }, 'Hopward is listening');
  stopOnSignal(stop);
});
