import { sourceOf } from '@mynah/core/arrangement/source-url';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { StudioScreen } from '@/components/studio/StudioScreen';
import { draftOf } from '@/services/drafts/workspace';
import { ROOM, segmentOf, sourcesOf, sourceWith } from '../../../core/test/support';
import { fill } from './actions';
import { answer } from './api';
import { renderPart, signIn } from './render';
import { anEpisode } from './samples';

/** 30 s of talk, with pauses at 10–13 s and 20–22 s. */
const voice = sourceWith([
  [10, -20],
  [3, ROOM],
  [7, -20],
  [2, ROOM],
  [8, -20],
]);
const sound = sourceWith([[4, -18]]);
const sources = sourcesOf(voice, sound);

export const aTake = (label, fields = {}) => segmentOf(voice, { label, ...fields });

export const aSound = (label, fields = {}) => segmentOf(sound, { label, kind: 'sfx', ...fields });

/** Opens the Studio on an episode that the server holds. Changing `episode` changes what the server says of it. */
export async function openStudio(segments) {
  const episode = anEpisode();
  const path = `/episodes/${episode.id}`;
  let stored = { revision: 1, segments };
  signIn();
  answer(`GET ${path}`, () => episode);
  answer(`PATCH ${path}`, ({ body }) => Object.assign(episode, body));
  answer(`GET ${path}/segments`, () => stored);
  answer(`PUT ${path}/segments`, ({ body }) => (stored = { ...body, revision: body.revision + 1 }));
  for (const source of segments.map((segment) => sourceOf(segment, sources))) {
    answer(`GET /media/${source.id}`, { status: 'ready', source, previewUrl: `https://mynah.test/${source.id}.mp3` });
  }
  await renderPart(<StudioScreen episodeId={episode.id} />);
  await screen.findByLabelText('Merge');
  return { episode, path, segments: () => draftOf(episode.id).segments, stored: () => stored.segments };
}

export async function typeTime(label, text) {
  await fill(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}

/** Does what a screen reader's gesture does. */
export const perform = (label, actionName) =>
  fireEventAsync(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
