import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '@/core/tools/cities';
import { useCitySearch } from '@/src/store/tools/place';
import { Column, EmptyState, ListRow, Loaded, SearchField } from '../ui';
import { RowsCard } from './rows-card';

export function regionOf({ name, region, country }: City): string {
  return [region !== name && region, country].filter(Boolean).join(', ');
}

export function CityPicker({ onPick }: { onPick(city: City): unknown }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const results = useCitySearch(search);
  return (
    <Column gap="md">
      <SearchField label={t('tools.city.search')} value={search} onChange={setSearch} />
      <Loaded query={results}>
        {(cities) =>
          cities.length ? (
            <RowsCard items={cities} keyOf={({ name, lat, lon }) => `${name},${lat},${lon}`}>
              {(city) => <ListRow title={city.name} subtitle={regionOf(city)} onPress={() => onPick(city)} />}
            </RowsCard>
          ) : (
            <EmptyState icon="search-outline" title={t('tools.city.none')} message={t('tools.city.noneHint')} />
          )
        }
      </Loaded>
    </Column>
  );
}
