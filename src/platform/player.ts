import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

// A phone's player can wait for ever on an address that never answers.
const LOAD_TIMEOUT_MS = 20_000;

export interface TrackEvents {
  /** `durationSec` is 0 where the file does not say. */
  onReady(durationSec: number): void;
  onPosition(seconds: number): void;
  /** Also when the lock screen, a headset or a call caused it. */
  onPlaying(playing: boolean): void;
  onEnd(): void;
  onError(): void;
}

export interface Track {
  play(): Promise<void>;
  pause(): void;
  seek(seconds: number): Promise<void>;
  setSpeed(speed: number): void;
  release(): void;
}

/** Use the track only after `onReady`. */
export function openTrack(uri: string, title: string, events: TrackEvents): Track {
  const player = createAudioPlayer({ uri });
  const deadline = setTimeout(events.onError, LOAD_TIMEOUT_MS);
  let [ready, playing, wanted] = [false, false, false];

  function follow(status: AudioStatus): void {
    if (status.error) return events.onError();
    if (!status.isLoaded) return;
    if (!ready) {
      ready = true;
      clearTimeout(deadline);
      player.setActiveForLockScreen(true, { title });
      return events.onReady(Number.isFinite(status.duration) ? status.duration : 0);
    }
    if (status.didJustFinish) {
      playing = false;
      return events.onEnd();
    }
    if (status.playing) events.onPosition(status.currentTime);
    if (status.playing !== playing && !status.isBuffering) events.onPlaying((playing = status.playing));
  }

  const subscription = player.addListener('playbackStatusUpdate', follow);
  return {
    async play() {
      wanted = true;
      // The microphone leaves the session in recording mode.
      await setAudioModeAsync({
        allowsRecording: false,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      if (wanted) player.play();
    },
    pause() {
      wanted = false;
      player.pause();
    },
    seek: (seconds) => player.seekTo(seconds),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    release() {
      wanted = false;
      clearTimeout(deadline);
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
    },
  };
}
