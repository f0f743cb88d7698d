import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '@/src/store/discover/library';
import { togglePlay, usePlayer } from '@/src/store/discover/player';
import { formatStopwatch } from '@/src/utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';

export function AudioRow({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const { id, title, category, durationSec, positionSec } = item;
  const playing = usePlayer((player) => player.playing && player.item?.id === id);
  const length = positionSec
    ? t('discover.left', { time: formatStopwatch(Math.max(0, durationSec - positionSec)) })
    : formatStopwatch(durationSec);
  return (
    <Card label={t(playing ? 'discover.pauseItem' : 'discover.playItem', { title })} onPress={() => togglePlay(item)}>
      <Row gap="md">
        <Icon name={playing ? 'pause-circle' : 'play-circle'} size={40} tone="accent" />
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {t(`discover.categories.${category}`)} · {length}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
