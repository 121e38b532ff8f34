import { i18n } from '@/locales';
import { sounds } from '@/locales/en/sounds';

const isKeyOf = <Names extends object>(names: Names, key: string): key is keyof Names & string =>
  Object.hasOwn(names, key);

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** An operator's pack can bring categories and moods that the app has no words for. */
const asWritten = (word: string) => capitalised(word.replace(/[-_]/g, ' '));

export const categoryName = (category: string) =>
  isKeyOf(sounds.categories, category) ? i18n.t(`sounds.categories.${category}`) : asWritten(category);

export const moodName = (mood: string) =>
  isKeyOf(sounds.moods, mood) ? i18n.t(`sounds.moods.${mood}`) : asWritten(mood);
