/** A listener's words, or the host's. All of them are model-written. */
export type Line = string | { host: string };

/** By the show's title: the comments on each of its episodes from the newest on, in the order they were written. */
export const COMMENTS: Record<string, Line[][]> = {
  'Night Tales': [
    [
      'Meant to fall asleep to this. Stayed up to hear how it ends.',
      'The pause just before the last line is perfect. Was that written in, or did it happen at the microphone?',
      { host: 'It happened! I lost my place on the page, and kept the take.' },
      'Third listen. My daughter now asks for “the night lady” at bedtime.',
    ],
    ['I put this on during a power cut, which I recommend.', { host: 'That is exactly how it was meant to be heard.' }],
    ['Gentle and a little eerie. More like this one, please.'],
  ],
  'Chai Break': [
    [
      'Four thousand plates, and he goes home to curd rice. Respect.',
      { host: 'He says he can’t face the smell of ghee until Tuesday.' },
    ],
    ['I think I was one of those schoolchildren.'],
  ],
  'Small Wonders': [
    [
      'Played this for my class, and lost the rest of the lesson to questions.',
      { host: 'That is the best review I have had.' },
    ],
    ['I have been peeling tape off things all morning to test this.'],
  ],
  'First Hundred Customers': [
    ['No funding talk, just what they did on Monday. So useful.'],
    ['Raised my rates after this. Nobody blinked.'],
  ],
  'The Cold Ledger': [
    ['Six years, and not one judge asked for a tour?', 'Who knew that bookkeeping could be this tense.'],
  ],
  'Works on My Machine': [
    ['Paused halfway to check our own date defaults. Found two.', { host: 'Only two? Keep looking.' }],
    ['It is always the vacuum cleaner.'],
  ],
  'Slow Miles': [
    ['First time I have finished half an hour without hating it.', 'Thank you for saying that walking counts.'],
  ],
  'Pip and the Paper Boat': [['Our four-year-old now stands on one leg whenever she is cross.']],
  'Any Other Business': [['Laughed so hard on the train that someone changed seats.', 'The goat has my vote.']],
  'Salt Roads': [
    ['I will never look at a pepper mill the same way.'],
    ['How did any of it survive the equator?', { host: 'A good part melted. Sawdust saved the rest.' }],
  ],
  'La Sobremesa': [
    ['Con cebolla, y no hay más que hablar.', 'En mi casa hacemos dos tortillas para tener la fiesta en paz.'],
  ],
  'Mots Voyageurs': [['Écouté en pyjama, évidemment.', 'À quand un épisode sur le mot « sucre » ?']],
  'दिल की बातें': [
    [
      'पुणे आए तीन महीने हुए हैं। लगा जैसे यह चिट्ठी मैंने ही लिखी हो।',
      'मेरा पहला दोस्त नीचे वाला चायवाला बना था। आज भी फ़ोन करता है।',
      { host: 'कितनी प्यारी बात है! अगली कड़ी में ज़रूर सुनाऊँगी।' },
    ],
    ['सुनते ही पापा को फ़ोन लगा दिया।'],
  ],
  'गली क्रिकेट': [['हमारे यहाँ छत पर मारो तो आउट, और गेंद भी ख़ुद लाओ।', 'पहली गेंद हमेशा ट्रायल होती थी!']],
  'पैसे की पाठशाला': [['काश यह पाँच साल पहले सुना होता।', 'इतनी आसान भाषा में समझाने के लिए शुक्रिया।']],
  'திண்ணைக் கதைகள்': [
    [
      'பாட்டி வீட்டுத் திண்ணை நினைவுக்கு வந்தது.',
      'உங்கள் குரலில் கதை கேட்பதே தனி சுகம்.',
      { host: 'மிக்க நன்றி! அடுத்த கதை விரைவில்.' },
    ],
  ],
  'திரைக்குப் பின்னால்': [['இனி படம் பார்க்கும்போது காலடிச் சத்தத்தைத்தான் கவனிப்பேன்.']],
  'রবিবারের আড্ডা': [
    [
      'চায়ের কাপ হাতে শুনলাম। রবিবারটা জমে গেল।',
      'প্রবাসে বসে কলকাতার জন্য মন কেমন করছে।',
      { host: 'পরের আড্ডাতেও সঙ্গে থাকবেন!' },
    ],
  ],
  'सह्याद्रीच्या वाटा': [['पहिल्या ट्रेकआधी हे ऐकलं ते बरं झालं.', 'राजगडावर एक भाग नक्की करा.']],
  'ఎందుకు? ఎలా?': [['మా పాప అడిగిన ప్రశ్నకు ఇప్పుడు జవాబు దొరికింది.', 'చాలా సులభంగా వివరించారు.']],
  'ರಾಗದ ದಾರಿ': [['ಈಗ ಎಲ್ಲ ಹಾಡುಗಳಲ್ಲೂ ಮೋಹನವೇ ಕೇಳಿಸುತ್ತಿದೆ!', 'ತುಂಬಾ ಸರಳವಾಗಿ ಹೇಳಿದ್ದೀರಿ.']],
  നാട്ടുവിശേഷം: [['ഞങ്ങളുടെ നാട്ടിലും ഇങ്ങനെയൊരു വായനശാല വേണം.', 'കേട്ടപ്പോൾ മനസ്സ് നിറഞ്ഞു.']],
  'સવારની શાંતિ': [['હવે રોજ સવારની શરૂઆત આનાથી જ થાય છે.', 'મન ખરેખર હળવું થઈ ગયું.']],
  'ਪਿੰਡ ਦੀ ਸੱਥ': [['ਅਗਲੀ ਗ੍ਰਾਮ ਸਭਾ ਵਿੱਚ ਮੈਂ ਵੀ ਸਵਾਲ ਪੁੱਛਾਂਗਾ।', 'ਬਹੁਤ ਕੰਮ ਦੀ ਜਾਣਕਾਰੀ ਹੈ।']],
};
