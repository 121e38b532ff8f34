export const settings = {
  appearance: 'ডিসপ্লে',
  theme: 'থিম',
  themeHint: '“সিস্টেম” এই ডিভাইসের সেটিং মেনে চলে।',
  themes: { light: 'লাইট', dark: 'ডার্ক', system: 'সিস্টেম' },
  language: 'ভাষা',
  deviceLanguage: 'ডিভাইসের ভাষা',
  account: 'অ্যাকাউন্ট',
  signOut: 'সাইন আউট করুন',
  signOutTitle: 'সাইন আউট করবেন?',
  signOutMessage: 'খসড়াগুলি এই ডিভাইসেই থাকবে, আবার সাইন ইন করলে পাবেন।',
  version: 'Mynah {{version}}',
};
