import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';
import { upload } from '../../api/client';
import { t } from '../../i18n';
import { reportCrash } from '../../platform/crash-reports';
import type { Microphone, Recording } from '../../platform/microphone-type';
import { describeError } from '../../utils/errors';
import { account } from '../account/current';
import { askAssistant, forgetContext } from './conversation';
import { hush } from './speech';
import { beginTurn, useVoice } from './state';

const METER_EVERY_MS = 100;
const SILENCE_DB = -60;

let microphone: Microphone | undefined;
let active: { recording: Recording; meter: ReturnType<typeof setInterval>; isCurrent(): boolean } | undefined;

/** expo-audio hands out its recorder only through a hook, so the sheet supplies it. */
export function attachMicrophone(attached: Microphone): void {
  microphone = attached;
}

function release(): Promise<ArrayBuffer> | undefined {
  const stopping = active;
  active = undefined;
  clearInterval(stopping?.meter);
  return stopping?.recording.stop();
}

export async function startListening(): Promise<void> {
  const { phase, offers } = useVoice.getState();
  if (phase === 'starting' || phase === 'listening') return;
  if (offers.some((offer) => offer.outcome)) forgetContext();
  hush();
  const isCurrent = beginTurn({ phase: 'starting' });
  try {
    const recording = await microphone?.();
    if (!isCurrent()) return void (await recording?.stop());
    useVoice.setState({ phase: recording ? 'listening' : 'idle', micRefused: !recording });
    if (!recording) return;
    const startedAt = Date.now();
    const meter = setInterval(() => {
      const seconds = (Date.now() - startedAt) / 1000;
      if (!isCurrent()) release()?.catch(reportCrash);
      else if (seconds >= MAX_CLIP_SECONDS) void finishListening();
      else useVoice.setState({ seconds, level: Math.max(0, 1 - recording.decibels() / SILENCE_DB) });
    }, METER_EVERY_MS);
    active = { recording, meter, isCurrent };
  } catch {
    if (isCurrent()) useVoice.setState({ phase: 'idle', failure: t('voice.micFailed') });
  }
}

export async function finishListening(): Promise<void> {
  if (!active) return;
  const { isCurrent } = active;
  useVoice.setState({ phase: 'transcribing', level: 0 });
  try {
    const wav = await release();
    const { data } = await account().api.post<{ transcript: string }>('/voice/transcribe', wav, upload('audio/wav'));
    if (!isCurrent()) return;
    if (data.transcript) await askAssistant(data.transcript);
    else useVoice.setState({ phase: 'idle', failure: t('voice.heardNothing') });
  } catch (error) {
    if (isCurrent()) useVoice.setState({ phase: 'idle', failure: describeError(error) });
  }
}

/** Drops the clip unsent. */
export function cancelListening(): void {
  const { phase } = useVoice.getState();
  if (phase === 'starting' || phase === 'listening') beginTurn({});
  release()?.catch(reportCrash);
}

/** Chips go with the sheet, so that none can be tapped long after. */
export function closeVoice(): void {
  cancelListening();
  hush();
  forgetContext();
  beginTurn({ isOpen: false });
}
