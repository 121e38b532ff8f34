/** The accepted containers, by the name of ffmpeg's demuxer. */
export const CONTAINERS = {
  mp3: { contentType: 'audio/mpeg', extension: 'mp3' },
  mov: { contentType: 'audio/mp4', extension: 'm4a' },
  wav: { contentType: 'audio/wav', extension: 'wav' },
  matroska: { contentType: 'audio/webm', extension: 'webm' },
  ogg: { contentType: 'audio/ogg', extension: 'ogg' },
  aac: { contentType: 'audio/aac', extension: 'aac' },
  caf: { contentType: 'audio/x-caf', extension: 'caf' },
} as const;

export type Container = keyof typeof CONTAINERS;

export const isContainer = (name: string): name is Container => Object.hasOwn(CONTAINERS, name);

export const CODECS = [
  ...['mp3', 'aac', 'alac', 'opus'],
  ...['s16', 's24', 's32', 'f32', 'f64'].flatMap((sample) => [`pcm_${sample}le`, `pcm_${sample}be`]),
  // What dictaphones and call recorders put into WAV.
  ...['pcm_u8', 'pcm_alaw', 'pcm_mulaw', 'adpcm_ima_wav', 'adpcm_ms', 'gsm_ms'],
];

/** Opens a file that someone sent. None of these demuxers follows a reference to another file or to an address. */
export const guardedInput = (path: string) => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', Object.keys(CONTAINERS).join()],
  ...['-i', `file:${path}`],
];
