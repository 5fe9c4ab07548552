// Hermes rejects some valid time zones, and a carpool in one of them could not be drawn. So phones
// use Format.JS, which has every zone. It does not know the phone's own: ask expo-localization.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
