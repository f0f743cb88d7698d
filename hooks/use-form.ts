import { useRef, useState } from 'react';
import type { FieldErrors } from '@/core/errors';
import { reportCrash } from '@/src/platform/crash-reports';
import { describeError, fieldErrorsOf, isExpected } from '@/src/utils/errors';

export interface FormStatus {
  dirty: boolean;
  busy: boolean;
  finished: boolean;
  /** Why saving failed, when no field can show it. */
  failure?: string;
  submit(): Promise<void>;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  errors: Partial<FieldErrors>;
  set(changes: Partial<Values>): void;
  /** Props for one input. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error?: string };
  /** Ends the form without saving, as after a delete. */
  finish(): void;
}

/** The rules stay in the model: `save` throws its field errors, or returns false to keep the form open. */
export function useForm<Values extends object>(
  initial: Values,
  save: (values: Values) => Promise<unknown>,
): Form<Values> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [problem, setProblem] = useState<{ errors: FieldErrors; failure?: string }>();
  const [stage, setStage] = useState<'editing' | 'busy' | 'finished'>('editing');
  const saving = useRef(false);

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    setProblem(undefined);
  }

  function explain(error: unknown): false {
    if (!isExpected(error)) reportCrash(error);
    const errors = fieldErrorsOf(error) ?? {};
    const isBesideField = Object.keys(errors).some((name) => name in values);
    setProblem({ errors, failure: isBesideField ? undefined : describeError(error) });
    return false;
  }

  async function submit(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setStage('busy');
    const result = await Promise.resolve(values).then(save).catch(explain);
    saving.current = false;
    setStage(result === false ? 'editing' : 'finished');
  }

  return {
    values,
    errors: problem?.errors ?? {},
    failure: problem?.failure,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    busy: stage === 'busy',
    finished: stage === 'finished',
    set,
    submit,
    finish: () => setStage('finished'),
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: problem?.errors[name],
    }),
  };
}
