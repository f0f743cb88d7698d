import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/use-now';
import { useDailyTip } from '@/src/store/discover/tips';
import { Card } from '../ui';
import { TipText } from './tip-text';

export function TipCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tip = useDailyTip(useToday()).data;
  if (!tip) return null;
  const caption = t('discover.todaysTip');
  return (
    <Card
      label={`${caption}: ${tip.title}. ${tip.body}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Discover', params: { view: 'feed' } })}
    >
      <TipText caption={caption} title={tip.title} body={tip.body} />
    </Card>
  );
}
