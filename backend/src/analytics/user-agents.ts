import { BROWSER_PLATFORM, UNKNOWN, type Device } from '@mynah/core/api/analytics';
import { LRUCache } from 'lru-cache';
import { detect } from './detector';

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

/** Scripts, a chat's link preview, and an Apple Watch fetching its own copy of what its phone has. */
const NOT_LISTENERS =
  /^(curl|wget|python|go-http-client|java|libwww|scrapy|node$|axios|whatsapp|atc\/)|bot\/|\bbot\b|crawler|spider|^$/i;

async function describe(userAgent: string): Promise<Player> {
  const { client, device, os, bot } = await detect(userAgent);
  const app = client?.type === 'browser' ? BROWSER_PLATFORM : client?.type !== 'library' && client?.name;
  const system = os?.family || UNKNOWN;
  return {
    isBot: NOT_LISTENERS.test(userAgent) || Boolean(bot?.name),
    device: DEVICES[device?.type ?? ''] ?? UNKNOWN,
    os: SYSTEMS[system] ?? system,
    platform: PLATFORMS.find(([pattern]) => pattern.test(userAgent))?.[1] ?? (app || UNKNOWN),
  };
}

const players = new LRUCache<string, Player>({ max: 20_000, fetchMethod: (userAgent) => describe(userAgent) });

export const playerOf = (userAgent: string) => players.forceFetch(userAgent);
