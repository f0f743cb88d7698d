import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MemoEditor } from '@/components/plan/memo-editor';
import { PlanRecordGone } from '@/components/plan/record-gone';
import { Loaded } from '@/components/ui';
import { useMemoRecord } from '@/src/store/plan/memos';

export function MemoScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useMemoRecord(route.params.id);
  return (
    <Loaded query={query}>{(memo) => (memo ? <MemoEditor key={memo.id} memo={memo} /> : <PlanRecordGone />)}</Loaded>
  );
}
