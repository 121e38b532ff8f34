export const forms = {
  optional: 'ঐচ্ছিক',
  required: 'এটি পূরণ করুন।',
  choose: 'একটি বাছুন।',
  tooLong: 'সর্বোচ্চ {{most, number}}টি অক্ষর লিখুন।',
  email: 'ইমেল ঠিকানা লিখুন, যেমন name@example.com',
  url: 'https:// দিয়ে শুরু পুরো ওয়েব ঠিকানা লিখুন।',
  invalid: 'এটি ঠিক মনে হচ্ছে না।',
  discardTitle: 'যা লিখেছেন, বাদ দেবেন?',
  discardMessage: 'এটি এখনও সেভ হয়নি।',
  discard: 'বাদ দিন',
  keepEditing: 'লিখতে থাকুন',
};
