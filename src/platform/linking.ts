import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

/** The server serves the web app under /app/. */
export const linking = { prefixes: [createURL('/')], basePath: Platform.OS === 'web' ? 'app' : undefined };
