import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '@/src/store/live';
import { EmptyState, Loaded, Screen } from '../ui';

interface Props<Entry> {
  id: string;
  query: Live<Entry[]>;
  children(entry: Entry): ReactElement;
}

/** Holds the entry once it is found, so that a reload or its deletion never takes the form away. */
export function EditedEntry<Entry extends { id: string }>({ id, query, children }: Props<Entry>): ReactElement {
  const { t } = useTranslation();
  const [held, setHeld] = useState<Entry>();
  const entry = held ?? query.data?.find((other) => other.id === id);
  if (entry !== held) setHeld(entry);
  if (entry) return children(entry);
  return (
    <Screen>
      <Loaded query={query}>{() => <EmptyState icon="trash-outline" title={t('common.gone')} />}</Loaded>
    </Screen>
  );
}
