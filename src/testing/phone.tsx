import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/app/root';
import { forkStandIn, type ForkedMember, type ForkedStandIn } from '@/server/testing/stand-in-process';
import { useSession } from '../store/account/current';
import { signOut } from '../store/account/session';
import { navigation } from '../utils/navigation';

configure({ asyncUtilTimeout: 30_000 });

export const phone = {} as { office: ForkedStandIn };

beforeAll(async () => {
  phone.office = await forkStandIn();
  // The app keeps working between a test's steps, as it does between a user's.
  const report = console.error;
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => /not wrapped in act/.test(parts[0]) || report(...parts));
});
afterEach(async () => {
  if (useSession.getState().account) await signOut();
});
afterAll(() => phone.office.stop());

/** Starts the whole app signed in, against the real server. */
export async function launch(email?: string): Promise<ForkedMember> {
  const member = await phone.office.signIn(email);
  await AsyncStorage.setItem('session', JSON.stringify(member.session));
  render(<Root />);
  await screen.findByRole('button', { name: 'Profile' });
  return member;
}

export const goTo = (name: string, params?: object) =>
  act(async () => navigation.navigate(...([name, params] as never)));
export const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
