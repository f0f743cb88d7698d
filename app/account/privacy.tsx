import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, Text } from '@/components/ui';

const TOPICS = ['records', 'voice', 'location', 'crashes', 'leaving'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`account.privacyTopics.${topic}.title`)}>
          <Text tone="muted">{t(`account.privacyTopics.${topic}.body`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
