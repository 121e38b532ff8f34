import { newPodcastSchema } from '@mynah/core/api/podcasts';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useEpisodes } from '@/hooks/useEpisodes';
import { usePodcast } from '@/hooks/usePodcasts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirm } from '@/stores/confirm';
import { answer, refusal } from '../support/api';
import { press } from '../support/actions';
import { renderPart, setOnline } from '../support/render';
import { anEpisode, aPage, aPodcast } from '../support/samples';

function TitleForm({ onSubmit }) {
  const form = useSchemaForm(newPodcastSchema.pick({ title: true }), { defaultValues: { title: '' }, onSubmit });
  return (
    <>
      <TextField control={form.control} name="title" label="Title" />
      <Notice message={form.error} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

test('a form explains a broken rule, sends tidied values, and keeps them when the save fails', async () => {
  const onSubmit = jest.fn().mockRejectedValue({ code: 'unreachable' });
  await renderPart(<TitleForm onSubmit={onSubmit} />);
  await press('Save');
  expect(await screen.findByText('Fill this in.')).toBeVisible();
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'x'.repeat(121));
  expect(await screen.findByText('Use at most 120 characters.')).toBeVisible();

  await fireEventAsync.changeText(screen.getByLabelText('Title'), ' Night  Tales ');
  await press('Save');
  expect(await screen.findByText(/Can’t reach Mynah/)).toBeVisible();
  expect(onSubmit.mock.calls[0][0]).toEqual({ title: 'Night Tales' });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/Night/);
});

const Title = () => <QueryView query={usePodcast('p')}>{({ title }) => <Text>{title}</Text>}</QueryView>;

test('something that is gone offers a way out instead of another try', async () => {
  answer('GET /podcasts/p', refusal(404, 'not_found'));
  await renderPart(<Title />);
  expect(await screen.findByRole('button', { name: 'Go to the start' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a query shows that it is offline, then its error, then its data', async () => {
  answer('GET /podcasts/p', refusal(503, 'unavailable'));
  await setOnline(false);
  await renderPart(<Title />);
  expect(screen.getByText('You’re offline')).toBeVisible();

  await setOnline(true);
  expect(await screen.findByText(/having trouble/)).toBeVisible();
  answer('GET /podcasts/p', aPodcast());
  await press('Try again');
  expect(await screen.findByText('Night Tales')).toBeVisible();
});

test('a paged list loads on at its end, and shows once an item that two pages hold', async () => {
  const [one, two, three] = ['One', 'Two', 'Three'].map((title) => anEpisode({ title }));
  answer('GET /podcasts/p/episodes', ({ query }) => (query.page === '1' ? aPage([one, two], 2) : aPage([two, three])));
  const List = () => (
    <PagedList query={useEpisodes('p')} empty={null} renderItem={({ title }) => <Text>{title}</Text>} />
  );
  await renderPart(<List />);
  await fireEventAsync(await screen.findByText('Two'), 'endReached');
  expect(await screen.findByText('Three')).toBeVisible();
  expect(screen.getAllByText('Two')).toHaveLength(1);
});

test('a menu action can ask for confirmation', async () => {
  const answered = jest.fn();
  const ask = () => confirm({ title: 'Sure?', message: 'It goes for good.', confirmLabel: 'Yes' }).then(answered);
  await renderPart(<ActionMenu title="Take 1" actions={[{ label: 'Remove', icon: Trash, onPress: ask }]} />);
  for (const choice of ['Cancel', 'Yes']) {
    await press('More for Take 1');
    await press('Remove');
    await press(choice);
  }
  expect(answered.mock.calls).toEqual([[false], [true]]);
});

test('a screen reader can work a slider and a switch', async () => {
  const changed = jest.fn();
  await renderPart(
    <>
      <SliderRow label="Volume" value={98} max={100} step={1} format={(value) => `${value}%`} onCommit={changed} />
      <SwitchRow label="Reduce noise" value={false} onChange={changed} />
    </>,
  );
  const slider = screen.getByRole('slider', { name: 'Volume', value: { text: '98%' } });
  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await userEvent.press(screen.getByRole('switch', { name: 'Reduce noise', checked: false }));
  expect(changed.mock.calls).toEqual([[100], [true]]);
});
