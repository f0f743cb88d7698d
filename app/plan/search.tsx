import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchResults } from '@/components/plan/search-results';
import { Screen, SearchField } from '@/components/ui';
import { useSettled } from '@/hooks/use-settled';

const TYPING_PAUSE_MS = 80;

export function PlanSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSettled(text.trim(), TYPING_PAUSE_MS);
  return (
    <Screen>
      <SearchField autoFocus label={t('plan.search.label')} value={text} onChange={setText} />
      <SearchResults search={search} />
    </Screen>
  );
}
