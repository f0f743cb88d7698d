import { render, screen, waitFor } from '@testing-library/react-native';
import { todoModel } from '@/core/plan/todo';
import { records } from '@/src/store/account/current';
import { syncNow } from '@/src/store/sync';
import { launch, phone, tap, type } from '@/src/testing/phone';
import { Root } from '../root';

async function signIn(email: string) {
  await type('Server address', `${phone.office.url}/app/`);
  await type('Email', email);
  await tap('Email me a code');
  await screen.findByLabelText('Code');
  await type('Code', await phone.office.codeFor(email));
  await tap('Sign in');
}

test('a phone signs in at the address it is given', async () => {
  render(<Root />);
  await signIn('desk@example.com');
  expect(await screen.findByText(/^Good \w+, desk$/)).toBeTruthy();
});

test('a 401 signs out, and unsent edits go out at the next sign-in', async () => {
  const { api, user } = await launch();
  await phone.office.setSwitches({ faults: { 'POST /sync/push': { fail: true } } });
  await records().save(todoModel, { title: 'Unsent' });
  await api.post('/auth/logout', {});
  await syncNow();
  await screen.findByText(/^You were signed out/);
  await phone.office.setSwitches({});
  await signIn(user.email);
  await screen.findByRole('button', { name: 'Profile' });
  const again = await phone.office.signIn(user.email);
  await waitFor(async () => expect((await again.api.get('/todos')).data.items).toMatchObject([{ title: 'Unsent' }]));
});
