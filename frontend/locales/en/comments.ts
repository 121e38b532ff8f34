export const comments = {
  title: 'Comments',
  count_one: '{{count, number}} comment',
  count_other: '{{count, number}} comments',
  none: 'No comments yet',
  noneMessage: 'Be the first to say what you thought.',
  older: 'Show older comments',
  creator: 'Creator',
  by: '{{name}}’s comment',
  delete: 'Delete comment',
  deleteTitle: 'Delete this comment?',
  deleteMessage: 'It disappears for everyone, and can’t be brought back.',
};
