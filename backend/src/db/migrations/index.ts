import { accounts } from './001-accounts';
import { podcasts } from './002-podcasts';
import { operations } from './003-operations';
import { media } from './010-media';
import { arrangements } from './011-arrangements';
import { library } from './012-library';
import { merges } from './020-merges';
import { hosting } from './030-hosting';
import { catalog } from './040-catalog';
import { search } from './041-search';
import { playlists } from './050-playlists';
import { distribution } from './060-distribution';
import { social } from './070-social';
import { plays } from './080-plays';
import { teams } from './081-teams';
import { purchases } from './100-purchases';
import { push } from './090-push';
import { socialSignIn } from './091-social-sign-in';
import { transcripts } from './110-transcripts';
import { catalogVersion } from './120-catalog-version';
import { compoundWords } from './121-compound-words';

/** SQL by name, run once each in the order of the names. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-podcasts': podcasts,
  '003-operations': operations,
  '010-media': media,
  '011-arrangements': arrangements,
  '012-library': library,
  '020-merges': merges,
  '030-hosting': hosting,
  '040-catalog': catalog,
  '041-search': search,
  '050-playlists': playlists,
  '060-distribution': distribution,
  '070-social': social,
  '080-plays': plays,
  '081-teams': teams,
  '100-purchases': purchases,
  '090-push': push,
  '091-social-sign-in': socialSignIn,
  '110-transcripts': transcripts,
  '120-catalog-version': catalogVersion,
  '121-compound-words': compoundWords,
};
