import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Card, Divider } from '../ui';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  children(item: Item, index: number): ReactNode;
}

export function RowsCard<Item>({ items, keyOf, children }: Props<Item>): ReactElement {
  return (
    <Card list>
      {items.map((item, index) => (
        <Fragment key={keyOf(item)}>
          {index > 0 && <Divider />}
          {children(item, index)}
        </Fragment>
      ))}
    </Card>
  );
}
