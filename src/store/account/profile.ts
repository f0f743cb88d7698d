import type { ProfileChanges, User } from '@/core/account/user';
import { upload } from '../../api/client';
import { files } from '../../platform/files';
import { account, useSession } from './current';
import { saveSession } from './saved-session';

async function keep(user: User): Promise<void> {
  const { account: current, user: before } = useSession.getState();
  if (!current || before?.id !== user.id || JSON.stringify(before) === JSON.stringify(user)) return;
  useSession.setState({ user });
  await saveSession({ serverUrl: current.serverUrl, token: current.token, user });
}

export async function refreshProfile(): Promise<void> {
  await keep((await account().api.get<User>('/me')).data);
}

export async function updateProfile(changes: ProfileChanges): Promise<void> {
  await keep((await account().api.patch<User>('/me', changes)).data);
}

export async function exportEverything(): Promise<void> {
  const { api, engine } = account();
  await engine.push();
  const { data } = await api.get<string>('/me/export', { responseType: 'text', timeout: upload().timeout });
  await files.share('smart-office.json', 'application/json', data);
}
