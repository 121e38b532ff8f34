import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { withScratchFile } from '@mynah/backend/scratch';
import { quoteEpisode, type Chat } from './quoting';
import { bestRecogniser, type Recogniser } from './recognisers';

interface Models {
  recognise: Recogniser;
  /** Null declines. */
  complete: (chat: Chat) => string | null;
}

type Answer = [status: number, body: object];

const languages = new Intl.DisplayNames('en', { type: 'language' });

/** Answers as whisper.cpp does: with the language named in full, a space before each text, and status 200 for a failure. */
async function transcribe(request: IncomingMessage, { recognise }: Models): Promise<Answer> {
  try {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(await buffer(request), { headers }).formData();
    const language = form.get('language') as string;
    const heard = await withScratchFile(async (path) => {
      await writeFile(`${path}.wav`, (form.get('file') as File).stream());
      return recognise(`${path}.wav`, language);
    });
    const segments = heard.map((segment, id) => ({ ...segment, id, text: ` ${segment.text}` }));
    const text = segments.map((segment) => `${segment.text}\n`).join('');
    if (form.get('response_format') !== 'verbose_json') return [200, { text }];
    return [200, { task: 'transcribe', language: languages.of(language)?.toLowerCase(), text, segments }];
  } catch (error) {
    return [200, { error: String(error) }];
  }
}

async function chat(request: IncomingMessage, { complete }: Models): Promise<Answer> {
  const message = { role: 'assistant', content: complete((await json(request)) as Chat) };
  return [200, { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: 'stop' }] }];
}

async function answer(request: IncomingMessage, models: Models): Promise<Answer> {
  if (request.url === '/v1/audio/transcriptions') return transcribe(request, models);
  if (request.url === '/v1/chat/completions') return chat(request, models);
  return [404, { error: { message: 'There is no such call.' } }];
}

/** A stand-in for both AI servers, on this machine. A test can change its `models` at any time. */
export async function startAiServer(given: Partial<Models> = {}) {
  const models: Models = { recognise: bestRecogniser, complete: quoteEpisode, ...given };
  const server = createServer((request, response) => {
    void answer(request, models)
      .catch((error: unknown): Answer => [500, { error: { message: String(error) } }])
      .then(([status, body]) =>
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return {
    models,
    env: { TRANSCRIPTION_URL: url, NOTES_URL: url },
    close: () => server.close().closeAllConnections(),
  };
}
