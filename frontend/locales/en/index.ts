import { account } from './account';
import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { units } from './units';

export const en = {
  account,
  common,
  errors,
  forms,
  units,
};
