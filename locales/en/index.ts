import { account, people } from './account';
import { admin } from './admin';
import { auth } from './auth';
import { badges } from './badges';
import { builder } from './builder';
import { chat } from './chat';
import { coach } from './coach';
import { common, tabs } from './common';
import { communities, moderation } from './communities';
import { devices } from './devices';
import { fields } from './fields';
import { figure } from './figure';
import { fitting } from './fitting';
import { goals, habits, review } from './goals';
import { history, records } from './history';
import { intake } from './intake';
import { library } from './library';
import { mail } from './mail';
import { meals } from './meals';
import { classes, meetings, rooms, sessions, slots } from './meetings';
import { more } from './more';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { plans } from './plans';
import { player } from './player';
import { problems } from './problems';
import { body } from './progress';
import { reminders } from './reminders';
import { sync } from './sync';
import { today } from './today';
import { training } from './training';
import { units } from './units';

export const en = {
  account,
  admin,
  auth,
  badges,
  body,
  builder,
  chat,
  classes,
  coach,
  common,
  communities,
  devices,
  fields,
  figure,
  fitting,
  goals,
  habits,
  history,
  intake,
  library,
  mail,
  meals,
  meetings,
  moderation,
  more,
  onboarding,
  people,
  photos,
  plans,
  player,
  problems,
  records,
  reminders,
  review,
  rooms,
  sessions,
  slots,
  sync,
  tabs,
  today,
  training,
  units,
};
