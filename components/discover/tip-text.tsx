import type { ReactElement } from 'react';
import { Icon, Row, Text } from '../ui';

/** The inside of a tip's card. */
export function TipText({ caption, title, body }: { caption: string; title: string; body: string }): ReactElement {
  return (
    <>
      <Row>
        <Icon name="bulb-outline" size={18} tone="accent" />
        <Text variant="label" tone="accent">
          {caption}
        </Text>
      </Row>
      <Text variant="strong">{title}</Text>
      <Text tone="muted">{body}</Text>
    </>
  );
}
