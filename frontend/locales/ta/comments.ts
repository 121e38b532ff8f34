export const comments = {
  title: 'கருத்துகள்',
  count_one: '{{count, number}} கருத்து',
  count_other: '{{count, number}} கருத்துகள்',
  none: 'இன்னும் கருத்து இல்லை',
  noneMessage: 'முதல் கருத்தை நீங்களே சொல்லுங்கள்.',
  older: 'பழைய கருத்துகள்',
  creator: 'படைப்பாளர்',
  by: '{{name}} எழுதிய கருத்து',
  delete: 'கருத்தை அழி',
  deleteTitle: 'இந்தக் கருத்தை அழிக்கவா?',
  deleteMessage: 'இது யாருக்கும் தெரியாது, மீட்கவும் முடியாது.',
};
