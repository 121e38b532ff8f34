const twoDigits = (value: number) => String(value).padStart(2, '0');

/** A position in audio: 4:12, 1:04:12, or with tenths 0:30.2. */
export function formatClock(ms: number, { tenths = false } = {}) {
  const allTenths = Math.floor(Math.max(ms, 0) / 100);
  const seconds = Math.floor(allTenths / 10);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}${tenths ? `.${allTenths % 10}` : ''}`;
}
