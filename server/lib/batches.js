import { setImmediate } from 'node:timers/promises';

/** Works through a long list a slice at a time, letting other requests in between. */
export async function inBatches(items, size, work) {
  for (let start = 0; start < items.length; start += size) {
    const batch = items.slice(start, start + size);
    await work(batch, start + batch.length);
    await setImmediate();
  }
}
