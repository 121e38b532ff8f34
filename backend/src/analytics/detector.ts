/** The device detector, in a thread of its own: it needs a second to start, and 10 ms for each user agent. */
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { DetectResult, ResultBot } from 'node-device-detector';
import pLimit from 'p-limit';

type Detection = Partial<DetectResult & { bot: ResultBot }>;

const LIBRARY = createRequire(import.meta.url).resolve('node-device-detector');

const THREAD = `
  const { parentPort, workerData: library } = require('node:worker_threads');
  const rules = new (require(library))({ deviceIndexes: true, clientIndexes: true, osIndexes: true });
  parentPort.on('message', (text) => parentPort.postMessage({ ...rules.detect(text), bot: rules.parseBot(text) }));`;

const inTurn = pLimit(1);
let thread: Worker | undefined;

async function ask(userAgent: string): Promise<Detection> {
  thread ??= new Worker(THREAD, { eval: true, execArgv: [], workerData: LIBRARY });
  thread.ref();
  thread.postMessage(userAgent);
  try {
    const [detection] = (await once(thread, 'message')) as [Detection];
    thread.unref();
    return detection;
  } catch {
    // A user agent that breaks the detector is unknown, and must not hold up the plays behind it.
    thread = undefined;
    return {};
  }
}

export const detect = (userAgent: string) => inTurn(ask, userAgent);
