import * as Speech from 'expo-speech';
import { useVoice } from './state';

let latest = 0;

export function hush(): void {
  latest++;
  void Speech.stop();
  useVoice.setState({ isSpeaking: false });
}

export function speak(text: string): void {
  hush();
  const mine = latest;
  const mark = (isSpeaking: boolean) => (): void => void (mine === latest && useVoice.setState({ isSpeaking }));
  Speech.speak(text, {
    language: 'en',
    onStart: mark(true),
    onDone: mark(false),
    onStopped: mark(false),
    onError: mark(false),
  });
}
