import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerControls } from '@/components/discover/player-controls';
import { EmptyState, Screen } from '@/components/ui';
import { usePlayer } from '@/src/store/discover/player';

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = usePlayer((player) => player.item);
  const browse = (): void =>
    navigation.navigate('Tabs', { screen: 'Discover', params: { view: 'library' } }, { pop: true });
  return (
    <Screen>
      {item ? (
        <PlayerControls item={item} />
      ) : (
        <EmptyState
          icon="headset-outline"
          title={t('discover.nothingPlaying')}
          action={{ title: t('discover.browse'), onPress: browse }}
        />
      )}
    </Screen>
  );
}
