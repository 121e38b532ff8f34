import { router, usePathname, useSegments } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

export interface Place {
  href: string;
  label: ParseKeys;
  icon: LucideIcon;
  /** The first parts of the addresses that belong to it. */
  owns: string[];
}

export const SETTINGS: Place = {
  href: '/settings',
  label: 'shell.settings',
  icon: Settings,
  owns: ['settings', 'blocked'],
};

export const SEARCH: Place = { href: '/search', label: 'common.search', icon: Search, owns: ['search'] };

export const MESSAGES: Place = {
  href: '/messages',
  label: 'messages.title',
  icon: MessageCircle,
  owns: ['messages', 'thread'],
};

/** In the order shown. Each has its route in `app/(places)`. */
export const PLACES: Place[] = [
  { href: '/', label: 'catalog.home', icon: House, owns: [''] },
  SEARCH,
  { href: '/create', label: 'shell.create', icon: Mic, owns: ['create', 'podcasts', 'studio', 'publish'] },
  { href: '/library', label: 'library.title', icon: LibraryBig, owns: ['library', 'playlist'] },
  MESSAGES,
];

/** These screens belong to the place that they were opened from, and to Home when a link opened them. */
const SHARED = ['show', 'episode', 'now-playing'];

function useIsIn(place: Place) {
  const section = usePathname().split('/')[1] ?? '';
  const [origin, setOrigin] = useState('');
  if (section !== origin && !SHARED.includes(section)) setOrigin(section);
  return place.owns.includes(origin);
}

/** Whether the user is in a place, and the props of a `Touchable` that leads there. */
export function usePlace(place: Place) {
  const active = useIsIn(place);
  const amongPlaces = useSegments()[0] === '(places)';
  const link = {
    role: 'link',
    'aria-current': active ? 'page' : undefined,
    accessibilityState: { selected: active },
    onPress: () => (amongPlaces || place === SETTINGS ? router.navigate(place.href) : router.dismissTo(place.href)),
  } as const;
  return { active, link };
}
