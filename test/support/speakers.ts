/** Listens to what a page really sends to the speakers. */
import { writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { decodeAudio } from '../../backend/test/support/listening';

/** Call before the page loads. */
export const tapSpeakers = (page: Page) =>
  page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target, ...rest) {
      if (target instanceof AudioDestinationNode) {
        const { context } = this;
        window.speakers = { meter: context.createAnalyser(), line: context.createMediaStreamDestination() };
        for (const tap of Object.values(window.speakers)) connect.call(this, tap);
      }
      return connect.call(this, target, ...rest);
    };
  });

const peakNow = (page: Page) =>
  page.evaluate(() => {
    const samples = new Float32Array(2048);
    window.speakers?.meter.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  });

export const expectSound = (page: Page) => expect.poll(() => peakNow(page), { intervals: [50] }).toBeGreaterThan(0.005);

export const expectSilence = (page: Page) => expect.poll(() => peakNow(page)).toBe(0);

/** The left channel of all that sounds during an action. */
export async function heardDuring(page: Page, action: () => Promise<void>): Promise<Float32Array> {
  await page.waitForFunction(() => window.speakers);
  const recorder = await page.evaluateHandle(() => {
    const made = new MediaRecorder(window.speakers.line.stream, { mimeType: 'audio/webm;codecs=pcm' });
    made.start();
    return made;
  });
  await action();
  const dataUrl = await recorder.evaluate(
    (made) =>
      new Promise<string>((resolve) => {
        const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result) });
        made.ondataavailable = ({ data }) => reader.readAsDataURL(data);
        made.stop();
      }),
  );
  const file = test.info().outputPath('speakers.webm');
  await writeFile(file, dataUrl.split(',').at(-1)!, 'base64');
  return (await decodeAudio(file))[0];
}
