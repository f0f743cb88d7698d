import { useEffect, useRef, type ReactElement } from 'react';
import { colors, TOUCH_TARGET } from '@/src/theme';
import type { SliderProps } from './slider-type';

/** The browser's own slider, because the library's web version takes no keyboard input. */
export function Slider({ label, valueText, onChange, onCommit, ...rest }: SliderProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const element = input.current;
    // React's onChange fires during the drag; only the DOM's own marks the release.
    const commit = (): void => onCommit?.(Number(element?.value));
    element?.addEventListener('change', commit);
    return () => element?.removeEventListener('change', commit);
  }, [onCommit]);
  return (
    <input
      {...rest}
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onChange(Number(target.value))}
      style={{ width: '100%', height: TOUCH_TARGET, margin: 0, accentColor: colors.accent, colorScheme: 'dark' }}
    />
  );
}
