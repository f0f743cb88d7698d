import { create } from 'zustand';
import { MAX_AUDIO_SECONDS, playbackProgressModel, type AudioItem } from '@/core/discover/models';
import { t } from '../../i18n';
import { openTrack, type Track } from '../../platform/player';
import { Problem } from '../../utils/errors';
import { account, records } from '../account/current';
import { attempt } from '../feedback';
import { useSyncStatus } from '../sync-status';
import { needsQuiet, useVoice } from '../voice/state';

const SAVE_EVERY_SEC = 15;

export interface Player {
  item?: AudioItem;
  phase: 'loading' | 'ready' | 'failed';
  /** What the user asked for. It holds while the assistant keeps the player quiet. */
  playing: boolean;
  positionSec: number;
  durationSec: number;
  speed: number;
}

export const usePlayer = create<Player>(() => ({
  phase: 'loading',
  playing: false,
  positionSec: 0,
  durationSec: 0,
  speed: 1,
}));

let track: Track | undefined;
let savedSec = 0;

async function savedPosition(audioId: string): Promise<number> {
  return (await records().get(playbackProgressModel, audioId))?.positionSec ?? 0;
}

async function saveProgress(): Promise<void> {
  const { item, positionSec } = usePlayer.getState();
  const whole = Math.min(Math.floor(positionSec), MAX_AUDIO_SECONDS);
  // Saving an unchanged place would undo what another phone has heard since.
  if (!item || whole === savedSec) return;
  savedSec = whole;
  await records().save(playbackProgressModel, { audioId: item.id, positionSec: whole });
}

/** Makes the sound follow the user's wish and the assistant's need for quiet. */
export async function settleSound(): Promise<void> {
  const { phase, playing } = usePlayer.getState();
  if (phase !== 'ready') return;
  if (playing && !needsQuiet(useVoice.getState())) await track?.play();
  else track?.pause();
}

function releaseTrack(): void {
  track?.release();
  track = undefined;
}

function load({ url, title }: AudioItem): Track {
  return openTrack(url.startsWith('/') ? account().serverUrl + url : url, title, {
    onReady: (measured) =>
      void attempt(async () => {
        const { positionSec, durationSec, speed } = usePlayer.getState();
        usePlayer.setState({ phase: 'ready', durationSec: measured || durationSec });
        track?.setSpeed(speed);
        await seekTo(positionSec < (measured || Infinity) ? positionSec : 0);
        await settleSound();
      }),
    onPosition(positionSec) {
      usePlayer.setState({ positionSec });
      if (Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC) void attempt(saveProgress);
    },
    onPlaying(playing) {
      if (!needsQuiet(useVoice.getState())) usePlayer.setState({ playing });
      if (!playing) void attempt(saveProgress);
    },
    onEnd: () =>
      void attempt(async () => {
        track?.pause();
        usePlayer.setState({ playing: false });
        await seekTo(0);
      }),
    onError() {
      releaseTrack();
      usePlayer.setState({ phase: 'failed', playing: false });
      void attempt(saveProgress);
    },
  });
}

/** Plays from where the user left it, on this phone or another. */
export async function play(item: AudioItem): Promise<void> {
  const current = usePlayer.getState();
  const isLoaded = track && current.item?.id === item.id && current.item.url === item.url;
  if (!isLoaded && !useSyncStatus.getState().online) throw new Problem(t('common.noConnection'));
  await saveProgress();
  const positionSec = await savedPosition(item.id);
  if (isLoaded) {
    if (positionSec !== savedSec) await seekTo(positionSec);
    usePlayer.setState({ playing: true });
    return settleSound();
  }
  releaseTrack();
  savedSec = positionSec;
  usePlayer.setState({ item, phase: 'loading', playing: true, positionSec, durationSec: item.durationSec });
  track = load(item);
}

export async function pause(): Promise<void> {
  usePlayer.setState({ playing: false });
  await settleSound();
  await saveProgress();
}

export async function togglePlay(item: AudioItem): Promise<void> {
  const current = usePlayer.getState();
  await (current.playing && current.item?.id === item.id ? pause() : play(item));
}

export async function seekTo(seconds: number): Promise<void> {
  const { phase, durationSec } = usePlayer.getState();
  const positionSec = Math.max(0, Math.min(seconds, durationSec));
  usePlayer.setState({ positionSec });
  if (phase === 'ready') await track?.seek(positionSec);
  await saveProgress();
}

export function setSpeed(speed: number): void {
  usePlayer.setState({ speed });
  if (usePlayer.getState().phase === 'ready') track?.setSpeed(speed);
}

export async function closePlayer(): Promise<void> {
  releaseTrack();
  const saving = saveProgress();
  usePlayer.setState({ item: undefined, phase: 'loading', playing: false });
  await saving;
}
