import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TipForm } from '@/components/discover/tip-form';
import { EditedEntry } from '@/components/discover/edited-entry';
import { useAllTips } from '@/src/store/discover/editor';

export function TipFormScreen({ route }: StaticScreenProps<{ id: string } | undefined>): ReactElement {
  const query = useAllTips();
  const id = route.params?.id;
  if (!id) return <TipForm />;
  return (
    <EditedEntry id={id} query={query}>
      {(tip) => <TipForm tip={tip} />}
    </EditedEntry>
  );
}
