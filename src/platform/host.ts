import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import type { Host } from './host-type';

// A development build was loaded from the computer that most likely runs the server too.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];

export const host: Host = {
  suggestedServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? (developmentHost ? `http://${developmentHost}:8787` : ''),
  claim: async () => undefined,
  allowsAddress: (url) => __DEV__ || Platform.OS !== 'android' || url.startsWith('https:'),
  openSettings: () => Linking.openSettings(),
};
