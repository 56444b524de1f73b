import account from './account.json';
import assistant from './assistant.json';
import auth from './auth.json';
import bookings from './bookings.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import events from './events.json';
import lineup from './lineup.json';
import notifications from './notifications.json';
import offers from './offers.json';
import parties from './parties.json';
import payments from './payments.json';
import places from './places.json';
import profiles from './profiles.json';
import requests from './requests.json';
import safety from './safety.json';
import settings from './settings.json';
import todo from './todo.json';

export const es = {
  account,
  assistant,
  auth,
  bookings,
  calendar,
  chat,
  common,
  events,
  lineup,
  notifications,
  offers,
  parties,
  payments,
  places,
  profiles,
  requests,
  safety,
  settings,
  todo,
};
