import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

async function freePort() {
  const probe = createServer().listen(0);
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Resolves with the first truthy answer of `ask`, which may fail meanwhile. */
export async function eventually(ask) {
  for (let tries = 0; tries < 1200; tries++) {
    const answer = await Promise.resolve()
      .then(ask)
      .catch(() => false);
    if (answer) return answer;
    await setTimeout(50);
  }
  throw new Error(`Still not so after a minute: ${ask}`);
}

/** Runs a server as a process of its own, and waits for /health. Its output goes to `stdout`, a pipe by default. */
export async function startProcess(entry, env, stdout = 'pipe') {
  const PORT = env.PORT ?? (await freePort());
  const child = spawn(process.execPath, [fileURLToPath(entry)], {
    cwd: tmpdir(),
    env: { ...env, PORT },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const closed = once(child, 'close');
  const server = { url: `http://localhost:${PORT}`, port: PORT, pid: child.pid, output: '' };
  child.stdout?.on('data', (text) => (server.output += text));
  await eventually(async () => (await fetch(`${server.url}/health`)).ok);

  /** Gives the exit code. */
  server.stop = async (signal) => {
    child.kill(signal);
    return (await closed)[0];
  };
  return server;
}

/** What `npm start` runs. */
export const startProduction = (env, stdout) =>
  startProcess(
    new URL('../../index.js', import.meta.url),
    {
      APP_SECRET: 'a secret for one test run',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@example.com',
      REQUESTS_PER_MINUTE: 1e9,
      ...env,
    },
    stdout,
  );
