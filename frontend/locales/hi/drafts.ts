export const drafts = {
  removedElsewhere_one: 'दूसरे डिवाइस पर “{{title}}” से एक टेक हटाया गया।',
  removedElsewhere_other: 'दूसरे डिवाइस पर “{{title}}” से {{count}} टेक हटाए गए।',
  bringBack: 'वापस लाएँ',
  recovered: '“{{name}}” बीच में रुक गया था। यह “{{title}}” में सुरक्षित है।',
  open: 'खोलें',
  notImported: '“{{name}}” इंपोर्ट नहीं हो पाया। {{reason}}',
  onlyHere: 'सिर्फ़ इस डिवाइस पर',
  deletedElsewhere: 'कहीं और मिटाया गया, पर यहाँ नया काम है',
  deleteMessage: 'इसके नए टेक सिर्फ़ इस डिवाइस पर हैं और साथ में मिट जाएँगे।',
};
