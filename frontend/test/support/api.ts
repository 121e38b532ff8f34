import { API_BASE } from '@mynah/core/api/common';

const answers = new Map();

class Refusal {
  constructor(status, code) {
    Object.assign(this, { status, body: { error: { code, message: `The server said ${code}.` } } });
  }
}

/** A reply that is an error: `answer('GET /me', refusal(401, 'unauthorized'))`. */
export const refusal = (status, code) => new Refusal(status, code);

/**
 * Answers a call such as `'GET /podcasts'` with a value, or with what a function of `{ body, query, token }` returns.
 * A function that throws is a lost connection, as is a call with no answer. Returns a spy on the calls.
 */
export function answer(call, reply?) {
  const spy = jest.fn(typeof reply === 'function' ? reply : () => reply);
  answers.set(call, spy);
  return spy;
}

async function fetchFromAnswers(address, { method = 'GET', body, headers = {} } = {}) {
  const url = new URL(address);
  const reply = await answers.get(`${method} ${url.pathname.replace(API_BASE, '')}`)({
    body: body && JSON.parse(body),
    query: Object.fromEntries(url.searchParams),
    token: headers.authorization?.replace('Bearer ', ''),
  });
  const { status, body: content } = reply instanceof Refusal ? reply : { status: 200, body: reply };
  return {
    ok: status < 400,
    status,
    headers: new Map([['content-type', 'application/json']]),
    text: async () => JSON.stringify(content) ?? '',
  };
}

export function resetApi() {
  answers.clear();
  globalThis.fetch = fetchFromAnswers;
}
