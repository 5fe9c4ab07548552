import { I18n } from 'i18n-js';
import carpools from './en/carpools';
import children from './en/children';
import core from './en/core';
import pickups from './en/pickups';
import places from './en/places';
import schedule from './en/schedules';
import settings from './en/settings';
import tracking from './en/tracking';

const i18n = new I18n({
  en: {
    ...core,
    ...carpools,
    ...children,
    ...pickups,
    ...places,
    ...schedule,
    ...settings,
    ...tracking,
  },
});

export function t(key, values) {
  return i18n.t(key, values);
}
