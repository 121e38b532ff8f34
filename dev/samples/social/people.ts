/** Invented listeners, by the language that they write in: a display name, and their email before `@example.com`. */
export const LISTENERS: Record<string, [name: string, mailbox: string][]> = {
  en: [
    ['Priya Menon', 'priya'],
    ['Daniel Okafor', 'daniel'],
    ['Hannah Weiss', 'hannah'],
    ['Farhan Ali', 'farhan'],
    ['Mei Lin', 'mei'],
    ['Oscar Reyes', 'oscar'],
  ],
  hi: [
    ['प्रिया शर्मा', 'priya.sharma'],
    ['रोहित वर्मा', 'rohit'],
    ['नीलम', 'neelam'],
  ],
  ta: [
    ['மீனா ராஜன்', 'meena'],
    ['கார்த்திக்', 'karthik'],
  ],
  bn: [
    ['সৌম্য ঘোষ', 'soumya'],
    ['মিতালি সেন', 'mitali'],
  ],
  mr: [
    ['सायली देशमुख', 'sayali'],
    ['निखिल जाधव', 'nikhil'],
  ],
  te: [
    ['శ్రీనివాస్', 'srinivas'],
    ['దీప్తి', 'deepthi'],
  ],
  kn: [
    ['ಕಾವ್ಯಾ', 'kavya'],
    ['ಗಿರೀಶ್ ಭಟ್', 'girish'],
  ],
  ml: [
    ['ജോസഫ്', 'joseph'],
    ['രേഷ്മ നായർ', 'reshma'],
  ],
  gu: [
    ['કિંજલ પટેલ', 'kinjal'],
    ['નીરવ', 'nirav'],
  ],
  pa: [
    ['ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'gurpreet'],
    ['ਸਿਮਰਨ', 'simran'],
  ],
  es: [
    ['Álvaro Núñez', 'alvaro'],
    ['Inés Roldán', 'ines'],
  ],
  fr: [
    ['Camille Roux', 'camille'],
    ['Idriss Benali', 'idriss'],
  ],
};
