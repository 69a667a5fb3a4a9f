// Declares the Android foreground service that src/adapters/device/callMode.js runs during a call.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

function addService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const otherServices = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE_NAME);
  const attributes = { "android:name": SERVICE_NAME, "android:foregroundServiceType": "microphone" };
  application.service = [...otherServices, { $: attributes }];
  return config;
}

module.exports = function withCallService(config) {
  return AndroidConfig.Permissions.withPermissions(withAndroidManifest(config, addService), [
    "android.permission.FOREGROUND_SERVICE_MICROPHONE",
  ]);
};
