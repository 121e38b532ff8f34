export const comments = {
  title: 'कमेंट',
  count_one: '{{count, number}} कमेंट',
  count_other: '{{count, number}} कमेंट',
  none: 'अभी कोई कमेंट नहीं',
  noneMessage: 'सबसे पहले अपनी राय बताएँ।',
  older: 'पुराने कमेंट दिखाएँ',
  creator: 'क्रिएटर',
  by: '{{name}} का कमेंट',
  delete: 'कमेंट मिटाएँ',
  deleteTitle: 'यह कमेंट मिटाएँ?',
  deleteMessage: 'यह सबके लिए मिट जाएगा और वापस नहीं आएगा।',
};
