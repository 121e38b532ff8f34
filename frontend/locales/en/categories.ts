import { CATEGORIES, type Category } from '@mynah/core/categories';

/** A category is stored under its English name. */
export const categories = Object.fromEntries(CATEGORIES.map((name) => [name, name])) as Record<Category, string>;
