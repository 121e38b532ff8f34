import { LOCALES } from '@mynah/core/locales';
import { act, screen, waitFor } from '@testing-library/react-native';
import { i18n, loadLanguage } from '@/locales';
import { en } from '@/locales/en';
import { loadPack } from '@/locales/packs';
import { agreeOnLanguage, chooseLanguage } from '@/services/language';
import { usePreferences } from '@/stores/preferences';
import { formatAgo, formatBytes, formatDate, formatDuration, formatNumber } from '@/utils/format';
import { press } from '../support/actions';
import { answer } from '../support/api';
import { renderApp, signIn } from '../support/render';

const setDeviceLanguages = (...tags) =>
  jest
    .spyOn(jest.requireActual('expo-localization'), 'getLocales')
    .mockReturnValue(tags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })));

beforeEach(() => setDeviceLanguages('en-IN'));
afterEach(() => act(() => loadLanguage('en')));

const stringsIn = (pack, prefix = '') =>
  Object.entries(pack).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : stringsIn(value, `${prefix}${key}.`),
  );

const PLACEHOLDER = /{{.*?}}/g;
const NEVER_TRANSLATED = /\S*example\.com|https:|Mynah|Pro\b|bpm|\b[A-Z][A-Z\d]+\b/g;

const placeholdersIn = (text) => (text.match(PLACEHOLDER) ?? []).sort();
const hasWords = (text) => /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(NEVER_TRANSLATED, ''));

describe.each(LOCALES.filter((language) => language !== 'en'))('%s', (language) => {
  const english = Object.fromEntries(stringsIn(en));

  test('has every key and no other, in each of its plural forms, with the same placeholders', async () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) => {
      const stem = /^(.*)_(one|other)$/.exec(key)?.[1];
      const keys = stem ? forms.map((form) => `${stem}_${form}`) : [key];
      return keys.map((each) => [each, placeholdersIn(english[each] ?? english[`${stem}_other`])]);
    });
    const found = stringsIn(await loadPack(language)).map(([key, text]) => [key, placeholdersIn(text)]);
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(wanted));
  });

  test('has no letter of another Indian script, which would be drawn broken', async () => {
    const script = new Intl.Locale(language).maximize().script;
    const foreign = new RegExp(`(?!\\p{Script_Extensions=${script}})[\\u0900-\\u0dff]`, 'u');
    expect(stringsIn(await loadPack(language)).filter(([, text]) => foreign.test(text))).toEqual([]);
  });

  test('leaves nothing empty or in English', async () => {
    const strings = stringsIn(await loadPack(language));
    expect(strings.filter(([key, text]) => !text.trim() || (text === english[key] && hasWords(text)))).toEqual([]);
  });
});

test('plurals, numbers, dates and lengths follow the language', async () => {
  const day = new Date(2027, 0, 8);
  await loadLanguage('hi');
  expect([0, 1, 2].map((count) => i18n.t('messages.unread', { count }))).toEqual([
    '0 नया मैसेज',
    '1 नया मैसेज',
    '2 नए मैसेज',
  ]);
  expect(formatDuration(3_900_000)).toBe('1 घं. 5 मि.');

  await loadLanguage('ta');
  expect([0, 1].map((count) => i18n.t('comments.count', { count }))).toEqual(['0 கருத்துகள்', '1 கருத்து']);
  expect(formatDate(day, { month: 'long' })).toBe('ஜனவரி');

  await loadLanguage('bn');
  expect([formatNumber(1_234_567), formatBytes(1.5 * 1024 ** 2)]).toEqual(['12,34,567', '1.5 MB']);
  expect(formatDate(day)).toMatch(/^8 জানু.*2027$/);
  expect(formatAgo(Date.now() - 2 * 3_600_000)).toBe('2 ঘণ্টা আগে');
});

test('a case ending stays on the line of the name that it is joined to', async () => {
  await loadLanguage('bn');
  expect(i18n.t('plans.reasons.team')).toContain('Pro-\u2060তে');
  await loadLanguage('ta');
  expect(i18n.t('plans.reasons.team')).toContain('Pro-\u2060வில்');
});

test('the app starts in the first language of the device that it speaks, and Settings changes it', async () => {
  setDeviceLanguages('mr-IN', 'hi-IN', 'en-IN');
  const user = signIn();
  const saved = [];
  answer('PATCH /me', ({ body }) => saved.push(body.locale) && { ...user, ...body });
  await loadLanguage(null);
  await renderApp('/settings');

  await press(/^भाषा/);
  await press(/^தமிழ்/, 'radio');
  expect(await screen.findByText('அமைப்புகள்')).toBeVisible();
  await waitFor(() => expect(saved).toEqual(['ta']));
  expect(usePreferences.getState().language).toBe('ta');

  await press(/^மொழி/);
  await press(/^சாதனத்தின் மொழி/, 'radio');
  expect(await screen.findByText('सेटिंग')).toBeVisible();
  await waitFor(() => expect(saved).toEqual(['ta', 'hi']));
  expect(usePreferences.getState().language).toBeNull();
});

test('signing in brings the account’s language to a device with no choice, and otherwise saves the device’s', async () => {
  const user = signIn({ locale: 'bn' });
  const saved = [];
  answer('PATCH /me', ({ body }) => saved.push(body.locale) && user);
  await agreeOnLanguage(user);
  expect([i18n.language, saved]).toEqual(['bn', []]);

  await chooseLanguage('en');
  await agreeOnLanguage(user);
  expect([i18n.language, saved]).toEqual(['en', ['en']]);
});
