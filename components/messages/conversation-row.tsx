import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/use-now';
import type { ConversationSummary } from '@/src/store/messages/conversations';
import { formatDay, formatTime, localDate } from '@/src/utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';
import { UnreadBadge } from './unread-badge';

export function ConversationRow({ id, title, isGroup, last, unread, hasUnsent }: ConversationSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const preview = hasUnsent ? t('messages.hasUnsent') : (last?.text ?? t('messages.noMessages'));
  const label = [title, unread && t('messages.unread', { count: unread }), preview].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={() => navigation.navigate('Thread', { id })}>
      <Row gap="md">
        <Icon name={isGroup ? 'people-circle' : 'person-circle'} size={40} tone={unread ? 'accent' : 'muted'} />
        <Column grow gap="xs">
          <Row>
            <Text variant="strong" numberOfLines={1} style={styles.grow}>
              {title}
            </Text>
            {last && (
              <Text variant="caption" tone="muted">
                {localDate(last.sentAt) === today ? formatTime(last.sentAt) : formatDay(last.sentAt)}
              </Text>
            )}
          </Row>
          <Row>
            <Text tone={hasUnsent ? 'danger' : unread ? 'text' : 'muted'} numberOfLines={1} style={styles.grow}>
              {preview}
            </Text>
            <UnreadBadge count={unread} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
