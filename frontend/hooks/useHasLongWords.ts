import { useTranslation } from 'react-i18next';

/** Whether the app's language needs more room for a single word than the others. */
export const useHasLongWords = () => useTranslation().i18n.language === 'ta';
