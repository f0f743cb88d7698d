import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Destination } from '@/components/tools/destination';
import { Button, Card, EmptyState, Loaded, Screen, Text } from '@/components/ui';
import type { CommuteReminder } from '@/core/tools/models';
import { useCommutes } from '@/src/store/tools/commutes';
import { describeDays } from '@/src/store/tools/wording';
import { formatClock } from '@/src/utils/format';

function CommuteCard({ id, label, leaveBy, days, lat, lon }: CommuteReminder): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = `${t('tools.commute.leaveAt', { time: formatClock(leaveBy) })} · ${describeDays(days)}`;
  return (
    <Card label={`${label}, ${when}`} onPress={() => navigation.navigate('CommuteForm', { id })}>
      <Text variant="heading">{label}</Text>
      <Text>{when}</Text>
      <Destination lat={lat} lon={lon} />
    </Card>
  );
}

export function CommutesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCommutes();
  const add = {
    title: t('tools.commute.add'),
    icon: 'add',
    onPress: () => navigation.navigate('CommuteForm'),
  } as const;
  return (
    <Screen>
      <Loaded query={query}>
        {(commutes) =>
          commutes.length ? (
            <>
              {commutes.map((commute) => (
                <CommuteCard key={commute.id} {...commute} />
              ))}
              <Button kind="primary" {...add} />
            </>
          ) : (
            <EmptyState
              icon="car-outline"
              title={t('tools.commute.empty')}
              message={t('tools.commute.emptyHint')}
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
