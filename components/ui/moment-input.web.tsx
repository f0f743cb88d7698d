import { useState, type CSSProperties, type ReactElement } from 'react';
import { colors, radius } from '@/src/theme';
import { inputStyles } from './field';
import type { MomentInputProps } from './moment-input-type';

export function MomentInput({ mode, label, value, invalid, onChange }: MomentInputProps): ReactElement {
  // A half-typed value, such as the year 0002, stays here until it is whole.
  const [typing, setTyping] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      value={typing ?? value ?? ''}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={({ target }) => {
        const isWhole = target.value !== '' && target.validity.valid;
        setTyping(isWhole ? undefined : target.value);
        if (isWhole) onChange(target.value);
      }}
      onBlur={() => setTyping(undefined)}
      style={{ ...box, borderColor: invalid ? colors.dangerText : colors.border }}
    />
  );
}

const box: CSSProperties = {
  ...inputStyles.text,
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  height: 48,
  padding: '0 10px',
  borderRadius: radius.md,
  borderWidth: 1,
  borderStyle: 'solid',
  backgroundColor: colors.card,
  colorScheme: 'dark',
};
