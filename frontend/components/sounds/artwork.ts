import type { AmbienceFamily, EffectFamily, Genre } from '@mynah/core/library/vocabulary';
import { sum } from '@mynah/core/numbers';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bird from 'lucide-react-native/icons/bird';
import Bomb from 'lucide-react-native/icons/bomb';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Disc3 from 'lucide-react-native/icons/disc-3';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drama from 'lucide-react-native/icons/drama';
import Droplets from 'lucide-react-native/icons/droplets';
import Drum from 'lucide-react-native/icons/drum';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Guitar from 'lucide-react-native/icons/guitar';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Martini from 'lucide-react-native/icons/martini';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Orbit from 'lucide-react-native/icons/orbit';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Phone from 'lucide-react-native/icons/phone';
import Piano from 'lucide-react-native/icons/piano';
import Rocket from 'lucide-react-native/icons/rocket';
import Sun from 'lucide-react-native/icons/sun';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { Clip } from '@/services/sounds/clips';
import { shelfOf, type Shelf } from '@/services/sounds/entries';
import type { Collection } from '@/services/sounds/filters';

/** From the dark corner, which carries white words, to the bright one. They are the same in both themes. */
const GRADIENTS = {
  amber: ['#9a3412', '#d97706'],
  violet: ['#4c1d95', '#7c3aed'],
  rose: ['#9f1239', '#e11d48'],
  sky: ['#075985', '#0284c7'],
  emerald: ['#065f46', '#059669'],
  indigo: ['#312e81', '#4f46e5'],
  blue: ['#1e3a8a', '#2563eb'],
  coral: ['#991b1b', '#ea580c'],
  brass: ['#713f12', '#b7791f'],
  slate: ['#1e293b', '#526783'],
  fuchsia: ['#701a75', '#c026d3'],
  teal: ['#134e4a', '#0d9488'],
  lime: ['#365314', '#5c940d'],
  pink: ['#831843', '#db2777'],
} as const;

export interface Artwork {
  colors: readonly [string, string];
  icon: LucideIcon;
}

const art = (gradient: keyof typeof GRADIENTS, icon: LucideIcon): Artwork => ({ colors: GRADIENTS[gradient], icon });

const BY_CATEGORY = new Map<string, Artwork>(
  Object.entries({
    acoustic: art('emerald', Guitar),
    'lo-fi': art('violet', Coffee),
    piano: art('pink', Piano),
    ambient: art('sky', Orbit),
    news: art('blue', Newspaper),
    upbeat: art('coral', Zap),
    jazz: art('brass', Martini),
    cinematic: art('slate', Clapperboard),
    playful: art('fuchsia', PartyPopper),
    'indian-classical': art('amber', Sun),
    devotional: art('rose', Flame),
    'indian-folk': art('teal', Drum),
    transitions: art('sky', Wind),
    audience: art('amber', Hand),
    comedy: art('fuchsia', Drama),
    quiz: art('violet', Trophy),
    alerts: art('rose', BellRing),
    impacts: art('slate', Bomb),
    everyday: art('teal', DoorOpen),
    nature: art('lime', Leaf),
    'sci-fi': art('indigo', Rocket),
    indian: art('coral', Flower),
    weather: art('indigo', CloudRain),
    water: art('sky', Droplets),
    outdoors: art('emerald', Trees),
    travel: art('coral', TrainFront),
    indoors: art('brass', Armchair),
  } satisfies Record<Genre | EffectFamily | AmbienceFamily, Artwork>),
);

export const COLLECTION_ARTWORK: Record<Collection, Artwork> = {
  favourites: art('rose', Heart),
  recents: art('slate', Clock),
};

export const SHELF_ICONS: Record<Shelf, LucideIcon> = { music: Music, effects: Zap, ambience: Cloud, mine: Mic };

/** A category that the app does not know gets its shelf's icon, and a gradient that follows from its name. */
export function artworkOf(category: string, shelf: Shelf): Artwork {
  const all = Object.values(GRADIENTS);
  const colors = all[sum([...category].map((letter) => letter.charCodeAt(0))) % all.length]!;
  return BY_CATEGORY.get(category) ?? { colors, icon: SHELF_ICONS[shelf] };
}

const BY_NAME: [RegExp, LucideIcon][] = [
  [/drum|rimshot|tabla|dhol/, Drum],
  [/bell|gong/, Bell],
  [/thunder/, CloudLightning],
  [/scratch|vinyl/, Disc3],
  [/bleep/, MicOff],
  [/phone/, Phone],
  [/clock|countdown/, Clock],
  [/camera/, Camera],
  [/cash|coin/, Coins],
  [/bird/, Bird],
  [/\bcorrect/, CircleCheck],
  [/wrong/, CircleX],
];

/** The icon of a sound pad: of the thing itself where there is one, and otherwise of its family. */
export const iconOfClip = (clip: Clip) =>
  BY_NAME.find(([words]) => words.test(clip.id))?.[1] ?? artworkOf(clip.category, shelfOf(clip)).icon;

export const colorOfClip = ({ kind }: Clip) => (kind === 'music' ? 'music' : 'effects');
