const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const SWITCHES_OFF = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];
// The QR reader's usage statistics leave through the uploader that this service names.
const STATISTICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Notifications and the camera link push and statistics libraries that this app never uses. */
module.exports = function withoutReporting(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutPush, (mod) => {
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
