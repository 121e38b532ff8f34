import type { AccountTables } from './accounts';
import type { ArrangementTables } from './arrangements';
import type { CatalogTables } from './catalog';
import type { DistributionTables } from './distribution';
import type { LibraryTables } from './library';
import type { MediaTables } from './media';
import type { MergeTables } from './merges';
import type { OperationTables } from './operations';
import type { PlaylistTables } from './playlists';
import type { PlayTables } from './plays';
import type { PodcastTables } from './podcasts';
import type { PushTables } from './push';
import type { SocialSignInTables } from './social-sign-in';
import type { PurchaseTables } from './purchases';
import type { SocialTables } from './social';
import type { TranscriptTables } from './transcripts';

/** Every table. Names are camelCase here and snake_case in SQL. */
export type Tables = AccountTables &
  ArrangementTables &
  CatalogTables &
  DistributionTables &
  LibraryTables &
  MediaTables &
  MergeTables &
  OperationTables &
  PlaylistTables &
  PlayTables &
  PodcastTables &
  PushTables &
  SocialSignInTables &
  PurchaseTables &
  SocialTables &
  TranscriptTables;
