export interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange(value: number): void;
  /** When the user lets go. */
  onCommit?(value: number): void;
}
