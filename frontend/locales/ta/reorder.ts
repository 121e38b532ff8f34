export const reorder = {
  handle: 'நகர்த்து: {{name}}',
  place: '{{total}}-இல் {{place}}',
  earlier: 'முன்னே நகர்த்து',
  later: 'பின்னே நகர்த்து',
};
