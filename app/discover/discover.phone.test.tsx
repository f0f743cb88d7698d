import { act, screen, waitFor } from '@testing-library/react-native';
import { tipModel } from '@/core/discover/models';
import { DAY_MS, shiftDate, toInstant, toLocal } from '@/core/time';
import { refresh } from '@/src/store/discover/published';
import { tipReminders } from '@/src/store/discover/tip-reminders';
import { setWantsDailyTip, tipOn } from '@/src/store/discover/tips';
import { useVoice } from '@/src/store/voice/state';
import { goTo, launch, phone, tap } from '@/src/testing/phone';

const updatedAt = new Date().toISOString();

function fakePlayer() {
  let listener = (_status: object) => {};
  const player = {
    sounding: false,
    report: (status: object) => act(async () => listener({ isLoaded: true, duration: 300, ...status })),
    addListener: jest.fn((_name: string, added: typeof listener) => ((listener = added), { remove() {} })),
    play: () => void (player.sounding = true),
    pause: () => void (player.sounding = false),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate() {},
    setActiveForLockScreen() {},
    clearLockScreenControls() {},
    remove() {},
  };
  Object.assign(jest.requireMock<object>('expo-audio'), { createAudioPlayer: () => player });
  return player;
}

test('audio resumes where another phone left it, and is quiet while the assistant listens or speaks', async () => {
  const editor = await phone.office.signIn('editor@example.com');
  const item = { title: 'Bulletin', category: 'news', url: 'https://audio.example.com/a.mp3', durationSec: 300 };
  await editor.api.put('/audio-items/bulletin', { ...item, updatedAt });
  const player = fakePlayer();
  const { api } = await launch();
  await api.put('/playback-progress/bulletin', { audioId: 'bulletin', positionSec: 100, updatedAt });
  await goTo('Tabs', { screen: 'Discover', params: { view: 'library' } });
  await screen.findByText('News · 3:20 left');
  await tap('Play Bulletin');
  await waitFor(() => expect(player.addListener).toHaveBeenCalled());
  await player.report({ playing: false });
  await waitFor(() => expect(player.sounding).toBe(true));
  expect(player.seekTo).toHaveBeenCalledWith(100);

  for (const busy of [{ phase: 'listening' }, { isSpeaking: true }] as const) {
    await player.report({ playing: true, currentTime: 101 });
    await act(async () => useVoice.setState(busy));
    expect(player.sounding).toBe(false);
    await player.report({ playing: false });
    await act(async () => useVoice.setState({ phase: 'idle', isSpeaking: false }));
    await waitFor(() => expect(player.sounding).toBe(true));
  }

  await player.report({ error: 'The stream broke.' });
  await screen.findByText('Could not play');
});

test('each day has one tip at 09:00 local: an editor’s, or else one of 30 bundled', async () => {
  const zone = 'America/New_York';
  const editor = await phone.office.signIn('editor@example.com');
  await editor.api.put('/tips/spring', { title: 'Spring', body: 'Walk outside.', publishOn: '2025-03-09', updatedAt });
  await launch();
  await refresh(tipModel);
  // The clocks go forward on the second of these days.
  const from = toInstant('2025-03-08', '00:00', zone);
  const plan = async () => (await tipReminders[0]?.between(from, from + 3 * DAY_MS, zone)) ?? [];
  const reminders = await plan();
  expect(reminders.map(({ when }) => 'at' in when && toLocal(when.at, zone).time)).toEqual(['09:00', '09:00', '09:00']);
  expect(reminders.map(({ title }) => title === 'Spring')).toEqual([false, true, false]);

  const month = await Promise.all(Array.from({ length: 30 }, (_, day) => tipOn(shiftDate('2025-04-01', day))));
  expect(new Set(month.map(({ body }) => body)).size).toBe(30);
  await setWantsDailyTip(false);
  expect(await plan()).toEqual([]);
});
