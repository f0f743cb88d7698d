import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Press } from './press';
import { Text } from './text';

interface Content {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, subtitle, icon, tone }: Content): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <Column grow gap="none">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends Content {
  onPress?(): unknown;
  /** Replaces the chevron. It sits outside the row's own target, so it may be a control. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  return (
    <Row>
      {onPress ? (
        <Press
          label={[content.title, content.subtitle].filter(Boolean).join(', ')}
          onPress={onPress}
          style={[styles.row, styles.grow]}
        >
          <RowContent {...content} />
          {trailing === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Press>
      ) : (
        <View style={[styles.row, styles.grow]}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </Row>
  );
}

interface Toggled {
  value: boolean;
  onChange(value: boolean): unknown;
}

// Drawn here because the platform's switch is under 44 points, and a second control inside a row's target.
function Track({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

export function Switch({ label, value, onChange }: Toggled & { label: string }): ReactElement {
  return (
    <Press role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Track on={value} />
    </Press>
  );
}

export function SwitchRow({ value, onChange, ...content }: Content & Toggled): ReactElement {
  return (
    <Press role="switch" label={content.title} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <RowContent {...content} />
      <Track on={value} />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56, paddingVertical: space.sm },
  grow: { flex: 1, minWidth: 0 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.text },
});
