import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversations } from '@/src/store/messages/conversations';
import { IconButton } from '../ui';
import { UnreadBadge } from './unread-badge';

export function MessagesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useConversations().data?.reduce((total, { unread }) => total + unread, 0) ?? 0;
  return (
    <View>
      <IconButton
        icon="chatbubbles-outline"
        label={count ? t('messages.titleUnread', { count }) : t('messages.title')}
        onPress={() => navigation.navigate('Messages')}
      />
      <View style={styles.corner}>
        <UnreadBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
