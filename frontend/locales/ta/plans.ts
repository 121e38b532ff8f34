export const plans = {
  pro: 'Mynah Pro',
  headline: 'உங்கள் ஷோ வளர இடம்',
  notNow: 'பிறகு',
  seePro: 'Pro பற்றி அறிக',
  reasons: {
    private_podcasts: 'இலவசத் திட்டத்தில் {{limits.private_podcasts.free}} தனிப்பட்ட பாட்காஸ்ட் உண்டு.',
    monthly_episodes: 'இலவசத் திட்டத்தில் ஒரு பாட்காஸ்டுக்கு மாதம் {{limits.monthly_episodes.free}} எபிசோடுகள் உண்டு.',
    scheduled_episodes: 'இலவசத் திட்டத்தில் ஒரே நேரத்தில் {{limits.scheduled_episodes.free}} எபிசோடுகளைத் திட்டமிடலாம்.',
    analytics_days: 'இலவசத் திட்டத்தில் கடந்த {{limits.analytics_days.free}} நாட்கள் தெரியும்.',
    ai: 'AI எழுத்துவடிவமும் ஷோ குறிப்புகளும் Pro-வில் கிடைக்கும்.',
    advanced_analytics: 'எப்போது, எங்கே, எப்படிக் கேட்கிறார்கள் என்பது Pro-வில் தெரியும்.',
    custom_player: 'உங்கள் நிறங்களில் பிளேயர் Pro-வில் கிடைக்கும்.',
    website_link: 'உங்கள் இணையதள லிங்க் Pro-வில் கிடைக்கும்.',
    plain_cover: 'Mynah முத்திரை இல்லாத கவர் Pro-வில் கிடைக்கும்.',
    team: 'குழுவாகப் பணியாற்றும் வசதி Pro-வில் கிடைக்கும்.',
  },
  proLimit:
    'ஒரு பாட்காஸ்டுக்கு மாதம் {{limits.monthly_episodes.pro}} எபிசோடுகள்தான். அந்த மாதம் நிரம்பிவிட்டது. இதை வேறு மாதத்துக்குத் திட்டமிடுங்கள்.',
  benefits: {
    episodes: { title: 'கூடுதல் எபிசோடுகள்', detail: 'ஒரு பாட்காஸ்டுக்கு மாதம் {{limits.monthly_episodes.pro}}' },
    scheduling: { title: 'வரம்பின்றித் திட்டமிடலாம்', detail: 'முழு சீசனையும் வரிசைப்படுத்துங்கள்' },
    private: { title: 'வரம்பற்ற தனிப்பட்ட பாட்காஸ்ட்கள்', detail: 'குடும்பம், வகுப்பு, உறுப்பினர்களுக்கு' },
    ai: { title: 'எழுத்துவடிவம், ஷோ குறிப்புகள்', detail: 'AI எழுதும், நீங்கள் திருத்தலாம்' },
    analytics: { title: 'விரிவான புள்ளிவிவரம்', detail: 'நேரம், இடம், சாதனம், முழு வரலாறு' },
    brand: { title: 'உங்கள் பிராண்ட்', detail: 'வாட்டர்மார்க் இல்லை, உங்கள் நிறங்கள், உங்கள் இணையதளம்' },
    team: { title: 'குழு', detail: 'எடிட்டர், பார்வையாளர்களை அழையுங்கள்' },
  },
};
