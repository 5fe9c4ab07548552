import { I18n } from 'i18n-js';
import accounts from './en/accounts';
import alerts from './en/alerts';
import carpools from './en/carpools';
import children from './en/children';
import consent from './en/consent';
import driving from './en/driving';
import family from './en/family';
import location from './en/location';
import map from './en/map';
import pickups from './en/pickups';
import places from './en/places';
import region from './en/region';
import schedules from './en/schedules';
import ui from './en/ui';
import visibility from './en/visibility';

const i18n = new I18n({
  en: {
    ...accounts,
    ...alerts,
    ...carpools,
    ...children,
    ...consent,
    ...driving,
    ...family,
    ...location,
    ...map,
    ...pickups,
    ...places,
    ...region,
    ...schedules,
    ...ui,
    ...visibility,
  },
});

export function t(key, values) {
  return i18n.t(key, values);
}
