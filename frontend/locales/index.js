import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import activity from './en/activity.json';
import addRestaurant from './en/addRestaurant.json';
import claim from './en/claim.json';
import common from './en/common.json';
import compare from './en/compare.json';
import crash from './en/crash.json';
import errors from './en/errors.json';
import estimate from './en/estimate.json';
import fees from './en/fees.json';
import moderation from './en/moderation.json';
import owner from './en/owner.json';
import report from './en/report.json';
import restaurant from './en/restaurant.json';
import scores from './en/scores.json';
import search from './en/search.json';

const en = {
  account,
  activity,
  addRestaurant,
  claim,
  common,
  compare,
  crash,
  errors,
  estimate,
  fees,
  moderation,
  owner,
  report,
  restaurant,
  scores,
  search,
};

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React already treats every string as text.
  interpolation: { escapeValue: false },
});

export default i18n;
