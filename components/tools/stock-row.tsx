import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '@/core/time';
import type { WatchSymbol } from '@/core/tools/models';
import { useNow } from '@/hooks/use-now';
import { t as translate } from '@/src/i18n';
import { phoneLocale } from '@/src/platform/locale';
import { unwatchSymbol, useQuote } from '@/src/store/tools/stocks';
import { space } from '@/src/theme';
import { describeError } from '@/src/utils/errors';
import { formatNumber } from '@/src/utils/format';
import { Column, IconButton, Row, Text } from '../ui';

function describeAge(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  if (minutes < 1) return translate('tools.stocks.justNow');
  const hours = Math.floor(minutes / 60);
  const [unit, count] =
    hours >= 24
      ? (['days', Math.floor(hours / 24)] as const)
      : hours
        ? (['hours', hours] as const)
        : (['minutes', minutes] as const);
  return translate('tools.stocks.ago', { length: translate(`tools.duration.${unit}`, { count }) });
}

function formatPrice(price: number): string {
  return price.toLocaleString(phoneLocale(), { minimumFractionDigits: 2, maximumFractionDigits: price < 1 ? 4 : 2 });
}

/** The last price stays, with its age, when a new one cannot be had. */
export function StockRow({ stock, period }: { stock: WatchSymbol; period: number }): ReactElement {
  const { t } = useTranslation();
  const { id, symbol, lastPrice, changePct, fetchedAt } = stock;
  const now = useNow();
  const quote = useQuote(id, symbol, period);
  return (
    <Row style={styles.row}>
      <Column grow gap="none">
        <Text variant="strong">{symbol}</Text>
        {!!fetchedAt && (
          <Text variant="caption" tone="muted">
            {describeAge(now - Date.parse(fetchedAt))}
          </Text>
        )}
        <Text variant="caption" tone={quote.status === 'error' ? 'warning' : 'muted'}>
          {quote.status === 'error' ? describeError(quote.error) : (quote.data?.credit ?? t('common.loading'))}
        </Text>
      </Column>
      <Column gap="none" style={styles.figures}>
        {lastPrice !== null && <Text variant="strong">{formatPrice(lastPrice)}</Text>}
        {changePct !== null && (
          <Text variant="label" tone={changePct < 0 ? 'danger' : 'success'}>
            {`${changePct < 0 ? '−' : '+'}${formatNumber(Math.abs(changePct), 2)}%`}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        tone="muted"
        label={t('tools.remove', { name: symbol })}
        onPress={() => unwatchSymbol(stock)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  figures: { alignItems: 'flex-end' },
});
