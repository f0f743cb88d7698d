import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '@/components/tools/rows-card';
import { StockRow } from '@/components/tools/stock-row';
import { Button, EmptyState, Loaded, Screen, Section } from '@/components/ui';
import { MINUTE_MS } from '@/core/time';
import { useNow } from '@/hooks/use-now';
import { useWatchlist } from '@/src/store/tools/stocks';

const REFRESH_MS = 5 * MINUTE_MS;

export function StocksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watchlist = useWatchlist();
  const [refreshes, setRefreshes] = useState(0);
  const period = Math.floor(useNow() / REFRESH_MS) + refreshes;
  const add = { title: t('tools.stocks.add'), icon: 'add', onPress: () => navigation.navigate('StockForm') } as const;
  return (
    <Screen>
      <Loaded query={watchlist}>
        {(stocks) =>
          stocks.length ? (
            <>
              <Section
                title={t('tools.stocks.watchlist')}
                action={{ title: t('tools.stocks.refresh'), onPress: () => setRefreshes(refreshes + 1) }}
              >
                <RowsCard items={stocks} keyOf={(stock) => stock.id}>
                  {(stock) => <StockRow stock={stock} period={period} />}
                </RowsCard>
              </Section>
              <Button kind="primary" {...add} />
            </>
          ) : (
            <EmptyState
              icon="trending-up-outline"
              title={t('tools.stocks.empty')}
              message={t('tools.stocks.emptyHint')}
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
