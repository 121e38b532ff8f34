import { API_BASE } from '@mynah/core/api/common';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if JSON, a string if text or XML, otherwise a Buffer. */
  body: any;
}

async function bodyOf(response: Response) {
  const type = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (type.includes('json') && bytes.length > 0) return JSON.parse(bytes.toString());
  return /text|xml/.test(type) ? bytes.toString() : bytes;
}

/** Calls the server over HTTP. A path is taken under /api/v1, and a whole address as it is. */
export function createClient(origin: string, token?: string) {
  const auth: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isJson = body !== undefined && typeof body !== 'string' && !(body instanceof Uint8Array);
    const response = await fetch(path.startsWith('/') ? origin + API_BASE + path : path, {
      method,
      redirect: 'manual',
      headers: { ...auth, ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : (body as any),
    });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  }

  return {
    headers: auth,
    call,
    get: (path: string, headers?: object) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => call('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: object) => call('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers?: object) => call('PATCH', path, body, headers),
    delete: (path: string, body?: unknown, headers?: object) => call('DELETE', path, body, headers),
  };
}

export type Client = ReturnType<typeof createClient>;

/** What a refused call's reply matches. */
export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

/** The body of a reply that must be a success. */
export async function ok(call: Promise<Reply>) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
