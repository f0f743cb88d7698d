import { AppState } from 'react-native';
import type { Service } from '../service';
import { closeVoice } from './listening';
import { useVoice } from './state';

export const startVoice: Service = () => {
  const leaving = AppState.addEventListener('change', (state) => {
    // Android's permission prompt also counts as leaving the app.
    if (state === 'background' && useVoice.getState().phase === 'listening') closeVoice();
  });
  return () => {
    leaving.remove();
    closeVoice();
  };
};
