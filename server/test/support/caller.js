import assert from 'node:assert/strict';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Calls the API over HTTP. `caller.get(path)` gives `{ status, body, headers }`; `caller.ok.get(path)` insists on a 2xx and gives the body. */
export function createCaller(url, token) {
  async function send(method, path, data, headers) {
    const isJson = data !== undefined && !(data instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(data) : data,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const body = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    return { status: response.status, body, headers: response.headers };
  }

  async function insist(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    assert.ok(status < 300, `${method} ${path} answered ${status}: ${JSON.stringify(body.error)}`);
    return body;
  }

  const byMethod = (call) => Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method, ...args)]));
  return { ...byMethod(send), ok: byMethod(insist), token, url, on: (server) => createCaller(server.url, token) };
}

/** A multipart body with the part `file`. */
export function upload(content, name, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) => form.set(field, value));
  form.set('file', new Blob([content]), name);
  return form;
}

/** Follows a collection's cursors to its end. */
export async function everyItem(caller, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.ok.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

/** How many of these replies had each status. */
export async function tally(calls) {
  const counts = {};
  for (const { status } of await Promise.all(calls)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
