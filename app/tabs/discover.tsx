import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeedView } from '@/components/discover/feed-view';
import { LibraryView } from '@/components/discover/library-view';
import { TabScreen } from '@/components/shell/tab-screen';
import { Segmented } from '@/components/ui';
import { useToday } from '@/hooks/use-now';
import { refreshDiscover } from '@/src/store/discover/service';
import { space } from '@/src/theme';

const VIEWS = ['feed', 'library'] as const;

export function DiscoverTab({ route }: StaticScreenProps<{ view?: (typeof VIEWS)[number] } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'feed';
  const isFocused = useIsFocused();
  const today = useToday();

  useEffect(() => {
    if (isFocused) refreshDiscover();
  }, [isFocused, today, view]);

  return (
    <TabScreen fixed title={t('common.tabs.discover')} subtitle={t('discover.subtitle')}>
      <View style={styles.switcher}>
        <Segmented
          label={t('discover.views')}
          options={VIEWS.map((value) => ({ value, title: t(`discover.${value}`) }))}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Discover', params: { view: next } })}
        />
      </View>
      {view === 'feed' ? <FeedView /> : <LibraryView />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
