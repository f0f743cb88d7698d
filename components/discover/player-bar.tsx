import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closePlayer, togglePlay, usePlayer } from '@/src/store/discover/player';
import { formatStopwatch } from '@/src/utils/format';
import { navigation } from '@/src/utils/navigation';
import { BarButton, FloatingBar } from '../ui';

export function PlayerBar(): ReactElement | null {
  const { t } = useTranslation();
  const { item, phase, playing, positionSec, durationSec } = usePlayer();
  if (!item) return null;
  const value = {
    loading: t('common.loading'),
    failed: t('discover.couldNotPlay'),
    ready: `${formatStopwatch(positionSec)} / ${formatStopwatch(durationSec)}`,
  }[phase];
  return (
    <FloatingBar caption={item.title} value={value} onPress={() => navigation.navigate('Player')}>
      <BarButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'discover.pause' : 'discover.play')}
        onPress={() => togglePlay(item)}
      />
      <BarButton icon="close" label={t('discover.closePlayer')} onPress={closePlayer} />
    </FloatingBar>
  );
}
