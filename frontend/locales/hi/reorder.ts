export const reorder = {
  handle: '{{name}} खिसकाएँ',
  place: '{{total}} में से {{place}}',
  earlier: 'पहले रखें',
  later: 'बाद में रखें',
};
