import { fields } from './fields';
import { mail } from './mail';
import { problems } from './problems';
import { units } from './units';

export const en = {
  fields,
  mail,
  problems,
  units,
};
