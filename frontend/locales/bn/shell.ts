export const shell = {
  create: 'তৈরি',
  settings: 'সেটিংস',
  notFound: 'পাওয়া যায়নি',
  notFoundTitle: 'এই ঠিকানায় কিছু নেই',
  notFoundMessage: 'লিঙ্কে ভুল থাকতে পারে, বা জিনিসটি আর নেই।',
  toStart: 'শুরুতে যান',
  insecureTitle: 'এই ঠিকানা সুরক্ষিত নয়',
  insecureMessage: 'ব্রাউজার Mynah-কে শুধু https:// ঠিকানায় বা localhost-এ রেকর্ড ও সেভ করতে দেয়।',
  crashTitle: 'কিছু গোলমাল হয়েছে',
  crashMessage: 'Mynah এই স্ক্রিন দেখাতে পারেনি। যা সেভ করেছেন, সুরক্ষিত আছে।',
};
