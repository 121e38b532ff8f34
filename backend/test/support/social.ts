import { addPublishedEpisode } from './publishing';
import type { TestServer } from './server';

export async function signInAs(server: TestServer, displayName: string) {
  const person = await server.signIn();
  await person.patch('/me', { displayName });
  return person;
}

/** A published episode, its creator, a listener, and their thread, which has no message yet. */
export async function addAudience(server: TestServer) {
  const [creator, listener] = await Promise.all([signInAs(server, 'Asha Rao'), signInAs(server, 'मीरा जोशी')]);
  const episode = await addPublishedEpisode(server, creator);
  const { body: thread } = await listener.post('/threads', { podcastId: episode.podcastId });
  const paths = {
    love: `/episodes/${episode.id}/love`,
    comments: `/episodes/${episode.id}/comments`,
    messages: `/threads/${thread.id}/messages`,
  };
  return { creator, listener, episode, thread, ...paths };
}

export const textsOf = ({ body }: any) => body.items.map(({ text }: any) => text);
