const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_COMPONENTS = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/** Removes the manifest components through which ML Kit, the Android barcode reader, uploads usage. */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tagName, classNames] of Object.entries(TRANSPORT_COMPONENTS)) {
      // A repeated prebuild starts from the manifest that already has the removals.
      const otherComponents = (application[tagName] ?? []).filter(
        (component) => !component.$['android:name'].startsWith(TRANSPORT_PACKAGE),
      );
      const removals = classNames.map((className) => ({
        $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' },
      }));
      application[tagName] = [...otherComponents, ...removals];
    }
    return manifestConfig;
  });
};
