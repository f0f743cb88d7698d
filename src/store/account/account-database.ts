import AsyncStorage from '@react-native-async-storage/async-storage';
import { LocalDatabase } from '../../db/database';
import { migrate } from '../../db/migrations';
import { deleteSqlite, openSqlite } from '../../platform/sqlite';
import { idFor } from '../../utils/id';
import type { SavedSession } from './saved-session';

/** Each account on each server has a database of its own. */

const fileName = ({ serverUrl, user }: SavedSession): string => `${idFor(`${serverUrl} ${user.id}`)}.db`;
const addressKey = ({ serverUrl, user }: SavedSession): string => `database:${idFor(`${serverUrl} ${user.email}`)}`;

export async function openAccountDatabase(session: SavedSession): Promise<LocalDatabase> {
  const name = fileName(session);
  const earlier = await AsyncStorage.getItem(addressKey(session));
  const db = new LocalDatabase(await openSqlite(name));
  if (earlier !== name) {
    await AsyncStorage.setItem(addressKey(session), name);
    // The same address with a new id: the earlier account was deleted from another phone.
    if (earlier) await deleteSqlite(earlier);
  }
  await migrate(db);
  return db;
}

export async function deleteAccountDatabase(session: SavedSession): Promise<void> {
  await AsyncStorage.removeItem(addressKey(session));
  await deleteSqlite(fileName(session));
}
