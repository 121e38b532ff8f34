import { continueAnnouncement } from '../services/listening/announcements';
import { indexEverything } from '../services/listening/search-entries';
import { mailListenerInvitation } from '../services/hosting/listeners';
import { mailTakedown } from '../services/social/takedowns';
import { mailTeamInvitation } from '../services/hosting/team';
import { checkDuePurchases, checkPurchase } from './check-purchases';
import { cleanTake } from './clean-take';
import { cleanUpMedia } from './clean-up-media';
import { findListings } from './find-listings';
import { forgetExpired } from './forget-expired';
import { makePreview } from './make-preview';
import { mergeEpisode } from './merge-episode';
import type { JobName } from './payloads';
import { mailPublishingFailure, publishDueEpisodes } from './publish-due-episodes';
import { purgeDeletedEpisodes, purgeDeletedPodcasts } from './purge-deleted';
import type { Job } from './queue';
import { recoverUpload } from './recover-upload';
import { revokeSignIn } from './revoke-sign-in';
import { submitToPodcastIndex } from './submit-to-podcast-index';
import { sendPushes } from './send-pushes';
import { takeInUpload } from './take-in-upload';
import { tallyPlays } from './tally-plays';
import { transcribePiece } from './transcribe-piece';
import { writeNotesPiece } from './write-notes-piece';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  forgetExpired: { run: forgetExpired, cron: '17 * * * *' },
  purgeDeletedEpisodes: { run: purgeDeletedEpisodes, cron: '23 * * * *' },
  takeInUpload: { run: takeInUpload },
  takeInLargeUpload: { run: takeInUpload, heavy: true },
  recoverUpload: { run: recoverUpload },
  makePreview: { run: makePreview, heavy: true },
  cleanUpMedia: { run: cleanUpMedia, cron: '41 3 * * *' },
  cleanTake: { run: cleanTake },
  cleanLongTake: { run: cleanTake, heavy: true },
  mergeEpisode: { run: mergeEpisode },
  mergeLongEpisode: { run: mergeEpisode, heavy: true },
  transcribePiece: { run: transcribePiece },
  writeNotesPiece: { run: writeNotesPiece },
  publishDueEpisodes: { run: publishDueEpisodes, cron: '* * * * *' },
  continueAnnouncement: { run: continueAnnouncement },
  sendPushes: { run: sendPushes, cron: '* * * * *' },
  purgeDeletedPodcasts: { run: purgeDeletedPodcasts, cron: '29 * * * *' },
  checkPurchase: { run: checkPurchase },
  checkDuePurchases: { run: checkDuePurchases, cron: '*/20 * * * *' },
  tallyPlays: { run: tallyPlays, cron: '1 * * * *' },
  mailListenerInvitation: { run: mailListenerInvitation },
  mailTeamInvitation: { run: mailTeamInvitation },
  mailPublishingFailure: { run: mailPublishingFailure },
  mailTakedown: { run: mailTakedown },
  submitToPodcastIndex: { run: submitToPodcastIndex },
  findListings: { run: findListings, cron: '*/5 * * * *' },
  reindexSearch: { run: (ctx, _, { signal }) => indexEverything(ctx, signal) },
  revokeSignIn: { run: revokeSignIn },
};
