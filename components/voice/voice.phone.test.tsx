import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioStream } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { speak } from 'expo-speech';
import { readWav } from '@/server/voice/speech/wav';
import { launch, phone, tap, type } from '@/src/testing/phone';

const { stream } = useAudioStream();

async function startSpeaking() {
  await launch();
  await tap('Speak');
  await screen.findByText(/^Listening/);
  const { samples, sampleRate } = readWav(readFileSync('e2e/clips/lower-the-desk.wav'));
  jest.mocked(stream.addListener).mock.lastCall[1]({ data: samples.buffer, sampleRate, channels: 1 });
}

test('the phone’s microphone buffers become a transcript and a spoken reply', async () => {
  await startSpeaking();
  await tap('Finish speaking');
  expect(await screen.findByDisplayValue(/lower the desk/i)).toBeTruthy();
  await waitFor(() => expect(speak).toHaveBeenCalled());
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('recording ends by itself after 30 s', async () => {
  await startSpeaking();
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 30_000);
  expect(await screen.findByDisplayValue(/lower the desk/i)).toBeTruthy();
  clock.mockRestore();
});

test('with the microphone refused, a typed task is saved only after its chip', async () => {
  const { api } = await launch();
  await phone.office.setSwitches({
    cannedVoice: { intent: 'createTodo', record: { title: 'Canned' }, reply: 'Add it?' },
  });
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await tap('Speak');
  await screen.findByRole('button', { name: 'Open Settings' });
  await type('Type a request', 'anything');
  await tap('Send request');
  const chip = await screen.findByRole('button', { name: /^Add.*Canned/ });
  expect((await api.get('/todos')).data.items).toEqual([]);
  fireEvent.press(chip);
  await waitFor(async () => expect((await api.get('/todos')).data.items).toMatchObject([{ title: 'Canned' }]));
  expect(notificationAsync).toHaveBeenCalled();
});
