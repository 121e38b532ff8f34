export const search = {
  field: 'Search shows and episodes',
  example: 'Shows, episodes, creators',
  kind: 'What to find',
  kinds: { all: 'All', show: 'Shows', episode: 'Episodes' },
  popular: 'Popular shows',
  start: 'Find something to hear',
  startMessage: 'Type a title, a topic or a creator’s name, in any language.',
  nothing: 'Nothing found',
  nothingMessage: 'Nothing matches “{{text}}”. Check the spelling, or try fewer words.',
};
