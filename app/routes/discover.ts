import { t } from '@/src/i18n';
import { AudioFormScreen } from '../discover/audio-form';
import { AudioListScreen } from '../discover/audio-list';
import { PlayerScreen } from '../discover/player';
import { TipFormScreen } from '../discover/tip-form';
import { TipListScreen } from '../discover/tip-list';
import { formOptions } from './options';

export const discoverRoutes = {
  Player: { screen: PlayerScreen, linking: 'player', options: { title: t('discover.player') } },
  EditorTips: { screen: TipListScreen, linking: 'editor/tips', options: { title: t('discover.tips') } },
  TipForm: { screen: TipFormScreen, linking: 'editor/tip', options: formOptions(t('discover.editor.tip')) },
  EditorAudio: { screen: AudioListScreen, linking: 'editor/audio', options: { title: t('discover.library') } },
  AudioForm: {
    screen: AudioFormScreen,
    linking: 'editor/audio-item',
    options: formOptions(t('discover.editor.audioItem')),
  },
};
