export const plans = {
  pro: 'Mynah Pro',
  headline: 'आपके शो को बढ़ने की जगह',
  notNow: 'अभी नहीं',
  seePro: 'Pro देखें',
  reasons: {
    private_podcasts: 'फ़्री प्लान में {{limits.private_podcasts.free}} निजी पॉडकास्ट मिलता है।',
    monthly_episodes: 'फ़्री प्लान में हर पॉडकास्ट के लिए महीने में {{limits.monthly_episodes.free}} एपिसोड मिलते हैं।',
    scheduled_episodes: 'फ़्री प्लान में एक साथ {{limits.scheduled_episodes.free}} एपिसोड शेड्यूल हो सकते हैं।',
    analytics_days: 'फ़्री प्लान में पिछले {{limits.analytics_days.free}} दिन दिखते हैं।',
    ai: 'AI से ट्रांसक्रिप्ट और शो नोट्स Pro में मिलते हैं।',
    advanced_analytics: 'लोग कब, कहाँ और कैसे सुनते हैं, यह Pro में दिखता है।',
    custom_player: 'अपने रंगों वाला प्लेयर Pro में मिलता है।',
    website_link: 'अपनी वेबसाइट का लिंक Pro में मिलता है।',
    plain_cover: 'Mynah के निशान के बिना कवर Pro में मिलता है।',
    team: 'टीम के साथ काम करने की सुविधा Pro में मिलती है।',
  },
  proLimit:
    'एक पॉडकास्ट में महीने में {{limits.monthly_episodes.pro}} एपिसोड हो सकते हैं, और वह महीना भर चुका है। इसे दूसरे महीने के लिए शेड्यूल करें।',
  benefits: {
    episodes: { title: 'ज़्यादा एपिसोड', detail: 'हर पॉडकास्ट के लिए महीने में {{limits.monthly_episodes.pro}}' },
    scheduling: { title: 'जितने चाहें शेड्यूल करें', detail: 'पूरा सीज़न पहले से तैयार रखें' },
    private: { title: 'जितने चाहें निजी पॉडकास्ट', detail: 'परिवार, क्लास या सदस्यों के लिए' },
    ai: { title: 'ट्रांसक्रिप्ट और शो नोट्स', detail: 'AI लिखे, आप सुधारें' },
    analytics: { title: 'विस्तार से आँकड़े', detail: 'समय, जगहें, डिवाइस और पूरा इतिहास' },
    brand: { title: 'आपका अपना ब्रांड', detail: 'वॉटरमार्क नहीं, प्लेयर में आपके रंग, आपकी वेबसाइट' },
    team: { title: 'टीम', detail: 'एडिटर और व्यूअर को बुलाएँ' },
  },
};
