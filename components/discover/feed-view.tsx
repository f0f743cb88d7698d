import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TIP_TIME } from '@/core/discover/rules';
import { useToday } from '@/hooks/use-now';
import { useLibrary, useSubscriptions } from '@/src/store/discover/library';
import { setWantsDailyTip, useDailyTip, useTipFeed, useWantsDailyTip } from '@/src/store/discover/tips';
import { formatClock, formatDay } from '@/src/utils/format';
import { Card, Column, Divider, EmptyState, Loaded, screenPadding, Section, SwitchRow } from '../ui';
import { AudioRow } from './audio-row';
import { TipText } from './tip-text';

const LEADING_ITEMS = 3;

function FeedLead({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const subscribed = useSubscriptions().data ?? [];
  const leading = (useLibrary().data ?? []).filter(({ category }) => subscribed.includes(category));
  const daily = useDailyTip(today).data;
  const wantsDailyTip = useWantsDailyTip().data ?? true;
  return (
    <Column gap="md">
      {leading.length > 0 && (
        <Section icon="star-outline" title={t('discover.fromSubscriptions')}>
          {leading.slice(0, LEADING_ITEMS).map((item) => (
            <AudioRow key={item.id} item={item} />
          ))}
        </Section>
      )}
      <Card list={!daily?.isBundled}>
        {daily?.isBundled && (
          <>
            <TipText caption={t('discover.todaysTip')} title={daily.title} body={daily.body} />
            <Divider />
          </>
        )}
        <SwitchRow
          title={t('discover.dailyTip', { time: formatClock(TIP_TIME) })}
          value={wantsDailyTip}
          onChange={setWantsDailyTip}
        />
      </Card>
      <Section icon="newspaper-outline" title={t('discover.fromEditors')} />
    </Column>
  );
}

export function FeedView(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tips = useTipFeed(today);
  return (
    <FlatList
      data={tips.data}
      renderItem={({ item }) => (
        <Card>
          <TipText caption={formatDay(item.publishOn)} title={item.title} body={item.body} />
        </Card>
      )}
      contentContainerStyle={screenPadding}
      ListHeaderComponent={<FeedLead today={today} />}
      ListEmptyComponent={
        <Loaded query={tips}>
          {() => <EmptyState icon="bulb-outline" title={t('discover.noTips')} message={t('discover.noTipsHint')} />}
        </Loaded>
      }
    />
  );
}
