import { audioItemModel, type AudioItem } from '@/core/discover/models';
import { pickAudio } from '@/core/discover/rules';
import { t } from '../../i18n';
import type { Resolution, VoiceActions } from '../voice/action';
import { lastUnfinished, subscriptions } from './library';
import { pause, play, usePlayer } from './player';
import { refresh } from './published';

async function start(item: AudioItem | undefined, otherwise: string): Promise<Resolution> {
  if (item) await play(item);
  return { chips: [], say: item ? t('discover.voice.playing', { title: item.title }) : otherwise };
}

export const discoverActions: VoiceActions<'playAudio'> = {
  async playAudio({ action, ...wish }) {
    const { item, playing } = usePlayer.getState();
    if (action === 'pause') {
      await pause();
      return { chips: [], say: t(playing ? 'discover.voice.paused' : 'discover.nothingPlaying') };
    }
    if (action === 'resume') return start(item ?? (await lastUnfinished()), t('discover.voice.nothingToResume'));
    const library = await refresh<AudioItem>(audioItemModel);
    return start(pickAudio(wish, library, await subscriptions()), t('discover.voice.notFound'));
  },
};
