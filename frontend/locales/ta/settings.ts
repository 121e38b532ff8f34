export const settings = {
  appearance: 'தோற்றம்',
  theme: 'தீம்',
  themeHint: '“சிஸ்டம்” இந்தச் சாதனத்தின் அமைப்பைப் பின்பற்றும்.',
  themes: { light: 'லைட்', dark: 'டார்க்', system: 'சிஸ்டம்' },
  language: 'மொழி',
  deviceLanguage: 'சாதனத்தின் மொழி',
  account: 'கணக்கு',
  signOut: 'வெளியேறு',
  signOutTitle: 'வெளியேறவா?',
  signOutMessage: 'வரைவுகள் இந்தச் சாதனத்திலேயே இருக்கும். மீண்டும் உள்நுழைந்ததும் கிடைக்கும்.',
  version: 'Mynah {{version}}',
};
