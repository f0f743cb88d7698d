import { screen, waitFor } from '@testing-library/react-native';
import { goTo, launch, tap, type } from '@/src/testing/phone';

test('a heart rate of 250 is refused, and a sound one is saved and charted', async () => {
  const { api } = await launch();
  await goTo('Tabs', { screen: 'Health' });
  await tap('Add your first reading');
  await type('Heart rate (bpm)', '250');
  await tap('Save');
  expect(await screen.findByText('Heart rate must be from 30 to 220 bpm.')).toBeTruthy();
  await type('Heart rate (bpm)', '72');
  await tap('Save');
  await tap(/^Heart rate, 72 bpm/);
  expect(await screen.findByRole('button', { name: /^72 bpm.*Manual$/ })).toBeTruthy();
  await waitFor(async () => expect((await api.get('/health-readings')).data.items).toMatchObject([{ value: 72 }]));
});
