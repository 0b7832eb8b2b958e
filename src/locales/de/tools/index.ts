import { catalog } from './catalog';
import { checklists } from './checklists';
import { costs } from './costs';
import { countries } from './countries';
import { fines } from './fines';
import { shared } from './shared';
import { taxes } from './taxes';
import { technical } from './technical';
import { travel } from './travel';

export const tools = {
  ...shared,
  ...taxes,
  ...costs,
  ...fines,
  ...travel,
  ...technical,
  catalog,
  checklists,
  countries,
};
