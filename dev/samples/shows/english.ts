import type { Script } from './script';

export const ENGLISH: Script[] = [
  {
    title: 'Night Tales',
    category: 'Fiction',
    language: 'en',
    host: ['Asha Rao', 'asha'],
    weeklyListens: 240,
    description:
      'Short, strange stories for the last ten minutes of the day. Nothing jumps out at you, but you may want to leave the hall light on.',
    episodes: [
      [
        'The last lighthouse',
        'The lamp was switched off in 1988. So who has been signing the keeper’s log every night since?',
        ['The crossing', 'The keeper’s log', 'First light'],
      ],
      [
        'Platform nine is closed',
        'A night porter keeps finding the same suitcase, packed for a different journey each time.',
      ],
      [
        'The woman who collected echoes',
        'She keeps them in pickle jars, labelled by valley. One of them has begun to answer back.',
      ],
      [
        'A map with one street too many',
        'A delivery rider takes a short cut, and arrives eleven minutes before he left.',
      ],
      ['Room for one more umbrella', 'Every monsoon a stranger leaves one at the door. This year there is a note.'],
      ['The clockmaker’s holiday', 'He closes the shop for a week, and the whole town begins to run late.'],
    ],
  },
  {
    title: 'Chai Break',
    category: 'Society & Culture',
    language: 'en',
    host: ['Asha Rao', 'asha'],
    weeklyListens: 70,
    description: 'One guest, one cup, one question. The conversation ends when the tea does.',
    episodes: [
      ['What does a wedding cook eat?', 'Salim has fed four thousand people in an evening, and goes home to toast.'],
      ['Thirty years on the same bus route', 'A conductor on the passengers he watched grow up.'],
      ['The letter writer outside the post office', 'Everyone has a phone now. He is busier than ever.'],
    ],
  },
  {
    title: 'Small Wonders',
    category: 'Science',
    language: 'en',
    host: ['Dr Nila Fernandes', 'nila'],
    weeklyListens: 190,
    description: 'The science of things that fit on a windowsill, explained without a single equation.',
    episodes: [
      [
        'Why rain has a smell',
        'Soil bacteria, bursting bubbles, and a nose that is far better at this than it has any need to be.',
        ['The first drops', 'Meet geosmin', 'Try it at home'],
      ],
      ['How a gecko lets go', 'Sticking to the ceiling is the easy half of the problem.'],
      ['The ring your coffee leaves', 'Why a spill dries darkest at its edge, and why printer makers care.'],
      ['Ants never get stuck in traffic', 'What a sugar trail could teach a ring road.'],
    ],
  },
  {
    title: 'First Hundred Customers',
    category: 'Business',
    language: 'en',
    host: ['Tobi Adeyemi', 'tobi'],
    weeklyListens: 120,
    description:
      'Owners of small businesses on the part that nobody puts in the brochure: how the first people came through the door.',
    episodes: [
      [
        'A bakery that began in a lift',
        'Mira sold out between the ground floor and the ninth, every morning for a year.',
      ],
      ['Charge more, apologise less', 'A bicycle mechanic doubled his prices and lost exactly three customers.'],
      ['The spreadsheet that became a company', 'It was only meant to track her father’s medicines.'],
      ['Closing well', 'What to do when the honest answer is to stop.'],
    ],
  },
  {
    title: 'The Cold Ledger',
    category: 'True Crime',
    language: 'en',
    host: ['Ruth Calloway', 'ruth'],
    weeklyListens: 150,
    explicit: true,
    description: 'Frauds, forgeries and vanishing fortunes, followed one receipt at a time by a retired auditor.',
    episodes: [
      ['The vineyard with no vines', 'It won medals for six years before anyone drove out to look.'],
      ['Two sets of books', 'The clerk noticed that the sevens were crossed in one ledger and not in the other.'],
      ['A ship that sank three times', 'Three insurers, three oceans, and one very unlucky captain.'],
    ],
  },
  {
    title: 'Works on My Machine',
    category: 'Technology',
    language: 'en',
    host: ['Jonas Lindqvist', 'jonas'],
    weeklyListens: 95,
    description: 'Engineers tell the story of the worst bug they ever shipped, and what they do differently now.',
    episodes: [
      ['The invoice dated 1970', 'A missing value, a helpful default, and fifty years of late fees.'],
      ['It only fails on Tuesdays', 'Four months of searching ended at the cleaner’s vacuum.'],
      ['We had backups, in theory', 'Why a backup is a rumour until you have restored it.'],
      ['A customer named Null', 'He has never once received a parcel.'],
    ],
  },
  {
    title: 'Slow Miles',
    category: 'Health & Fitness',
    language: 'en',
    host: ['Grace Wanjiru', 'grace'],
    weeklyListens: 55,
    description: 'Running for people who come last and enjoy it. Put your shoes on, and we will go together.',
    episodes: [
      ['Walk breaks are not cheating', 'An easy session with a minute off for every two on.'],
      ['Running in the heat', 'Start earlier, go slower, and know when to call it a day.'],
      ['The week you don’t feel like it', 'Ten minutes counts. So does getting as far as the gate.'],
    ],
  },
  {
    title: 'Pip and the Paper Boat',
    category: 'Kids & Family',
    language: 'en',
    host: ['Maeve Doyle', 'maeve'],
    weeklyListens: 60,
    description: 'A very small mouse sails a very long river. Gentle adventures for ages three to seven.',
    episodes: [
      ['Pip meets a grumpy heron', 'He is not really cross. He has just been standing on one leg since Monday.'],
      ['The island made of socks', 'So this is where they all go.'],
      ['Pip sets sail', 'A shopping list, six careful folds, and off we go.'],
    ],
  },
  {
    title: 'Any Other Business',
    category: 'Comedy',
    language: 'en',
    host: ['Dev and Harriet', 'harriet'],
    weeklyListens: 105,
    description:
      'The minutes of the world’s least effective residents’ association, read aloud with the gravity that they deserve.',
    episodes: [
      ['Item four: the goat', 'Nobody owns it. It has nevertheless been elected treasurer.'],
      ['An emergency meeting about the meetings', 'The motion to finish early is debated until midnight.'],
      ['Whose ladder is this?', 'A subcommittee reports, and is asked to come down.'],
    ],
  },
  {
    title: 'Salt Roads',
    category: 'History',
    language: 'en',
    host: ['Yusuf Karim', 'yusuf'],
    weeklyListens: 85,
    description: 'The history of the world, told through what people carried across it.',
    episodes: [
      ['Pepper and the monsoon wind', 'How sailors learned to let the seasons take them to Malabar and back.'],
      ['Ice for Calcutta', 'Frozen New England ponds, packed in sawdust and shipped across the equator.'],
      ['The price of blue', 'Indigo made fortunes, though seldom for those who grew it.'],
      ['Caravans to Timbuktu', 'Slabs of salt went south. Gold and books came back.'],
    ],
  },
  {
    title: 'Grandma’s Recipes',
    category: 'Leisure',
    language: 'en',
    host: ['Kiran Rao', 'kiran'],
    weeklyListens: 4,
    visibility: 'private',
    description: 'For the family only: Ajji explains her cooking, and we try to get her to name a quantity.',
    episodes: [
      ['Rasam, by feel', 'How much tamarind? Enough. How long? Until it smells right.'],
      ['The mango pickle summit', 'Three aunts, three methods, no agreement.'],
    ],
  },
];
