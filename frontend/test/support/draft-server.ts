import { problemWith } from '@mynah/core/arrangement/problems';
import { sourceWith } from '../../../core/test/support';
import { answer, refusal } from './api';
import { anEpisode } from './samples';

/** As the recorder in these tests writes them. */
const MS_PER_BYTE = 10;

const metadataOf = (header) =>
  Object.fromEntries(
    header
      .split(',')
      .map((pair) => pair.split(' '))
      .map(([key, value]) => [key, atob(value)]),
  );

/** Answers the calls for one episode's draft and its uploads. The browser journeys make them of the real server. */
export function serveDraft(episode = anEpisode()) {
  const server = {
    episode,
    revision: 0,
    segments: [],
    sources: {},
    uploads: new Map(),
    /** Each tus request, as `PATCH 1200`. */
    requests: [],
    /** The revision that each save was made from. */
    saves: [],
    losesNextReply: false,
    /** Set to what an upload is found to hold, as `[seconds, LUFS]` parts. */
    parts: undefined,
    /** Set to end the next chunk after so many bytes. */
    cutAfter: undefined,
    verdict: undefined,
    previewUrl: undefined,
    addSource(source) {
      const { id } = source;
      const audioUrl = `https://mynah.test/audio/${id}.mp3`;
      server.sources[id] = source;
      answer(`GET /media/${id}`, { id, status: 'ready', source, audioUrl, previewUrl: server.previewUrl ?? audioUrl });
      return source;
    },
    /** An edit on another device. */
    edit(change) {
      Object.assign(server, { revision: server.revision + 1, segments: change(server.segments) });
    },
  };

  function measure(id) {
    if (server.verdict) return answer(`GET /media/${id}`, { id, status: 'rejected', reasonCode: server.verdict });
    const seconds = (server.uploads.get(id).bytes.length * MS_PER_BYTE) / 1000;
    server.addSource({ ...sourceWith(server.parts ?? [[seconds, -20]]), id });
  }

  function tus(method, url, headers, body) {
    server.requests.push(`${method} ${headers['Upload-Offset'] ?? ''}`.trim());
    if (method === 'POST') {
      const error = server.uploadRefusal;
      if (error) return { status: 429, 'content-type': 'application/json', body: JSON.stringify({ error }) };
      const { id } = metadataOf(headers['Upload-Metadata']);
      server.uploads.set(id, { length: Number(headers['Upload-Length']), bytes: Buffer.alloc(0) });
      answer(`GET /media/${id}`, { id, status: 'uploading' });
      return { status: 201, Location: `${url}/${id}` };
    }
    const id = url.split('/').at(-1);
    const upload = server.uploads.get(id);
    if (!upload) return { status: 404 };
    if (method === 'PATCH') {
      upload.bytes = Buffer.concat([upload.bytes, body.subarray(0, server.cutAfter)]);
      if (server.cutAfter) return void (server.cutAfter = undefined);
      if (upload.bytes.length === upload.length) measure(id);
    }
    return { status: 200, 'Upload-Offset': upload.bytes.length, 'Upload-Length': upload.length };
  }

  const { fetch } = globalThis;
  globalThis.fetch = async (url, request) => {
    if (!request?.headers?.['Tus-Resumable']) return fetch(url, request);
    const reply = tus(request.method, url, request.headers, request.body);
    if (!reply) throw new Error('The connection was lost.');
    return { status: reply.status, headers: new Map(Object.entries(reply)), text: async () => reply.body ?? '' };
  };

  const stored = () => ({ revision: server.revision, segments: server.segments });
  answer(`GET /episodes/${episode.id}`, () => episode);
  answer(`PATCH /episodes/${episode.id}`, ({ body }) => Object.assign(episode, body));
  answer(`POST /podcasts/${episode.podcastId}/episodes`, () => episode);
  answer(`GET /episodes/${episode.id}/segments`, stored);
  answer(`PUT /episodes/${episode.id}/segments`, ({ body }) => {
    server.saves.push(body.revision);
    if (body.revision !== server.revision) return refusal(409, 'stale_revision');
    const problem = problemWith(body.segments, server.sources);
    if (problem) return refusal(400, problem.code);
    server.edit(() => body.segments);
    if (!server.losesNextReply) return stored();
    server.losesNextReply = false;
    throw new Error('The connection was lost.');
  });
  answer('POST /media/joined', ({ body: { id, partIds } }) => {
    server.uploads.set(id, { bytes: Buffer.concat(partIds.map((part) => server.uploads.get(part).bytes)) });
    measure(id);
  });
  return server;
}
