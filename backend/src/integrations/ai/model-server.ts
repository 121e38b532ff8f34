import { Agent, fetch, FormData } from 'undici';
import type { z } from 'zod';
import { MINUTE } from '../../time';

/** A server that speaks the OpenAI-compatible protocol, at the address that the operator has named. */
interface ModelServer {
  /** Up to and including `/v1`. */
  url: string;
  key?: string;
}

const LOGGED_CHARS = 300;

// A model on a processor can be silent for longer than the five minutes that Node's own fetch waits.
const dispatcher = new Agent({ headersTimeout: 15 * MINUTE });

export async function callModel<Reply>(
  { url, key }: ModelServer,
  path: string,
  { body, reply, signal }: { body: FormData | object; reply: z.ZodType<Reply>; signal: AbortSignal },
): Promise<Reply> {
  const isForm = body instanceof FormData;
  const response = await fetch(url.replace(/\/$/, '') + path, {
    method: 'POST',
    headers: { ...(key && { authorization: `Bearer ${key}` }), ...(!isForm && { 'content-type': 'application/json' }) },
    body: isForm ? body : JSON.stringify(body),
    redirect: 'error',
    dispatcher,
    signal,
  });
  const text = await response.text();
  // whisper.cpp reports a failure with status 200, so it shows only in the shape of the reply.
  const parsed = response.ok && reply.safeParse(JSON.parse(text));
  if (parsed && parsed.success) return parsed.data;
  throw new Error(`The AI server answered ${path} with ${response.status}: ${text.slice(0, LOGGED_CHARS)}`);
}
