export const comments = {
  title: 'মন্তব্য',
  count_one: '{{count, number}}টি মন্তব্য',
  count_other: '{{count, number}}টি মন্তব্য',
  none: 'এখনও কোনও মন্তব্য নেই',
  noneMessage: 'কেমন লাগল, সবার আগে আপনিই বলুন।',
  older: 'পুরনো মন্তব্য দেখুন',
  creator: 'ক্রিয়েটর',
  by: '{{name}}-এর মন্তব্য',
  delete: 'মন্তব্য মুছুন',
  deleteTitle: 'মন্তব্যটি মুছবেন?',
  deleteMessage: 'এটি সবার কাছ থেকে মুছে যাবে, আর ফেরানো যাবে না।',
};
