import { describe, expect, test } from 'vitest';
import { joinedBars } from '../src/audio/drawing';
import { ChannelMeter, measurementOf } from '../src/audio/meter';
import { waveformBars } from '../src/audio/source';
import { lastSentence, pausesIn, snapToPause } from '../src/audio/speech';
import { ROOM, sourceWith } from './support';

const tone = (seconds, dbfs) =>
  Array.from({ length: seconds * 44_100 }, (_, at) => 10 ** (dbfs / 20) * Math.sin((2 * Math.PI * 1000 * at) / 44_100));

function measure(samples, blockLength = Infinity) {
  const meter = new ChannelMeter();
  const all = Float32Array.from(samples);
  for (let at = 0; at < all.length; at += blockLength) meter.read(all.subarray(at, at + blockLength));
  return measurementOf(meter, meter);
}

describe('the meter', () => {
  test('reads a 1 kHz tone at −23 dBFS in both ears as −23 LUFS, in blocks of any length', () => {
    const measurement = measure(tone(3, -23), 1001);
    expect(measurement.lufs).toBeCloseTo(-23, 1);
    expect(measurement.peakDb).toBeCloseTo(-23, 1);
    expect(measurement).toMatchObject({ durationMs: 3000, levels: measure(tone(3, -23)).levels });
  });

  test('leaves quiet stretches out of the loudness, and draws them low', () => {
    const measurement = measure([...tone(5, -43), ...tone(15, -23)]);
    expect(Math.abs(measurement.lufs + 23)).toBeLessThan(0.1);
    expect(waveformBars(measurement, 4).map((bar) => bar.toFixed(1))).toEqual(['0.1', '1.0', '1.0', '1.0']);
  });

  test('draws only what is kept, each stretch as wide as it is long', () => {
    const measurement = measure([...tone(2, -43), ...tone(6, -23)]);
    const kept = [
      { startMs: 0, endMs: 2000 },
      { startMs: 7000, endMs: 8000 },
    ];
    expect(joinedBars(measurement, 3, kept).map((bar) => bar.toFixed(1))).toEqual(['0.1', '0.1', '1.0']);
  });

  test('draws a bar that is half pause at half the height', () => {
    const measurement = measure([...tone(3, -23), ...tone(1, -90)]);
    expect(joinedBars(measurement, 2, [{ startMs: 0, endMs: 4000 }])).toEqual([1, 0.5]);
  });

  test('gives silence no loudness', () => {
    expect(measure(new Array(44_100).fill(0)).lufs).toBeNull();
  });
});

describe('pauses', () => {
  const talk = sourceWith([
    [3, -20],
    [0.2, ROOM],
    [1.8, -20],
    [1, ROOM],
    [4, -40],
    [2, ROOM],
  ]);

  test('are neither the gaps between words nor a quiet guest', () => {
    expect(pausesIn(talk)).toEqual([
      { startMs: 5000, endMs: 6000 },
      { startMs: 10_000, endMs: 12_000 },
    ]);
  });

  test('pull a nearby handle in, and leave a far one alone', () => {
    expect([6100, 5500, 8000].map((atMs) => snapToPause(talk, atMs, 400))).toEqual([5850, 5500, 8000]);
  });

  test('mark where the last sentence began, one further back each time', () => {
    const once = lastSentence(talk, []);
    const twice = lastSentence(talk, [once]);
    expect([once, twice]).toEqual([
      { startMs: 5850, endMs: 12_000 },
      { startMs: 0, endMs: 12_000 },
    ]);
    expect(lastSentence(talk, [once, twice])).toBeNull();
  });
});
