import { screen, waitFor } from '@testing-library/react-native';
import { act } from 'react';
import { PodcastScreen } from '@/components/podcast/PodcastScreen';
import { renameDraft, startDraft } from '@/services/drafts/editing';
import { whenOnServer } from '@/services/drafts/sync';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { inTime, press } from '../support/actions';
import { answer, refusal } from '../support/api';
import { serveDraft } from '../support/draft-server';
import { openDraft } from '../support/drafts';
import { renderPart, setOnline, signIn } from '../support/render';
import { aPage, aPodcast } from '../support/samples';

function showPodcast({ podcastId }) {
  answer(`GET /podcasts/${podcastId}`, aPodcast({ id: podcastId }));
  answer(`GET /podcasts/${podcastId}/episodes`, aPage([]));
  return renderPart(<PodcastScreen id={podcastId} />);
}

test('an episode begun offline is listed, and is the server’s once connected', async () => {
  signIn();
  const { episode } = serveDraft();
  await showPodcast(episode);
  await screen.findByRole('button', { name: 'New episode' });
  await lookAfterDrafts();
  await setOnline(false);
  await act(async () => startDraft(episode));
  expect(screen.getByText('Only on this device')).toBeOnTheScreen();

  answer(`GET /podcasts/${episode.podcastId}/episodes`, aPage([episode]));
  await setOnline(true);
  await screen.findByText('Draft');
  expect(screen.getAllByText(episode.title)).toHaveLength(1);
});

test('work on an episode that was deleted elsewhere stays in reach, and can bring it back', async () => {
  const { server, id } = await openDraft();
  const { episode } = server;
  answer(`PATCH /episodes/${id}`, refusal(404, 'not_found'));
  renameDraft(id, 'Still wanted');
  await expect(inTime(whenOnServer(id))).rejects.toMatchObject({ status: 404 });
  await showPodcast(episode);
  await screen.findByText(/Deleted elsewhere/);

  answer(`POST /podcasts/${episode.podcastId}/episodes/${id}/restore`, episode);
  const renamed = answer(`PATCH /episodes/${id}`, ({ body }) => ({ ...episode, ...body }));
  await press('More for Still wanted');
  await press('Bring back');
  await waitFor(() => expect(renamed).toHaveReturnedWith(expect.objectContaining({ title: 'Still wanted' })));
});
