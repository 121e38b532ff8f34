export const reorder = {
  handle: 'জায়গা বদলান: {{name}}',
  place: '{{total}}-এর মধ্যে {{place}}',
  earlier: 'আগে নিন',
  later: 'পরে নিন',
};
