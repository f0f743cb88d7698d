import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Loaded, TextField } from '@/components/ui';
import { GOAL_KINDS, type Goals } from '@/core/health/goals';
import { unitFor } from '@/core/health/kinds';
import { unitSymbol } from '@/core/units';
import { useForm } from '@/hooks/use-form';
import { useUnits } from '@/src/store/account/current';
import { goalValues, saveGoals, useGoals } from '@/src/store/health/goals';

function GoalsForm({ goals }: { goals: Goals }): ReactElement {
  const { t } = useTranslation();
  const [system] = useState(useUnits());
  const [opened] = useState(() => goalValues(goals, system));
  const form = useForm(opened, (values) => saveGoals(values, opened, system));
  return (
    <FormScreen form={form}>
      {GOAL_KINDS.map((kind) => (
        <TextField
          key={kind}
          {...form.field(kind)}
          label={t(`health.goals.${kind}`, { unit: unitSymbol(unitFor(kind, system)) })}
          hint={kind === 'weight' ? t('health.goals.optional') : undefined}
          inputMode="decimal"
          onSubmitEditing={form.submit}
        />
      ))}
    </FormScreen>
  );
}

export function GoalsScreen(): ReactElement {
  return <Loaded query={useGoals()}>{(goals) => <GoalsForm goals={goals} />}</Loaded>;
}
