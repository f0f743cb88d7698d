import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@/core/account/user';

const SESSION = 'session';
const LAST_SIGN_IN = 'lastSignIn';

export interface SavedSession {
  serverUrl: string;
  token: string;
  user: User;
}

export interface LastSignIn {
  serverUrl: string;
  /** Kept only after the server ended the session, to speed the next sign-in. */
  email?: string;
}

async function read<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json ? JSON.parse(json) : undefined;
}

export const loadSession = (): Promise<SavedSession | undefined> => read(SESSION);
export const loadLastSignIn = (): Promise<LastSignIn | undefined> => read(LAST_SIGN_IN);

export function saveSession(session: SavedSession): Promise<void> {
  return AsyncStorage.setItem(SESSION, JSON.stringify(session));
}

export async function forgetSession(last: LastSignIn): Promise<void> {
  await AsyncStorage.removeItem(SESSION);
  await AsyncStorage.setItem(LAST_SIGN_IN, JSON.stringify(last));
}
