export const library = {
  title: 'লাইব্রেরি',
  subscriptions: 'সাবস্ক্রিপশন',
  guestTitle: 'যা ভালো লাগে, কাছে রাখুন',
  guestMessage: 'শো সাবস্ক্রাইব করতে, প্লেলিস্ট বানাতে ও পর্ব ডাউনলোড করতে সাইন ইন করুন।',
  noSubscriptions: 'এখনও কোনও সাবস্ক্রিপশন নেই',
  noSubscriptionsMessage: 'শো সাবস্ক্রাইব করলে সেটি এখানে থাকবে, আর প্রতিটি নতুন পর্বের খবর পাবেন।',
  yourShows: 'আপনার শো',
  notifyMe: 'আমাকে জানান',
  notifyOf: '{{show}} শোয়ের নতুন পর্ব এলে জানান',
};
