import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CityPicker } from '@/components/tools/city-picker';
import { ForecastView } from '@/components/tools/forecast-view';
import { Banner, Button, Loaded, Screen, Section } from '@/components/ui';
import type { City } from '@/core/tools/cities';
import { showError } from '@/src/store/feedback';
import { chooseCity, followPhone, usePlace } from '@/src/store/tools/place';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePlace();
  const [changing, setChanging] = useState(false);
  const [refused, setRefused] = useState(false);
  const isFirstVisit = query.status === 'ready' && !query.data;

  useEffect(() => {
    if (isFirstVisit) followPhone().then((found) => setRefused(!found), showError);
  }, [isFirstVisit]);

  async function locate(): Promise<void> {
    const found = await followPhone();
    setRefused(!found);
    if (found) setChanging(false);
  }

  async function pick(city: City): Promise<void> {
    await chooseCity(city);
    setChanging(false);
  }

  return (
    <Screen>
      <Loaded query={query}>
        {(place) =>
          place && !changing ? (
            <>
              <Section
                icon="location-outline"
                title={place.name ?? t('tools.weather.here')}
                action={{ title: t('tools.city.change'), onPress: () => setChanging(true) }}
              />
              <ForecastView key={place.name} place={place} />
            </>
          ) : (
            <>
              <Section
                title={t('tools.city.choose')}
                action={place && { title: t('common.cancel'), onPress: () => setChanging(false) }}
              />
              {refused && <Banner tone="accent" message={t('tools.weather.noLocation')} />}
              <Button icon="navigate-outline" title={t('tools.weather.useLocation')} onPress={locate} />
              <CityPicker onPick={pick} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
