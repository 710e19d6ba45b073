import { fork } from 'node:child_process';
import { Refusal } from '../../lib/refusal.js';

/** Runs one of job.js's jobs in a process of its own: a large sheet would stall the map and double the server's memory. */
export const runSheetJob = ({ url }, job, input) =>
  new Promise((resolve, reject) => {
    fork(new URL('job.js', import.meta.url), { serialization: 'advanced', execArgv: [] })
      .on('message', ({ result, refusal }) =>
        refusal ? reject(Object.assign(new Refusal(), refusal)) : resolve(result),
      )
      .on('error', reject)
      .on('disconnect', () => reject(new Error(`${job} ended without an answer`)))
      .send({ url, job, input });
  });
