export interface Chat {
  messages: { role: string; content: string }[];
  max_tokens: number;
}

const MOST_POINTS = 4;

/** Stands in for a language model by quoting the episode, which also keeps the answer in the episode's language. */
export function quoteEpisode({ messages }: Chat): string {
  const episode = /<episode>\n(.*)\n<\/episode>/s.exec(messages.at(-1)?.content ?? '')?.[1] ?? '';
  const [opening = '', ...rest] = new Set(episode.replaceAll('• ', '').split(/\n+/));
  const stride = Math.ceil(rest.length / MOST_POINTS);
  const points = rest.filter((_, index) => index % stride === 0).map((line) => `- ${line}`);
  return [opening, '', ...points].join('\n');
}
