const {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const CHIME_PATH = 'assets/sounds/chime.wav';

/** Source paths by their path in the Android `res` directory. */
const ANDROID_RESOURCES = {
  'raw/chime.wav': CHIME_PATH,
  'raw/alerts_keep.xml': 'assets/android/alerts_keep.xml',
  'drawable/ic_notification.xml': 'assets/android/ic_notification.xml',
};

const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  // Restores the alarms after a reboot.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Android 12. The user can revoke it.
  'android.permission.SCHEDULE_EXACT_ALARM',
  // Android 13 and later. It needs a declaration as a timer app in the Play Console.
  'android.permission.USE_EXACT_ALARM',
];

/** Relative to `android/app`. Notifee ships its core library in its npm package. */
const NOTIFEE_MAVEN_REPOSITORY = '../../node_modules/@notifee/react-native/android/libs';

function copyFile(sourcePath, destinationPath) {
  fs.mkdirSync(path.dirname(destinationPath), { recursive: true });
  fs.copyFileSync(sourcePath, destinationPath);
}

function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [resourcePath, sourcePath] of Object.entries(ANDROID_RESOURCES)) {
        copyFile(
          path.join(projectRoot, sourcePath),
          path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
        );
      }
      return modConfig;
    },
  ]);
}

/** iOS plays a notification sound only from the root of the app bundle. */
function withIosChime(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const filepath = `${projectName}/${path.basename(CHIME_PATH)}`;
    copyFile(path.join(projectRoot, CHIME_PATH), path.join(platformProjectRoot, filepath));
    if (!modConfig.modResults.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });
}

function withTimeSensitiveEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });
}

/** The native configuration of notifications and the chime. */
module.exports = function withAlerts(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    withAndroidResources,
    withIosChime,
    withTimeSensitiveEntitlement,
  ]);
};
