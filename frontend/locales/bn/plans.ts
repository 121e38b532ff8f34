export const plans = {
  pro: 'Mynah Pro',
  headline: 'আপনার শো বেড়ে ওঠার জায়গা',
  notNow: 'এখন নয়',
  seePro: 'Pro দেখুন',
  reasons: {
    private_podcasts: 'ফ্রি প্ল্যানে {{limits.private_podcasts.free}}টি ব্যক্তিগত পডকাস্ট রাখা যায়।',
    monthly_episodes: 'ফ্রি প্ল্যানে প্রতি পডকাস্টে মাসে {{limits.monthly_episodes.free}}টি পর্ব প্রকাশ করা যায়।',
    scheduled_episodes: 'ফ্রি প্ল্যানে একসঙ্গে {{limits.scheduled_episodes.free}}টি পর্ব শিডিউল করা যায়।',
    analytics_days: 'ফ্রি প্ল্যানে শেষ {{limits.analytics_days.free}} দিন দেখা যায়।',
    ai: 'AI দিয়ে ট্রান্সক্রিপ্ট ও শো নোট Pro-তে পাবেন।',
    advanced_analytics: 'লোকে কখন, কোথায়, কীভাবে শোনেন, তা Pro-তে দেখা যায়।',
    custom_player: 'নিজের রঙের প্লেয়ার Pro-তে পাবেন।',
    website_link: 'নিজের ওয়েবসাইটের লিঙ্ক Pro-তে পাবেন।',
    plain_cover: 'Mynah-র চিহ্ন ছাড়া কভার Pro-তে পাবেন।',
    team: 'টিম নিয়ে কাজের সুবিধা Pro-তে পাবেন।',
  },
  proLimit:
    'একটি পডকাস্টে মাসে {{limits.monthly_episodes.pro}}টি পর্ব হতে পারে, আর ওই মাস ভরে গেছে। এটি অন্য মাসে শিডিউল করুন।',
  benefits: {
    episodes: { title: 'আরও পর্ব', detail: 'প্রতি পডকাস্টে মাসে {{limits.monthly_episodes.pro}}টি' },
    scheduling: { title: 'যত খুশি শিডিউল', detail: 'গোটা সিজন আগেই সাজিয়ে রাখুন' },
    private: { title: 'যত খুশি ব্যক্তিগত পডকাস্ট', detail: 'পরিবার, ক্লাস বা সদস্যদের জন্য' },
    ai: { title: 'ট্রান্সক্রিপ্ট ও শো নোট', detail: 'AI লিখবে, আপনি শুধরে নেবেন' },
    analytics: { title: 'বিস্তারিত পরিসংখ্যান', detail: 'সময়, জায়গা, ডিভাইস ও পুরো ইতিহাস' },
    brand: { title: 'আপনার নিজের ব্র্যান্ড', detail: 'ওয়াটারমার্ক নেই, প্লেয়ারে আপনার রং, আপনার ওয়েবসাইট' },
    team: { title: 'টিম', detail: 'এডিটর ও ভিউয়ারদের ডাকুন' },
  },
};
