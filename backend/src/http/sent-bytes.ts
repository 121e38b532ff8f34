import type { ServerResponse } from 'node:http';
import type { Readable } from 'node:stream';

/** Tells, once a streamed reply has ended or broken off, how many bytes of its body the network took. */
export function watchSentBytes(response: ServerResponse, report: (bytes: number) => void): void {
  let written = 0;
  let sent = 0;
  const settle = () => void (sent = written);
  response.once('pipe', (body: Readable) =>
    body.on('data', (chunk: Buffer) => {
      written += chunk.length;
      if (!response.writableNeedDrain) settle();
    }),
  );
  response.on('drain', settle);
  response.once('finish', settle);
  response.once('close', () => report(sent));
}
