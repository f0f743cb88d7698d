import { act, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { sigUuid } from '@/core/devices/bytes';
import { LINAK } from '@/core/devices/codecs/linak';
import { FtmsSimulator } from '@/src/devices/simulators/ftms';
import { LinakSimulator } from '@/src/devices/simulators/linak';
import type { Simulator } from '@/src/devices/simulators/simulator';
import { fakeConnect } from '@/src/devices/testing/fake-ble-plx';
import { goTo, launch, tap } from '@/src/testing/phone';

const mockManager = {
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(async () => {}),
  connectToDevice: jest.fn(),
};
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn(() => mockManager) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));

let hardware: Simulator | undefined;

function permit(answer: 'granted' | 'denied') {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(answer === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, answer])) as never);
}

beforeEach(() => {
  permit('granted');
  mockManager.startDeviceScan.mockReset();
});
afterEach(() => hardware?.switchOff());

async function openAddDevice() {
  await launch();
  await goTo('Tabs', { screen: 'Devices' });
  await tap('Add device');
}

async function pair(simulator: Simulator, advert: object, type: string) {
  hardware = simulator;
  mockManager.state.mockResolvedValue('PoweredOn');
  mockManager.connectToDevice.mockImplementation(fakeConnect(simulator));
  mockManager.startDeviceScan.mockImplementation(async (_services, _options, listener) =>
    listener(null, { id: 'AA:BB', name: 'Unit 7', ...advert }),
  );
  await openAddDevice();
  await screen.findByText(type);
  await tap('Unit 7');
  await tap(`This is my ${type.toLowerCase()}`);
  await tap(new RegExp(`^${type}, Connected`));
}

test('check 5: with Bluetooth off, a banner links to Settings and no scan runs', async () => {
  mockManager.state.mockResolvedValue('PoweredOff');
  const opened = jest.spyOn(Linking, Platform.OS === 'android' ? 'sendIntent' : 'openSettings').mockResolvedValue();
  await openAddDevice();
  await screen.findByText(/^Bluetooth is off/);
  await tap('Open Settings');
  expect(opened).toHaveBeenCalled();
  expect(mockManager.startDeviceScan).not.toHaveBeenCalled();
});

test('with Bluetooth refused, a banner says so and no scan runs', async () => {
  permit('denied');
  mockManager.state.mockResolvedValue(Platform.OS === 'android' ? 'PoweredOn' : 'Unauthorized');
  await openAddDevice();
  await screen.findByText(/may not use Bluetooth/);
  expect(mockManager.startDeviceScan).not.toHaveBeenCalled();
});

test('a scanned desk is identified and driven, and stops when the app leaves the foreground', async () => {
  const desk = new LinakSimulator();
  const listening = jest.spyOn(AppState, 'addEventListener');
  await pair(desk, { serviceUUIDs: [LINAK.services[0]] }, 'Desk');
  expect(desk.heightCm).toBe(90);
  await tap('Walking, 118 cm');
  await waitFor(() => expect(desk.heightCm).toBeGreaterThan(90));
  await act(async () =>
    listening.mock.calls.forEach(([event, listener]) => event === 'change' && listener('background')),
  );
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop Desk' })).toBeNull());
  expect(desk.heightCm).toBeLessThan(117);
});

test('a belt that drops its link while moving raises a spoken warning', async () => {
  const belt = new FtmsSimulator('treadmill');
  await pair(belt, { serviceData: { [sigUuid('1826')]: 'AQEA' } }, 'Treadmill');
  await tap('Start');
  await screen.findByText('Running');
  belt.faults.unreachable = true;
  await act(async () => belt.dropLink());
  await screen.findByText('Lost the link to Treadmill');
  expect(Speech.speak).toHaveBeenCalledWith(expect.stringContaining('may still be moving'));
});
