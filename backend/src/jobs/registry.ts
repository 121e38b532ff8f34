import { purgeDeletedEpisodes } from '../services/episodes';
import { forgetExpired } from './forget-expired';
import type { JobName } from './payloads';
import type { Job } from './queue';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  forgetExpired: { run: forgetExpired, cron: '17 * * * *' },
  purgeDeletedEpisodes: { run: purgeDeletedEpisodes, cron: '23 * * * *' },
};
