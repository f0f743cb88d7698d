import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/core/tools/weather';
import { useNow } from '@/hooks/use-now';
import { useUnits } from '@/src/store/account/current';
import { usePlace } from '@/src/store/tools/place';
import { useForecast } from '@/src/store/tools/weather';
import { describeError } from '@/src/utils/errors';
import { Card, Column, Icon, Row, Text, type IconName } from '../ui';
import { FORECAST_REFRESH_MS, formatDegrees, skyLook } from './weather-look';

function Summary({ icon, title, lines }: { icon: IconName; title: string; lines: string[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card label={[title, ...lines].join(', ')} onPress={() => navigation.navigate('Weather')}>
      <Row gap="md">
        <Icon name={icon} size={32} tone="accent" />
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="caption" tone="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Card>
  );
}

function TodaysWeather({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const forecast = useForecast(place.lat, place.lon, Math.floor(useNow() / FORECAST_REFRESH_MS));
  if (forecast.status !== 'ready') {
    const line = forecast.status === 'error' ? describeError(forecast.error) : t('common.loading');
    return <Summary icon="partly-sunny-outline" title={t('tools.weather.title')} lines={[line]} />;
  }
  const { current, days, credit } = forecast.data;
  const sky = skyLook(current.code, current.isDay);
  const range = t('tools.weather.range', {
    high: formatDegrees(days[0]?.high ?? null, units),
    low: formatDegrees(days[0]?.low ?? null, units),
  });
  return (
    <Summary
      icon={sky.icon}
      title={`${formatDegrees(current.temperature, units)} ${sky.name}`}
      lines={[`${place.name ?? t('tools.weather.here')} · ${range}`, credit]}
    />
  );
}

export function WeatherCard(): ReactElement {
  const { t } = useTranslation();
  const { status, data: place } = usePlace();
  if (place) return <TodaysWeather place={place} />;
  const line = t(status === 'loading' ? 'common.loading' : 'tools.weather.choosePlace');
  return <Summary icon="partly-sunny-outline" title={t('tools.weather.title')} lines={[line]} />;
}
