import { CATEGORIES } from '@mynah/core/categories';
import type { TFunction } from 'i18next';

export const categoryOptions = (t: TFunction) =>
  CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
