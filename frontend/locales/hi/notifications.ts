export const notifications = {
  title: 'सूचनाएँ',
  newEpisodes: 'नए एपिसोड',
  hint: 'उन शो से जिनमें “सूचना दें” चालू है।',
  onPhones: 'सूचनाएँ iPhone और Android के Mynah ऐप में आती हैं, ब्राउज़र में नहीं।',
  noSender: 'यह Mynah सर्वर इस डिवाइस पर सूचनाएँ भेजने के लिए सेट नहीं है।',
  denied: 'सूचनाएँ बंद हैं। डिवाइस की सेटिंग में Mynah को इनकी अनुमति दें।',
  failed: 'हो सकता है यह सेटिंग Mynah तक न पहुँची हो।',
};
