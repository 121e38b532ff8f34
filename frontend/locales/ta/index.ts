import { categories } from '@mynah/core/category-names/ta';
import { account } from './account';
import { accountDeletion } from './account-deletion';
import { ai } from './ai';
import { analytics } from './analytics';
import { billing } from './billing';
import { catalog } from './catalog';
import { comments } from './comments';
import { common } from './common';
import { create } from './create';
import { distribution } from './distribution';
import { downloads } from './downloads';
import { drafts } from './drafts';
import { editor } from './editor';
import { errors } from './errors';
import { forms } from './forms';
import { library } from './library';
import { listeners } from './listeners';
import { merge } from './merge';
import { messages } from './messages';
import { notifications } from './notifications';
import { plans } from './plans';
import { player } from './player';
import { playlists } from './playlists';
import { podcast } from './podcast';
import { podcastEditor } from './podcast-editor';
import { publish } from './publish';
import { recorder } from './recorder';
import { reorder } from './reorder';
import { safety } from './safety';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { social } from './social';
import { studio } from './studio';
import { sounds } from './sounds';
import { team } from './team';
import { transcript } from './transcript';
import { units } from './units';

export const ta = {
  account,
  accountDeletion,
  ai,
  analytics,
  billing,
  catalog,
  categories,
  comments,
  common,
  create,
  distribution,
  downloads,
  drafts,
  editor,
  errors,
  forms,
  library,
  listeners,
  merge,
  messages,
  notifications,
  plans,
  player,
  playlists,
  podcast,
  podcastEditor,
  publish,
  recorder,
  reorder,
  safety,
  search,
  settings,
  shell,
  social,
  studio,
  sounds,
  team,
  transcript,
  units,
};
