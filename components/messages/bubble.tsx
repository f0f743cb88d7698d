import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ThreadMessage } from '@/src/store/messages/conversations';
import { deliver, discardUnsent, useSending } from '@/src/store/messages/unsent';
import { colors, radius, space } from '@/src/theme';
import { formatDay, formatTime } from '@/src/utils/format';
import { Button, Column, Row, Text } from '../ui';

export function Bubble({ message, opensDay }: { message: ThreadMessage; opensDay: boolean }): ReactElement {
  const { t } = useTranslation();
  const { id, updatedAt, conversationId, text, isMine, senderName } = message;
  const unsent = { id, updatedAt, conversationId, text };
  const isSending = useSending(({ ids }) => ids.includes(id));
  const state = message.state === 'failed' && isSending ? 'sending' : message.state;
  const failed = state === 'failed';
  return (
    <Column gap="xs" style={styles.item}>
      {opensDay && (
        <Text variant="label" tone="muted" center style={styles.day}>
          {formatDay(updatedAt)}
        </Text>
      )}
      <View style={[styles.bubble, isMine && styles.mine, failed && styles.failed]}>
        {!!senderName && (
          <Text variant="label" tone="accent">
            {senderName}
          </Text>
        )}
        <Text selectable>{text}</Text>
        <Text variant="caption" tone={failed ? 'danger' : 'muted'} style={styles.end} aria-live="polite">
          {formatTime(updatedAt)}
          {isMine && ` · ${t(`messages.state.${state}`)}`}
        </Text>
      </View>
      {failed && (
        <Row style={styles.end}>
          <Button kind="quiet" title={t('common.delete')} onPress={() => discardUnsent(unsent)} />
          <Button icon="refresh" title={t('common.retry')} onPress={() => deliver(unsent)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.md, paddingVertical: space.xs },
  day: { paddingVertical: space.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.raised,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.accentSoft },
  failed: { backgroundColor: colors.dangerSoft },
  end: { alignSelf: 'flex-end' },
});
