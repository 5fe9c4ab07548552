const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const SWITCHES_OFF = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];
// The QR reader's usage statistics leave through the uploader that this service names.
const STATISTICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Expo's modules bring push, background fetch and usage statistics, which this app never uses. */
module.exports = function withoutUnusedServices(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  const withoutFetch = withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
  return withAndroidManifest(withoutFetch, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const name of SWITCHES_OFF) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== STATISTICS_SERVICE),
      { $: { 'android:name': STATISTICS_SERVICE, 'tools:node': 'remove' } },
    ];
    return mod;
  });
};
