import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { transfer } from '@/services/api/tus';
import { files } from '@/services/files';
import { startDraft } from '@/services/drafts/editing';
import { draftOf } from '@/services/drafts/workspace';
import { queryClient } from '@/services/query-client';
import { completeSignIn } from '@/services/sign-in';
import { useSession } from '@/stores/session';
import { fill, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { outdateReplies, renderApp, renderStack, setOnline, signIn } from '../support/render';
import { anEpisode, aPage, aPodcast } from '../support/samples';

const MERGE = { status: 'done', progress: 1, url: 'https://mynah.test/audio/merge.mp3?expires=1', durationMs: 90_000 };

function serve(episodeFields = {}, podcastFields = {}) {
  signIn();
  const podcast = aPodcast(podcastFields);
  const episode = anEpisode({ podcastId: podcast.id, merge: MERGE, ...episodeFields });
  answer('GET /podcasts', () => [podcast]);
  answer(`GET /podcasts/${podcast.id}`, () => podcast);
  answer(`GET /podcasts/${podcast.id}/episodes`, () => aPage([episode]));
  answer(`GET /episodes/${episode.id}`, () => episode);
  const saved = answer(`PATCH /episodes/${episode.id}`, ({ body }) => Object.assign(episode, body));
  const edited = answer(`PATCH /podcasts/${podcast.id}`, ({ body }) => Object.assign(podcast, body));
  return { podcast, episode, saved, edited };
}

const bodiesOf = (call) => call.mock.calls.map(([{ body }]) => body);

/** Chooses a moment in the system's own pickers. */
async function pickMoment(moment) {
  for (const label of ['Date', 'Time']) {
    if (Platform.OS === 'ios') {
      await fireEventAsync(await screen.findByLabelText(label), 'change', { nativeEvent: { timestamp: +moment } });
      continue;
    }
    await press(new RegExp(`^${label}: `));
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, moment));
  }
}

test('an editor who meets the owner’s limit is told whose plan it is, and is offered no purchase', async () => {
  const { episode } = serve({}, { role: 'editor' });
  answer(`POST /episodes/${episode.id}/schedule`, refusal(402, 'owners_plan_scheduled_episodes'));
  await renderApp(`/publish/${episode.id}`);
  await press('Schedule');
  await press('Schedule episode');
  expect(await screen.findByText(/holds 3 scheduled episodes.+Ask the owner/)).toBeVisible();
  expect(screen.queryByText('Unlimited scheduling')).toBeNull();
});

test('an episode is scheduled past a time that is too soon and past the Paywall, losing nothing', async () => {
  const { episode, saved } = serve();
  const path = `POST /episodes/${episode.id}/schedule`;
  answer(path, refusal(402, 'plan_scheduled_episodes'));
  await renderApp(`/publish/${episode.id}`);

  await fill('Show notes', 'With thanks to Mina.');
  await press('Schedule');
  await pickMoment(addMinutes(new Date(), 5));
  await press('Schedule episode');
  expect(await screen.findByText(/at least 10 minutes/)).toBeVisible();

  const due = startOfMinute(addMinutes(new Date(), 60));
  await pickMoment(due);
  await press('Schedule episode');
  expect(await screen.findByText('Unlimited scheduling')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await screen.findByText(/holds 3 scheduled episodes/);
  await act(async () => useSession.setState(({ user }) => ({ user: { ...user, plan: 'pro' } })));
  expect(screen.queryByText(/holds 3 scheduled episodes/)).toBeNull();

  answer(path, ({ body }) => Object.assign(episode, body, { status: 'scheduled' }));
  await press('Schedule episode');
  expect(await screen.findByText('Scheduled')).toBeVisible();
  expect(episode.scheduledAt).toBe(due.toISOString());
  expect(bodiesOf(saved)).toEqual([{ showNotes: 'With thanks to Mina.' }]);
});

test('publishing needs a title, and a lost connection keeps the text', async () => {
  const { episode } = serve();
  await renderApp(`/publish/${episode.id}`);
  await fill('Title', ' ');
  await press('Publish now');
  expect(await screen.findByText('Fill this in.')).toBeVisible();

  await fill('Title', 'The keeper’s log');
  await press('Publish now');
  expect(await screen.findByText(/Can’t reach Mynah/)).toBeVisible();
  answer(`POST /episodes/${episode.id}/publish`, () => Object.assign(episode, { status: 'published' }));
  await press('Publish now');
  expect(await screen.findByRole('link', { name: /The keeper’s log/ })).toHaveTextContent(/Published/);
});

test('a merge is not published while this device has work that the server lacks', async () => {
  const { episode } = serve();
  startDraft(episode);
  await renderApp(`/publish/${episode.id}`);
  await screen.findByText(/edited since this merge/);
  await press('Publish now');
  await screen.findByText(/Merge again in the Studio first/);
});

test('listeners get a newer merge only once the creator confirms', async () => {
  const { episode } = serve({ status: 'published', hasNewerMerge: true });
  const updated = answer(`POST /episodes/${episode.id}/update-audio`, { ...episode, hasNewerMerge: false });
  await renderApp(`/publish/${episode.id}`);
  await press('Update audio');
  await screen.findByText('Give listeners the new audio?');
  expect(updated).not.toHaveBeenCalled();
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Update audio' }).at(-1));
  await waitFor(() => expect(screen.queryByText(/still hear the earlier version/)).toBeNull());
});

test('a cover chosen offline is sent later, and the editor saves only what was changed', async () => {
  const { podcast, edited } = serve();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  const kept = jest.spyOn(files, 'keep').mockResolvedValue();
  const removed = jest.spyOn(files, 'remove').mockResolvedValue();
  jest.spyOn(jest.requireMock('@/services/api/tus'), 'transfer').mockResolvedValue();
  jest.spyOn(files, 'sizeOf').mockResolvedValue(1234);
  jest.spyOn(files, 'open').mockResolvedValue({ close() {} });
  await renderApp(`/podcasts/${podcast.id}/edit`);

  await fill('Description', 'Stories for the night');
  await setOnline(false);
  await press('Change cover');
  await screen.findByText(/safe on this device/);
  const [path] = kept.mock.lastCall;
  const coverId = path.replace('covers/', '');
  answer(`GET /media/${coverId}`, { status: 'ready' });
  await setOnline(true);
  await waitFor(() => expect(removed).toHaveBeenCalledWith(path));
  expect(transfer).toHaveBeenCalledWith(expect.objectContaining({ id: coverId, kind: 'cover', end: 1234 }));

  await press('Private', 'radio');
  expect(screen.getByText(/the public feed and links stop working/)).toBeVisible();
  await press('Save changes');
  await screen.findByRole('link', { name: 'Listeners' });
  expect(bodiesOf(edited)).toEqual([{ coverId }, { description: 'Stories for the night', visibility: 'private' }]);
});

/** Opens the editor from its podcast and presses Save. The server answers when the returned function is called. */
async function saveSlowly() {
  const { podcast } = serve();
  let reply;
  const saving = answer(`PATCH /podcasts/${podcast.id}`, () => new Promise((resolve) => (reply = resolve)));
  await renderApp(`/podcasts/${podcast.id}`);
  await press('Details', 'link');
  await fill('Description', 'Stories for the night');
  await press('Save changes');
  await waitFor(() => expect(saving).toHaveBeenCalled());
  return async () => {
    await act(async () => reply(podcast));
    await screen.findByText('Saved');
  };
}

test('a quick save leaves with no question, though its screen has not rendered as saved', async () => {
  function Form() {
    const leave = useLeaveGuard(true);
    return <Button label="Save" onPress={() => leave(() => router.back())} />;
  }
  await renderStack({ index: () => <Button label="Edit" onPress={() => router.push('/form')} />, form: Form });
  await press('Edit');
  await act(async () => router.back());
  await press('Keep editing');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.queryByText('Discard what you typed?')).toBeNull();
});

test('going back during a slow save asks first, and the question ends with the save', async () => {
  const finish = await saveSlowly();
  await press('Back');
  await screen.findByText('Discard what you typed?');
  await finish();
  await screen.findByRole('link', { name: 'Details' });
  expect(screen.queryByText('Discard what you typed?')).toBeNull();
});

test('a save that ends after the user has moved on closes no other screen', async () => {
  const finish = await saveSlowly();
  await act(async () => router.push('/podcasts/new'));
  await finish();
  expect(screen.getByRole('button', { name: 'Create podcast' })).toBeVisible();
});

test('a viewer who follows a link gets no form that the server would refuse', async () => {
  const { podcast, episode } = serve({ status: 'published' }, { role: 'viewer' });
  await renderApp(`/publish/${episode.id}`);
  await screen.findByText('Your account isn’t allowed to do that.');
  await act(async () => router.replace(`/podcasts/${podcast.id}/edit`));
  expect(screen.queryByText('Save changes')).toBeNull();
});

test('the counts follow an episode that went out by itself, whose menu then leads to its comments', async () => {
  const { podcast, episode } = serve({ status: 'scheduled' }, { scheduledCount: 1 });
  const heard = answer(`GET /episodes/${episode.id}/published`, refusal(404, 'not_found'));
  await renderApp(`/podcasts/${podcast.id}`);
  await screen.findByText('Scheduled');
  episode.status = 'published';
  Object.assign(podcast, { scheduledCount: 0, publishedCount: 1 });
  await outdateReplies();
  await act(() => queryClient.refetchQueries({ queryKey: ['episodes'] }));
  await screen.findByText('1 published');

  await press('More for The last lighthouse');
  await press('Listen and see comments');
  await waitFor(() => expect(heard).toHaveBeenCalled());
});

test('a podcast is deleted only once its title is typed, and its drafts are sent no more', async () => {
  const { podcast } = serve();
  startDraft({ id: 'unsent', podcastId: podcast.id, title: 'Episode 2' });
  const deleted = answer(`DELETE /podcasts/${podcast.id}`, () => void answer('GET /podcasts', []));
  await renderApp(`/podcasts/${podcast.id}/edit`);
  await press('Delete podcast');
  expect(await screen.findByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await fill('Title of the podcast', 'Night tales ');
  await press('Delete for good');
  expect(await screen.findByRole('button', { name: 'Start a podcast' })).toBeVisible();
  expect(deleted).toHaveBeenCalledTimes(1);
  expect(draftOf('unsent').discarded).toBe(true);
});

test('a sheet makes way for Sign in when the token is refused, and returns after it', async () => {
  const { podcast } = serve();
  answer(`DELETE /podcasts/${podcast.id}`, refusal(401, 'unauthorized'));
  const sheet = () => screen.queryByText('Delete for good', { includeHiddenElements: true });
  await renderApp(`/podcasts/${podcast.id}/edit`);
  await press('Delete podcast');
  await fill('Title of the podcast', 'Night Tales');
  await press('Delete for good');
  await screen.findByText('Sign in again');
  expect(sheet() === null).toBe(true);
  await act(async () => useSession.setState({ token: 'second-token' }));
  expect(sheet()).not.toBeNull();
});

test('a title typed in a sheet is still there after signing in again, and not once the sheet was closed', async () => {
  const { podcast, episode } = serve();
  answer(`PATCH /episodes/${episode.id}`, refusal(401, 'unauthorized'));
  async function rename() {
    await press(`More for ${episode.title}`);
    await press('Rename');
  }
  await renderApp(`/podcasts/${podcast.id}`);
  await rename();
  await fill('Title', 'The keeper');
  await press('Save');
  await screen.findByText('Sign in again');
  await act(async () => completeSignIn({ token: 'second-token', user: useSession.getState().user }));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('The keeper');

  await press('Close');
  await rename();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(episode.title);
});

test('a listener is invited and removed', async () => {
  const { podcast } = serve({}, { visibility: 'private' });
  const path = `/podcasts/${podcast.id}/listeners`;
  const listeners = [];
  answer(`GET ${path}`, () => aPage(listeners));
  answer(`POST ${path}`, ({ body }) => listeners.push({ ...body, id: 'mina', invitedAt: podcast.createdAt }));
  answer(`DELETE ${path}/mina`, () => listeners.pop());
  await renderApp(path);

  await fill('Invite by email', 'Mina@Example.com');
  await press('Send invitation');
  await press('More for mina@example.com');
  await press('Remove access');
  await screen.findByText('Remove this listener?');
  await press('Remove access');
  expect(await screen.findByText('No listeners yet')).toBeVisible();

  expect(screen.getByLabelText('Invite by email')).toHaveDisplayValue('');
  await fill('Invite by email', 'ravi@exam');
  await press('Back');
  await screen.findByText('Discard what you typed?');
});
