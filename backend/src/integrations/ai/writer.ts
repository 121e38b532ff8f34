import { z } from 'zod';
import type { Settings } from '../../config/settings';
import { callModel } from './model-server';

export interface Prompt {
  instructions: string;
  material: string;
  replyTokens: number;
}

export interface Writer {
  /** What the model can hold at once: instructions, material and reply together. */
  contextTokens: number;
  /** The text is empty if the model declined. */
  write(prompt: Prompt, signal: AbortSignal): Promise<{ text: string; isCutShort: boolean }>;
}

const choice = z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() });
const reply = z.object({ choices: z.tuple([choice], choice) });

/** Some servers leave a reasoning model's thoughts in its answer. */
const THOUGHTS = /<think>.*?(<\/think>|$)/gs;

export function createWriter(settings: Settings): Writer | undefined {
  const { notesUrl: url, notesModel: model, notesKey: key, notesContextTokens: contextTokens } = settings;
  if (!url) return undefined;
  return {
    contextTokens,
    async write({ instructions, material, replyTokens }, signal) {
      const messages = [
        { role: 'system', content: instructions },
        { role: 'user', content: material },
      ];
      const body = { model, messages, max_tokens: replyTokens, temperature: 0.4, stream: false };
      const { choices } = await callModel({ url, key }, '/chat/completions', { body, reply, signal });
      const [{ message, finish_reason: ending }] = choices;
      const content = ending === 'content_filter' ? '' : (message.content ?? '');
      return { text: content.replace(THOUGHTS, '').trim(), isCutShort: ending === 'length' };
    },
  };
}
