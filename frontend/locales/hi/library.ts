export const library = {
  title: 'लाइब्रेरी',
  subscriptions: 'सब्सक्रिप्शन',
  guestTitle: 'जो पसंद है, पास रखें',
  guestMessage: 'शो सब्सक्राइब करने, प्लेलिस्ट बनाने और एपिसोड डाउनलोड करने के लिए साइन इन करें।',
  noSubscriptions: 'अभी कोई सब्सक्रिप्शन नहीं',
  noSubscriptionsMessage: 'शो सब्सक्राइब करें। वह यहाँ रहेगा और हर नए एपिसोड की खबर मिलेगी।',
  yourShows: 'आपके शो',
  notifyMe: 'सूचना दें',
  notifyOf: '{{show}} के नए एपिसोड की सूचना दें',
};
