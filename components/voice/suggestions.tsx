import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askAssistant, useRecentTurns } from '@/src/store/voice/conversation';
import { Chip, Column, ListRow, Row, Text } from '../ui';

const EXAMPLES = ['desk', 'task', 'day', 'water'] as const;

export function Suggestions(): ReactElement {
  const { t } = useTranslation();
  const recent = useRecentTurns().data ?? [];
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {t('voice.examplesTitle')}
      </Text>
      <Row wrap gap="xs">
        {EXAMPLES.map((name) => t(`voice.examples.${name}`)).map((words) => (
          <Chip key={words} title={words} onPress={() => askAssistant(words)} />
        ))}
      </Row>
      {recent.length > 0 && (
        <Text variant="label" tone="muted">
          {t('voice.recent')}
        </Text>
      )}
      {recent.map((turn) => (
        <ListRow
          key={turn.id}
          icon="time-outline"
          title={turn.transcript}
          subtitle={turn.reply}
          onPress={() => askAssistant(turn.transcript)}
        />
      ))}
    </Column>
  );
}
