import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Runs one of server/scripts with only DATABASE_URL set, on a file with this content. Gives `{ code, output }`. */
export async function runScript(api, script, args, content) {
  const cwd = await mkdtemp(join(tmpdir(), 'hopward-'));
  if (content) await writeFile(join(cwd, 'input'), content);
  const path = fileURLToPath(new URL(`../../scripts/${script}.js`, import.meta.url));
  const result = await new Promise((resolve) => {
    const options = { cwd, env: { DATABASE_URL: api.settings.DATABASE_URL } };
    execFile(process.execPath, [path, ...(content ? ['input'] : []), ...args], options, (error, out, err) =>
      resolve({ code: error?.code ?? 0, output: out + err }),
    );
  });
  await rm(cwd, { recursive: true });
  return result;
}
