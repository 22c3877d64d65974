import audio from './audio.json';
import calendar from './calendar.json';
import common from './common.json';
import downloads from './downloads.json';
import festivals from './festivals.json';
import jaap from './jaap.json';
import library from './library.json';
import location from './location.json';
import onboarding from './onboarding.json';
import panchang from './panchang.json';
import player from './player.json';
import poojas from './poojas.json';
import sadhana from './sadhana.json';
import sankalp from './sankalp.json';
import scripture from './scripture.json';
import search from './search.json';
import settings from './settings.json';
import today from './today.json';

export const hi = {
  audio,
  calendar,
  common,
  downloads,
  festivals,
  jaap,
  library,
  location,
  onboarding,
  panchang,
  player,
  poojas,
  sadhana,
  sankalp,
  scripture,
  search,
  settings,
  today,
};
