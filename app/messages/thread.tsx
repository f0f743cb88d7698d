import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ThreadView } from '@/components/messages/thread-view';
import { EmptyState, Loaded, Screen } from '@/components/ui';
import { markRead, useThread } from '@/src/store/messages/conversations';
import { useOnline } from '@/src/store/sync-status';

const PAGE = 50;

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function ThreadScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const [limit, setLimit] = useState(PAGE);
  const query = useThread(id, limit);
  const thread = query.data;
  const { title, unreadUpTo } = thread ?? {};
  const online = useOnline();
  const isInFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const isSeen = useIsFocused() && isInFront;

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  useEffect(() => {
    if (unreadUpTo && isSeen && online) void markRead(id, unreadUpTo);
  }, [id, unreadUpTo, isSeen, online]);

  if (thread) return <ThreadView id={id} thread={thread} onOlder={() => setLimit(thread.messages.length + PAGE)} />;
  return (
    <Screen>
      <Loaded query={query}>
        {() => (
          <EmptyState icon="chatbubbles-outline" title={t('messages.notHere')} message={t('messages.notHereHint')} />
        )}
      </Loaded>
    </Screen>
  );
}
