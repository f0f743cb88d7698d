import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AUDIO_CATEGORIES, type AudioCategory } from '@/core/discover/models';
import { setSubscribed, useLibrary, useSubscriptions } from '@/src/store/discover/library';
import { useOnline } from '@/src/store/sync-status';
import { space } from '@/src/theme';
import { Banner, Card, ChipChoice, Column, EmptyState, Loaded, screenPadding, SwitchRow } from '../ui';
import { AudioRow } from './audio-row';

export function LibraryView(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<AudioCategory | null>(null);
  const library = useLibrary();
  const subscribed = useSubscriptions().data ?? [];
  const online = useOnline();
  const categories = AUDIO_CATEGORIES.map((value) => ({
    value,
    title: t(`discover.categories.${value}`),
    icon: subscribed.includes(value) ? ('star' as const) : undefined,
  }));
  return (
    <FlatList
      data={library.data?.filter((item) => !category || item.category === category)}
      renderItem={({ item }) => <AudioRow item={item} />}
      contentContainerStyle={[screenPadding, { gap: space.sm }]}
      ListHeaderComponent={
        <Column>
          {!online && library.data && <Banner icon="cloud-offline-outline" message={t('common.noConnection')} />}
          <ChipChoice<AudioCategory | null>
            label={t('discover.category')}
            options={[{ value: null, title: t('discover.all') }, ...categories]}
            value={category}
            onChange={setCategory}
          />
          {category && (
            <Card list>
              <SwitchRow
                title={t('discover.subscribe')}
                subtitle={t('discover.subscribeHint')}
                value={subscribed.includes(category)}
                onChange={(on) => setSubscribed(category, on)}
              />
            </Card>
          )}
        </Column>
      }
      ListEmptyComponent={
        <Loaded query={library}>
          {() => (
            <EmptyState icon="headset-outline" title={t('discover.noAudio')} message={t('discover.noAudioHint')} />
          )}
        </Loaded>
      }
    />
  );
}
