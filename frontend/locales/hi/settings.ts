export const settings = {
  appearance: 'डिस्प्ले',
  theme: 'थीम',
  themeHint: '“सिस्टम” इस डिवाइस की सेटिंग से चलता है।',
  themes: { light: 'लाइट', dark: 'डार्क', system: 'सिस्टम' },
  language: 'भाषा',
  deviceLanguage: 'डिवाइस की भाषा',
  account: 'खाता',
  signOut: 'साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage: 'आपके ड्राफ़्ट इसी डिवाइस पर रहेंगे और फिर साइन इन करने पर मिल जाएँगे।',
  version: 'Mynah {{version}}',
};
