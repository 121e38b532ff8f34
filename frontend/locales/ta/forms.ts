export const forms = {
  optional: 'விரும்பினால்',
  required: 'இதை நிரப்புங்கள்.',
  choose: 'ஒன்றைத் தேர்வுசெய்யுங்கள்.',
  tooLong: 'அதிகபட்சம் {{most, number}} எழுத்துகள்.',
  email: 'name@example.com போன்ற ஈமெயில் முகவரியை எழுதுங்கள்.',
  url: 'https:// எனத் தொடங்கும் முழு இணைய முகவரியை எழுதுங்கள்.',
  invalid: 'இது சரியாகத் தெரியவில்லை.',
  discardTitle: 'எழுதியதைக் கைவிடவா?',
  discardMessage: 'இது இன்னும் சேமிக்கப்படவில்லை.',
  discard: 'கைவிடு',
  keepEditing: 'தொடர்ந்து எழுது',
};
