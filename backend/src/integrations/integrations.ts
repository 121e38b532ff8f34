import { join } from 'node:path';
import { PcmCache } from '../audio/pcm-cache';
import type { Settings } from '../config/settings';
import { createTranscriber, type Transcriber } from './ai/transcriber';
import { createWriter, type Writer } from './ai/writer';
import type { AppStores } from './app-stores/app-store';
import { createAppStores } from './app-stores/create-app-stores';
import { appleSearch } from './directories/apple';
import type { Directory } from './directories/directory';
import { podcastIndex, type PodcastIndex } from './directories/podcast-index';
import { smtpMail, type Mail } from './mail';
import { createPushSenders } from './push/create-senders';
import type { PushSenders } from './push/sender';
import type { IdentityProvider } from './sign-in/openid';
import { createIdentityProviders } from './sign-in/providers';
import { createStorage } from './storage/create-storage';
import type { Storage } from './storage/storage';

/** Everything outside this process that the server talks to, PostgreSQL aside. */
export interface Integrations {
  appStores: AppStores;
  mail: Mail;
  storage: Storage;
  pcm: PcmCache;
  push: PushSenders;
  identityProviders: IdentityProvider[];
  podcastIndex?: PodcastIndex;
  appleSearch?: Directory;
  transcriber?: Transcriber;
  writer?: Writer;
}

export const createIntegrations = (settings: Settings): Integrations => ({
  appStores: createAppStores(settings),
  mail: smtpMail(settings),
  storage: createStorage(settings),
  pcm: new PcmCache(join(settings.dataDir, 'pcm'), settings.pcmCacheGb * 1024 ** 3),
  push: createPushSenders(settings),
  identityProviders: createIdentityProviders(settings),
  podcastIndex: podcastIndex(settings),
  appleSearch: appleSearch(settings),
  transcriber: createTranscriber(settings),
  writer: createWriter(settings),
});
