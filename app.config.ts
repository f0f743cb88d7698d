import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BACKGROUND = '#121212';
const APP_ID = 'org.smartoffice.assistant';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Smart Office',
  slug: 'smart-office',
  scheme: 'smartoffice',
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A backup would carry the session token and health records to another service.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'WRITE_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BACKGROUND },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 128, backgroundColor: BACKGROUND }],
    ['expo-audio', { microphonePermission: 'Smart Office listens while you use the mic button, to do what you ask.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Smart Office uses your rough location for the weather.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: 'Smart Office finds which of your contacts are members. It stores none.' }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Smart Office controls your desk and other equipment over Bluetooth.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

// expo-notifications adds the push entitlement. Local reminders do not need it, and a free Apple account cannot sign it.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
