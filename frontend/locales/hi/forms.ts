export const forms = {
  optional: 'ज़रूरी नहीं',
  required: 'इसे भरें।',
  choose: 'एक चुनें।',
  tooLong: 'ज़्यादा से ज़्यादा {{most, number}} अक्षर लिखें।',
  email: 'ईमेल पता लिखें, जैसे name@example.com',
  url: 'https:// से शुरू होने वाला पूरा वेब पता लिखें।',
  invalid: 'यह सही नहीं लग रहा।',
  discardTitle: 'जो लिखा है, उसे छोड़ दें?',
  discardMessage: 'यह अभी सेव नहीं हुआ है।',
  discard: 'छोड़ दें',
  keepEditing: 'लिखते रहें',
};
