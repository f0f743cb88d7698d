import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AudioItem } from '@/core/discover/models';
import { play, seekTo, setSpeed, togglePlay, usePlayer } from '@/src/store/discover/player';
import { attempt } from '@/src/store/feedback';
import { useOnline } from '@/src/store/sync-status';
import { space } from '@/src/theme';
import { formatNumber, formatStopwatch } from '@/src/utils/format';
import { Banner, Button, Card, ChipChoice, Column, Field, Icon, IconButton, Row, Slider, Text } from '../ui';

const SPEEDS = [0.75, 1, 1.25, 1.5, 2];
const SKIP_SEC = 15;

export function PlayerControls({ item }: { item: AudioItem }): ReactElement {
  const { t } = useTranslation();
  const { phase, playing, positionSec, durationSec, speed } = usePlayer();
  const online = useOnline();
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? positionSec;

  function letGo(seconds: number): void {
    void attempt(() => seekTo(seconds));
    setDragged(undefined);
  }

  return (
    <>
      <Card style={styles.cover}>
        <Icon name="headset" size={72} tone="accent" />
        <Text variant="heading" center>
          {item.title}
        </Text>
        <Text tone="muted">{t(`discover.categories.${item.category}`)}</Text>
      </Card>
      {phase === 'failed' && (
        <Banner
          tone="danger"
          message={t(online ? 'discover.couldNotPlayHint' : 'common.noConnection')}
          action={{ title: t('common.retry'), onPress: () => play(item) }}
        />
      )}
      <Column gap="none">
        <Slider
          label={t('discover.position')}
          value={Math.floor(shown)}
          valueText={formatStopwatch(shown)}
          min={0}
          max={Math.ceil(durationSec)}
          step={1}
          onChange={setDragged}
          onCommit={letGo}
        />
        <Row style={styles.times}>
          <Text variant="caption" tone="muted">
            {formatStopwatch(shown)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatStopwatch(durationSec)}
          </Text>
        </Row>
      </Column>
      <Row gap="md">
        <IconButton
          icon="play-back"
          label={t('discover.skipBack', { count: SKIP_SEC })}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <Button
          kind="primary"
          icon={playing ? 'pause' : 'play'}
          title={t(playing ? 'discover.pause' : 'discover.play')}
          label={t(playing ? 'discover.pauseItem' : 'discover.playItem', { title: item.title })}
          busy={phase === 'loading'}
          onPress={() => togglePlay(item)}
          style={styles.grow}
        />
        <IconButton
          icon="play-forward"
          label={t('discover.skipForward', { count: SKIP_SEC })}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
      </Row>
      <Field label={t('discover.speed')}>
        <ChipChoice
          label={t('discover.speed')}
          options={SPEEDS.map((value) => ({ value, title: `${formatNumber(value, 2)}×` }))}
          value={speed}
          onChange={setSpeed}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', padding: space.xl },
  times: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
