import { perObject } from '@mynah/core/memo';
import { recoverArrival } from './arrivals';
import { followRecords, settle } from './storage';
import { keepInSync } from './sync';
import { tidy } from './tidy';
import { currentWorkspace, type Workspace } from './workspace';

const lookAfter = perObject(async (workspace: Workspace) => {
  keepInSync(workspace);
  await followRecords(workspace, 'draft', (id) => settle(workspace, id));
  await followRecords(workspace, 'arrival', (id) => recoverArrival(workspace, id));
  // Last, since a draft that looks finished with may just have got an interrupted take.
  await tidy(workspace);
});

/** Loads all of the account's drafts, brings back interrupted takes, and sends whatever the server still lacks. */
export const lookAfterDrafts = () => lookAfter(currentWorkspace());
