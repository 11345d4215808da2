import { common } from './common';
import { fields } from './fields';
import { mail } from './mail';
import { problems } from './problems';
import { units } from './units';

export const en = {
  common,
  fields,
  mail,
  problems,
  units,
};
