import { act, screen, waitFor } from '@testing-library/react-native';
import { useDownloads } from '@/stores/downloads';
import { usePlayer } from '@/stores/player';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { renderApp, signIn } from '../support/render';
import { anEpisode, aPage, aPlayableEpisode, aPodcast } from '../support/samples';

const IDLE = { available: true, status: 'none', step: null, progress: 0, reasonCode: null, runsLeft: 5 };

const aiState = ({ transcribe = {}, shownotes = {}, ...results } = {}) => ({
  transcribe: { ...IDLE, ...transcribe },
  shownotes: { ...IDLE, ...shownotes },
  suggestedNotes: null,
  transcripts: [],
  ...results,
});

const linesOf = (count) =>
  Array.from({ length: count }, (_, at) => ({ startMs: at * 5000, endMs: at * 5000 + 4000, text: `Sentence ${at}.` }));

async function openPublish(state, fields = {}) {
  signIn();
  const podcast = aPodcast({ plan: 'pro' });
  const episode = anEpisode({ podcastId: podcast.id, ...fields });
  const path = `/episodes/${episode.id}`;
  answer(`GET /podcasts/${podcast.id}`, podcast);
  answer(`GET /podcasts/${podcast.id}/episodes`, aPage([episode]));
  answer(`GET ${path}`, episode);
  answer(`GET ${path}/ai`, aiState(state));
  answer(`DELETE ${path}/shownotes`, aiState());
  const saved = answer(`PATCH ${path}`, ({ body }) => ({ ...episode, ...body }));
  await renderApp(`/publish/${episode.id}`);
  return { episodeId: episode.id, path, saved };
}

const expectNotes = (text) => waitFor(() => expect(screen.getByLabelText('Show notes').props.value).toBe(text));

test('show notes fill an empty field when their job ends, and are saved as edited', async () => {
  const { path, saved } = await openPublish();
  answer(`POST ${path}/shownotes`, aiState({ shownotes: { status: 'pending', step: 'writing', progress: 0.4 } }));
  await press('Generate with AI');
  expect(await screen.findByText('Writing show notes · 40%')).toBeVisible();

  answer(`GET ${path}/ai`, aiState({ shownotes: { status: 'done' }, suggestedNotes: 'A stormy night.' }));
  await expectNotes('A stormy night.');
  expect(saved).not.toHaveBeenCalled();
  await fill('Show notes', 'A very stormy night.');
  await press('Save draft');
  await waitFor(() => expect(saved.mock.lastCall[0].body).toEqual({ showNotes: 'A very stormy night.' }));
});

test('typed notes outlast an error, the daily limit and a suggestion', async () => {
  const { path } = await openPublish({ transcribe: { available: false } }, { showNotes: 'Mine.' });
  expect(await screen.findByText('Transcribing isn’t set up on this server.')).toBeVisible();
  for (const [reply, shown] of [
    [aiState({ shownotes: { status: 'error', reasonCode: 'ai_refused' } }), "Couldn't generate, try again"],
    [refusal(429, 'rate_limited'), /5 times a day/],
    [aiState({ shownotes: { status: 'done' }, suggestedNotes: 'Theirs.' }), 'Theirs.'],
  ]) {
    answer(`POST ${path}/shownotes`, reply);
    await press('Generate with AI');
    expect(await screen.findByText(shown)).toBeVisible();
    await expectNotes('Mine.');
  }
  await press('Replace mine');
  await expectNotes('Theirs.');
  await press('Undo');
  await expectNotes('Mine.');
});

test('a new run waits until the last one is dismissed', async () => {
  const { path } = await openPublish(
    { shownotes: { status: 'done' }, suggestedNotes: 'Theirs.' },
    { showNotes: 'Mine.' },
  );
  let replyLate;
  answer(`DELETE ${path}/shownotes`, () => new Promise((resolve) => (replyLate = resolve)));
  const started = answer(`POST ${path}/shownotes`, aiState({ shownotes: { status: 'error' } }));
  await press('Replace mine');
  await press('Generate with AI');
  expect(started).not.toHaveBeenCalled();

  await act(async () => replyLate(aiState()));
  expect(await screen.findByText("Couldn't generate, try again")).toBeVisible();
});

test('a line is found and corrected in a long transcript, and a failed save keeps it', async () => {
  const { episodeId, path } = await openPublish({ transcripts: [{ id: 'new', standing: 'draft', opening: 'Hello.' }] });
  answer(`GET ${path}/transcripts/new`, { id: 'new', episodeId, lines: linesOf(4000) });
  await press('Review and save');
  expect((await screen.findAllByText(/^Sentence/)).length).toBeLessThan(100);
  await fill('Search the transcript', 'sentence 3000');
  await press(/Sentence 3000/);
  await fill('Line at 4:10:00', 'Corrected.');
  await fill('Search the transcript', 'sentence 300');
  await screen.findByText('Sentence 3001.');
  expect(screen.queryByLabelText('Line at 4:10:00')).toBeNull();

  answer(`PATCH ${path}/transcripts/new`, refusal(409, 'not_now'));
  await press('Save');
  await screen.findByText('The server said not_now.');
  const saved = answer(`PATCH ${path}/transcripts/new`);
  answer(`GET ${path}/ai`, aiState({ transcripts: [{ id: 'new', standing: 'waiting', opening: 'Hello.' }] }));
  await press('Save');
  expect(await screen.findByText('Listeners get it together with this audio.')).toBeVisible();
  expect(saved.mock.lastCall[0].body).toEqual({ edits: [{ index: 3000, text: 'Corrected.' }] });
});

function serveTranscribed() {
  const episode = aPlayableEpisode({ transcriptId: 'saved' });
  answer(`GET /episodes/${episode.id}/published`, episode);
  answer(`GET /episodes/${episode.id}/transcript`, { lines: linesOf(100) });
  return episode;
}

test('a listener presses a line to play from it, and reads on', async () => {
  await renderApp(`/episode/${serveTranscribed().id}`);
  await press(/Sentence 3\./);
  expect(usePlayer.getState().positionMs).toBeGreaterThanOrEqual(15_000);
  expect(await screen.findByRole('button', { name: /Sentence/, selected: true })).toBeVisible();
  expect(screen.queryByText('Sentence 20.')).toBeNull();
  await press('Read all');
  await press(/Sentence 20\./);
  expect(usePlayer.getState().positionMs).toBeGreaterThanOrEqual(100_000);
});

test('a transcript is not shown against a download of older audio', async () => {
  signIn();
  const episode = serveTranscribed();
  await renderApp(`/episode/${episode.id}`);
  await screen.findByText('Sentence 0.');
  const older = { ...episode, audioUrl: 'https://mynah.test/enclosures/older.mp3' };
  await act(async () => useDownloads.setState({ downloads: [{ episode: older, status: 'done', bytes: 1 }] }));
  expect(await screen.findByText(/changed since you downloaded it/)).toBeVisible();
  expect(screen.queryByText('Sentence 0.')).toBeNull();
});
