import { after } from 'node:test';
import { startTestServer } from './server.js';

/** A server that lasts until the current test or file ends. */
export async function serverFor(overrides, context = { after }) {
  const api = await startTestServer(overrides);
  context.after(api.stop);
  return api;
}
