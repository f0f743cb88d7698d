import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { healthReadingModel } from '@/core/health/reading';
import { records } from '@/src/store/account/current';
import { updateProfile } from '@/src/store/account/profile';
import { saveReading } from '@/src/store/health/readings';
import { goTo, launch, tap, type } from '@/src/testing/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

async function drawChart(name: RegExp) {
  fireEvent(await screen.findByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 320 } } });
}

test('151 lb is still 151 lb after a change of units and an untouched save', async () => {
  await launch();
  await updateProfile({ units: 'imperial' });
  await goTo('Trend', { kind: 'weight' });
  await tap('Add reading');
  await type('Weight (lb)', '151');
  await tap('Save');
  await drawChart(/^Weight: 1 of the last 30 days/);
  await updateProfile({ units: 'metric' });
  await tap(/^68.5 kg/);
  await screen.findByDisplayValue('151');
  await tap('Save');
  await updateProfile({ units: 'imperial' });
  await screen.findByRole('button', { name: /^151 lb/ });
  expect(await records().find(healthReadingModel)).toMatchObject([{ value: 151, unit: 'lb' }]);
});

test('water draws as bars, and the week is copied as Markdown', async () => {
  await launch();
  await saveReading({ kind: 'water', value: 250, unit: 'ml', takenAt: new Date().toISOString() });
  await goTo('Trend', { kind: 'water' });
  await drawChart(/^Water: .*mean 250 ml/);
  await goTo('HealthWeek');
  await tap('Copy as Markdown');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('| Water a day | 250 ml | – | – |'));
});
