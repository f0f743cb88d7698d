import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ConversationRow } from '@/components/messages/conversation-row';
import { Banner, EmptyState, IconButton, Loaded, screenPadding } from '@/components/ui';
import { useConversations } from '@/src/store/messages/conversations';
import { useOnline } from '@/src/store/sync-status';
import { space } from '@/src/theme';

export function NewChatButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="create-outline"
      tone="accent"
      label={t('messages.newChat')}
      onPress={() => navigation.navigate('NewChat')}
    />
  );
}

export function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useConversations();
  const online = useOnline();
  return (
    <FlatList
      data={conversations.data}
      renderItem={({ item }) => <ConversationRow {...item} />}
      contentContainerStyle={[screenPadding, { gap: space.sm }]}
      ListHeaderComponent={online ? null : <Banner icon="cloud-offline-outline" message={t('common.noConnection')} />}
      ListEmptyComponent={
        <Loaded query={conversations}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('messages.empty')}
              message={t('messages.emptyHint')}
              action={{ title: t('messages.findColleague'), onPress: () => navigation.navigate('NewChat') }}
            />
          )}
        </Loaded>
      }
    />
  );
}
