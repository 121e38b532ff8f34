import { account } from './account';
import { categories } from './categories';
import { common } from './common';
import { create } from './create';
import { errors } from './errors';
import { forms } from './forms';
import { podcast } from './podcast';
import { settings } from './settings';
import { shell } from './shell';
import { units } from './units';

export const en = {
  account,
  categories,
  common,
  create,
  errors,
  forms,
  podcast,
  settings,
  shell,
  units,
};
