export const drafts = {
  removedElsewhere_one: 'A take was removed from “{{title}}” on another device.',
  removedElsewhere_other: '{{count}} takes were removed from “{{title}}” on another device.',
  bringBack: 'Bring back',
  recovered: '“{{name}}” was interrupted. It is safe in “{{title}}”.',
  open: 'Open',
  notImported: 'Couldn’t import “{{name}}”. {{reason}}',
  onlyHere: 'Only on this device',
  deletedElsewhere: 'Deleted elsewhere, but has new work here',
  deleteMessage: 'Its newest takes are only on this device, and go with it.',
};
