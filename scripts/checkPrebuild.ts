// Generates the native projects in a temporary copy, and checks their configuration.
// Run: npx tsx scripts/checkPrebuild.ts
import { XML, type AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_NAME } from '@/root/services/widgets/widgetName';

import { PROJECT_ROOT, runCheck, runExpo } from './checkSupport';
import { dependencies } from '../package.json';

const COPIED_PATHS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Ringlow/Info.plist';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** A build phase of expo-dev-client removes this key from a release build. */
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription'];

const APP_GROUP =
  '<key>com.apple.security.application-groups</key><array><string>group.app.ringlow</string>';

/** The text that each generated file must contain, without white space between tags. */
const EXPECTED_CONTENTS: Record<string, string[]> = {
  [MANIFEST_PATH]: [
    '<data android:scheme="ringlow"/>',
    `<receiver android:name=".widget.${WIDGET_NAME}"`,
  ],
  [`android/app/src/main/java/app/ringlow/widget/${WIDGET_NAME}.java`]: ['RNWidgetProvider'],
  [`android/app/src/main/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`]: [
    'android:previewImage',
  ],
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB=512', '@notifee/react-native'],
  [INFO_PLIST_PATH]: [
    '<key>CFBundleURLSchemes</key><array><string>ringlow</string>',
    '<key>NSSupportsLiveActivities</key><true/>',
    '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
  ],
  'ios/Ringlow/Ringlow.entitlements': [
    APP_GROUP,
    '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
  ],
  'ios/Ringlow.xcodeproj/project.pbxproj': ['app.ringlow.widgets', 'chime.wav'],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/index.swift': [`${WIDGET_NAME}()`, 'WidgetLiveActivity()'],
};

function readCompactText(filePath: string): string {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8').replace(/>\s+</g, '><') : '';
}

function compareLists(kind: string, actual: string[], expected: string[]): string[] {
  return [
    ...expected.filter((name) => !actual.includes(name)).map((name) => `missing ${kind} ${name}`),
    ...actual.filter((name) => !expected.includes(name)).map((name) => `needless ${kind} ${name}`),
  ];
}

function checkContents(projectDirectory: string): string[] {
  return Object.entries(EXPECTED_CONTENTS).flatMap(([filePath, expectedTexts]) => {
    const text = readCompactText(path.join(projectDirectory, filePath));
    return expectedTexts
      .filter((expectedText) => !text.includes(expectedText))
      .map((expectedText) => `${filePath} does not contain ${expectedText}`);
  });
}

/** Returns the manifests that Gradle merges into the app's, except those inside archives. */
function listLibraryManifests(): string[] {
  const libraryDirectories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...readdirSync(path.join(PROJECT_ROOT, 'modules')).map((name) => `modules/${name}`),
  ];
  return libraryDirectories
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function checkAndroidPermissions(projectDirectory: string): Promise<string[]> {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const filePath of [path.join(projectDirectory, MANIFEST_PATH), ...listLibraryManifests()]) {
    const { manifest } = (await XML.readXMLAsync({
      path: filePath,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  const permissions = [...declaredNames].filter((name) => !removedNames.has(name));
  return compareLists('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosPermissions(projectDirectory: string): string[] {
  const infoPlist = readCompactText(path.join(projectDirectory, INFO_PLIST_PATH));
  const keys = infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g) ?? [];
  return compareLists('Info.plist key', keys, EXPECTED_IOS_USAGE_KEYS);
}

void runCheck('prebuild', async (projectDirectory) => {
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  const modulesPath = path.join(projectDirectory, 'node_modules');
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), modulesPath, 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return [
    ...checkContents(projectDirectory),
    ...(await checkAndroidPermissions(projectDirectory)),
    ...checkIosPermissions(projectDirectory),
  ];
});
