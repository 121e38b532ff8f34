import { setImmediate } from 'node:timers/promises';
import { BROWSER_PLATFORM, UNKNOWN, type Device } from '@mynah/core/api/analytics';
import { LRUCache } from 'lru-cache';
import type DeviceDetector from 'node-device-detector';

export interface Player {
  isBot: boolean;
  device: Device;
  os: string;
  platform: string;
}

const DEVICES: Record<string, Device> = {
  smartphone: 'phone',
  phablet: 'phone',
  'feature phone': 'phone',
  'portable media player': 'phone',
  tablet: 'tablet',
  desktop: 'computer',
  'smart speaker': 'speaker',
  'smart display': 'speaker',
  tv: 'tv',
  console: 'tv',
  wearable: 'watch',
  'car browser': 'car',
};

const SYSTEMS: Record<string, string> = { Mac: 'macOS', 'GNU/Linux': 'Linux', 'Chrome OS': 'ChromeOS' };

/** Players that the detector misses or misnames. AppleCoreMedia streams for any app on Apple's systems. */
const PLATFORMS: [RegExp, string][] = [
  [/^AppleCoreMedia\//, 'Apple apps'],
  [/^(Podcasts|Balados|itunesstored)\//, 'Apple Podcasts'],
  [/^(Alexa|Echo\/)/, 'Alexa'],
  [/^Amazon ?Music/, 'Amazon Music'],
  [/saavn/i, 'JioSaavn'],
  [/gaana/i, 'Gaana'],
];

/** Scripts, and an Apple Watch fetching its own copy of what its phone has. */
const NOT_LISTENERS = /^(curl|wget|python|go-http-client|java|libwww|scrapy|atc\/)|bot\/|\bbot\b|crawler|spider|^$/i;

let detector: Promise<DeviceDetector> | undefined;

// Its rules take a second to load, which a process that serves no audio never needs to spend.
const loadDetector = async () =>
  new (await import('node-device-detector')).default({ deviceIndexes: true, clientIndexes: true, osIndexes: true });

async function detect(userAgent: string): Promise<Player> {
  const rules = await (detector ??= loadDetector());
  // Each takes milliseconds, so requests get their turn between two.
  await setImmediate();
  const { client, device, os } = rules.detect(userAgent);
  const app = client.type === 'browser' ? BROWSER_PLATFORM : client.type !== 'library' && client.name;
  return {
    isBot: NOT_LISTENERS.test(userAgent) || Boolean(rules.parseBot(userAgent).name),
    device: DEVICES[device.type] ?? UNKNOWN,
    os: SYSTEMS[os.family] ?? (os.family || UNKNOWN),
    platform: PLATFORMS.find(([pattern]) => pattern.test(userAgent))?.[1] ?? (app || UNKNOWN),
  };
}

const players = new LRUCache<string, Player>({ max: 20_000, fetchMethod: (userAgent) => detect(userAgent) });

export const playerOf = (userAgent: string) => players.forceFetch(userAgent);
