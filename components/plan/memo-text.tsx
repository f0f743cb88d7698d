import { useState, type ComponentProps, type ReactElement } from 'react';
import { describeError } from '@/src/utils/errors';
import { Column, Input, Text } from '../ui';

interface Props extends Pick<ComponentProps<typeof Input>, 'label' | 'style' | 'autoFocus'> {
  saved: string;
  save(text: string): Promise<unknown>;
  onDone?(): void;
}

/** Saves as it is typed, so there is nothing to lose on leaving. Text that is refused stays, with the reason. */
export function MemoText({ saved, save, onDone, ...input }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();

  function change(text: string): void {
    setTyped(text);
    save(text).then(
      () => setError(undefined),
      (problem: unknown) => setError(describeError(problem)),
    );
  }

  function finish(): void {
    if (error) return;
    setTyped(undefined);
    onDone?.();
  }

  return (
    <Column grow gap="xs">
      <Input {...input} value={typed ?? saved} onChange={change} onBlur={finish} enterKeyHint="done" />
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}
