export const shell = {
  create: 'তৈরি',
  settings: 'সেটিংস',
  notFound: 'পাওয়া যায়নি',
  notFoundTitle: 'এই ঠিকানায় কিছু নেই',
  notFoundMessage: 'লিঙ্কে ভুল থাকতে পারে, বা জিনিসটি আর নেই।',
  toStart: 'শুরুতে যান',
  crashTitle: 'কিছু গোলমাল হয়েছে',
  crashMessage: 'Mynah এই স্ক্রিন দেখাতে পারেনি। যা সেভ করেছেন, সুরক্ষিত আছে।',
};
