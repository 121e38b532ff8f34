export const reorder = {
  handle: 'Move {{name}}',
  place: '{{place}} of {{total}}',
  earlier: 'Move earlier',
  later: 'Move later',
};
