import type { HttpRequest, UploadOptions } from 'tus-js-client';

function createRequest(method: string, url: string): HttpRequest {
  const headers: Record<string, string> = {};
  const stopping = new AbortController();
  return {
    getMethod: () => method,
    getURL: () => url,
    setHeader: (name, value) => void (headers[name] = String(value)),
    getHeader: (name) => headers[name],
    setProgressHandler() {},
    async send(body?: Uint8Array<ArrayBuffer>) {
      const response = await fetch(url, { method, headers, body, signal: stopping.signal });
      const text = await response.text();
      return {
        getStatus: () => response.status,
        getHeader: (name) => response.headers.get(name) ?? undefined,
        getBody: () => text,
        getUnderlyingObject: () => response,
      };
    },
    abort: async () => stopping.abort(),
    getUnderlyingObject: () => undefined,
  };
}

/**
 * React Native's XMLHttpRequest turns bytes into base64 in JavaScript, which holds up the screen for every chunk. Expo's
 * fetch hands them over as they are. It reports no progress, so the chunks are small.
 */
export const uploadTransport: Pick<UploadOptions, 'chunkSize' | 'httpStack'> = {
  chunkSize: 1024 * 1024,
  httpStack: { createRequest, getName: () => 'fetch' },
};
