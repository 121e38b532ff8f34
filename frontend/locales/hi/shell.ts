export const shell = {
  create: 'बनाएँ',
  settings: 'सेटिंग',
  notFound: 'नहीं मिला',
  notFoundTitle: 'इस पते पर कुछ नहीं है',
  notFoundMessage: 'शायद लिंक गलत लिखा है, या वह चीज़ अब नहीं है।',
  toStart: 'शुरुआत पर जाएँ',
  insecureTitle: 'यह पता सुरक्षित नहीं है',
  insecureMessage: 'ब्राउज़र Mynah को सिर्फ़ https:// पते या localhost पर रिकॉर्ड और सेव करने देते हैं।',
  crashTitle: 'कुछ गड़बड़ हो गई',
  crashMessage: 'Mynah यह स्क्रीन नहीं दिखा पाया। आपका सेव किया काम सुरक्षित है।',
};
