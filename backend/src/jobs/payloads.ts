import type { ReportSubject } from '@mynah/core/api/moderation';
import type { PurchaseKey } from '../db/tables/purchases';

/** Every job's name and payload. A payload holds ids, and the job reads the rest when it runs. */
export interface JobPayloads {
  forgetExpired: object;
  purgeDeletedEpisodes: object;
  takeInUpload: { id: string };
  takeInLargeUpload: { id: string };
  recoverUpload: { id: string };
  makePreview: { id: string };
  cleanUpMedia: object;
  cleanTake: { id: string };
  cleanLongTake: { id: string };
  mergeEpisode: { id: string };
  mergeLongEpisode: { id: string };
  transcribePiece: { episodeId: string };
  writeNotesPiece: { id: string };
  publishDueEpisodes: object;
  continueAnnouncement: { id: string };
  sendPushes: object;
  purgeDeletedPodcasts: object;
  checkPurchase: PurchaseKey;
  checkDuePurchases: object;
  tallyPlays: object;
  mailListenerInvitation: { id: string };
  mailTeamInvitation: { id: string };
  mailPublishingFailure: { id: string };
  mailTakedown: ReportSubject;
  submitToPodcastIndex: { id: string };
  findListings: object;
  /** Queued by a migration, when the rules for words have changed. */
  reindexSearch: object;
  /** Its row went with the account. */
  revokeSignIn: { issuer: string; refreshToken: string };
}

export type JobName = keyof JobPayloads;
