import { addAtEnd, addAtTime, addLayer, newSegment, type Sound } from '@mynah/core/arrangement/placing';
import type { Arrangement, Cut, Layer } from '@mynah/core/arrangement/segment';
import { keptMs } from '@mynah/core/arrangement/timeline';
import type { Measurement, Source } from '@mynah/core/audio/source';
import { LIMITS } from '@mynah/core/limits';
import { router } from 'expo-router';
import { i18n } from '@/locales';
import { toast } from '@/stores/toast';
import { audioLengthOf } from '../device/audio-length';
import { exclusively } from '../device/locks';
import { records } from '../device/records';
import { files } from '../files';
import { seekable } from '../files/seekable';
import { stingOf } from '../sounds/theme';
import { blanksMessage } from './blanks';
import { emptyDraft, keptMediaIds, type Draft, type LocalFile } from './draft';
import { commit, newId } from './editing';
import { measurementFrom, removeReadings, storedReadings } from './readings';
import { addSource, allSources } from './sources';
import { keyOf, putDraft, settle } from './storage';
import { draftIn, type Workspace } from './workspace';

/**
 * A recording or an import on its way into a draft. It is noted on the device before its first byte, and the note goes
 * only after the draft is stored with it, so the next start finishes whatever a killed app left.
 */
export interface Arrival extends Pick<LocalFile, 'path' | 'name' | 'blanks'> {
  /** Of its source and of its segment, so that finishing it twice adds it once. */
  id: string;
  episode: Pick<Draft, 'id' | 'podcastId' | 'title'>;
  kind: 'recording' | 'upload';
  label: string;
  /** Where in the episode it goes, if not at the end. */
  atMs?: number;
  firstSting?: Sound;
  marks?: number[];
  cuts?: Cut[];
  layers?: Layer[];
  /** Those of its sting and its layers. */
  sources: Source[];
}

const ARRIVAL_VERSION = 1;
/** The level at which the preview leaves a voice as it is. */
const ASSUMED_LUFS = -16;

/** Holds an arrival for as long as `work` runs. Nobody else finishes it meanwhile. */
export const whileArriving = <Result>(id: string, work: () => Promise<Result>) => exclusively(`arrival.${id}`, work);

export const noteArrival = (workspace: Workspace, arrival: Arrival) =>
  records.write(keyOf(workspace, 'arrival', arrival.id), JSON.stringify({ version: ARRIVAL_VERSION, arrival }));

async function forget(workspace: Workspace, id: string) {
  await removeReadings(id);
  await records.remove(keyOf(workspace, 'arrival', id));
}

/** For one that turned out to hold no audio. */
export async function dropArrival(workspace: Workspace, { id, path }: Pick<Arrival, 'id' | 'path'>) {
  await Promise.allSettled([files.remove(path), forget(workspace, id)]);
}

/** The parts of an arrival that say where it is going. */
export function destinationOf({ id, podcastId, title, segments }: Draft) {
  const firstSting = stingOf(segments);
  const source = firstSting && allSources()[firstSting.source.id];
  return { episode: { id, podcastId, title }, firstSting, sources: source ? [source] : [] };
}

/** A plain bar of the length that the device's player finds. The server's measurement replaces it. */
export async function estimate(path: string): Promise<Measurement> {
  const uri = await files.uriOf(path);
  const durationMs = (uri && (await audioLengthOf(await seekable(uri).catch(() => uri)))) || LIMITS.shortestCropMs;
  return { durationMs, lufs: ASSUMED_LUFS, peakDb: 0, levels: '', peaks: '' };
}

function placed(segments: Arrangement, arrival: Arrival, source: Source): Arrangement {
  const { id, kind, label, marks, cuts, layers = [], atMs, firstSting } = arrival;
  const whole = { ...newSegment(id, { source, kind, label }), marks };
  const segment = keptMs({ ...whole, cuts }) < LIMITS.shortestCropMs ? whole : { ...whole, cuts };
  const withTake =
    atMs === undefined ? addAtEnd(segments, segment, newId, firstSting) : addAtTime(segments, segment, atMs, newId);
  return layers.reduce((all, layer) => addLayer(all, layer, layer.under), withTake);
}

/** Puts it into its draft, even one that it makes too long: the creator can crop a take, but not speak it again. */
export async function land(workspace: Workspace, arrival: Arrival, measurement: Measurement) {
  const { id, episode, path, name, blanks } = arrival;
  await settle(workspace, episode.id);
  const draft = draftIn(workspace, episode.id) ?? emptyDraft(episode);
  const withFile = (estimatedMs?: number) => ({
    ...draft,
    files: { [id]: { path, name, estimatedMs, blanks }, ...draft.files },
  });
  // With a full disk it can have gone to the server, and come back from there, without the draft ever being stored.
  if (id in draft.files || keptMediaIds(draft).includes(id)) {
    putDraft(workspace, withFile());
  } else {
    const source = { ...measurement, id };
    for (const each of [source, ...arrival.sources]) addSource(each, workspace);
    commit(workspace, withFile(source.durationMs), placed(draft.segments, arrival, source));
  }
  if (await settle(workspace, episode.id)) await Promise.allSettled([forget(workspace, id)]);
}

/** Finishes an arrival that a killed app or a closed tab left. One that another tab is still at is waited for. */
export function recoverArrival(workspace: Workspace, id: string) {
  return whileArriving(id, async () => {
    const text = workspace.signal.aborted ? null : await records.read(keyOf(workspace, 'arrival', id));
    if (!text) return;
    const { arrival } = JSON.parse(text) as { arrival: Arrival };
    if ((await files.sizeOf(arrival.path)) === 0) return dropArrival(workspace, arrival);
    const readings = await storedReadings(id);
    await land(workspace, arrival, readings.length > 0 ? measurementFrom(readings) : await estimate(arrival.path));
    const names = { name: arrival.label, title: arrival.episode.title };
    const open = { label: i18n.t('drafts.open'), onPress: () => router.navigate(`/studio/${arrival.episode.id}`) };
    const sentences = [i18n.t('drafts.recovered', names), blanksMessage(arrival.blanks)];
    if (!workspace.signal.aborted) toast(sentences.join(' ').trim(), open);
  });
}
