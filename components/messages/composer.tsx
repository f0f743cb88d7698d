import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@/core/messages/models';
import { showError } from '@/src/store/feedback';
import { setDraft, useDrafts } from '@/src/store/messages/drafts';
import { sendMessage } from '@/src/store/messages/unsent';
import { colors, radius, space } from '@/src/theme';
import { Column, IconButton, Input, Row, Text } from '../ui';

export function Composer({ conversationId, onSent }: { conversationId: string; onSent(): void }): ReactElement {
  const { t } = useTranslation();
  const text = useDrafts((drafts) => drafts[conversationId] ?? '');
  const length = text.trim().length;
  const excess = length - MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && excess <= 0;

  function send(): void {
    if (!canSend) return;
    setDraft(conversationId, '');
    sendMessage(conversationId, text).then(onSent, (error: unknown) => {
      setDraft(conversationId, text);
      showError(error);
    });
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {excess > 0 && (
        <Text variant="caption" tone="danger" role="alert">
          {t('messages.tooLong', { count: excess })}
        </Text>
      )}
      <Row>
        <Input
          label={t('messages.message')}
          placeholder={t('messages.message')}
          value={text}
          onChange={(typed) => setDraft(conversationId, typed)}
          multiline
          // A browser's box does not grow with its text, and its Enter key sends.
          {...(Platform.OS === 'web' && { numberOfLines: 1 + Math.min(3, Math.floor(text.length / 32)) })}
          onKeyPress={(event) => {
            const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
            if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
            event.preventDefault();
            send();
          }}
          style={styles.input}
        />
        <IconButton filled icon="arrow-up" label={t('messages.send')} disabled={!canSend} onPress={send} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.md, paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
  input: { flex: 1, maxHeight: 120, borderRadius: radius.xl },
});
