export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  invalid: boolean;
  onChange(value: string): void;
}
