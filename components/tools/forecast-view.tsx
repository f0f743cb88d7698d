import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { weekdayOf } from '@/core/time';
import { wholeSpeed, type Forecast, type ForecastDay, type Place } from '@/core/tools/weather';
import { useNow } from '@/hooks/use-now';
import { useUnits } from '@/src/store/account/current';
import { isNotSetUp, useForecast } from '@/src/store/tools/weather';
import { formatWeekday } from '@/src/utils/format';
import { Card, Column, Divider, EmptyState, Icon, ListRow, Loaded, Row, Section, Stat, Text } from '../ui';
import { RowsCard } from './rows-card';
import { FORECAST_REFRESH_MS, formatDegrees, NO_VALUE, skyLook } from './weather-look';

function Conditions({ temperature, feelsLike, humidity, wind, code, isDay }: Forecast['current']): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const sky = skyLook(code, isDay);
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="display">{formatDegrees(temperature, units)}</Text>
          <Text variant="strong">{sky.name}</Text>
        </Column>
        <Icon name={sky.icon} size={64} tone="accent" />
      </Row>
      <Divider />
      <Row>
        <Stat label={t('tools.weather.feelsLike')} value={formatDegrees(feelsLike, units)} />
        <Stat label={t('tools.weather.humidity')} value={humidity === null ? NO_VALUE : `${humidity}%`} />
        <Stat
          label={t(`tools.weather.wind.${units}`)}
          value={wind === null ? NO_VALUE : String(wholeSpeed(wind, units))}
        />
      </Row>
    </Card>
  );
}

function DayRow({ day, isToday }: { day: ForecastDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const sky = skyLook(day.code);
  const [high, low] = [formatDegrees(day.high, units), formatDegrees(day.low, units)];
  return (
    <ListRow
      icon={sky.icon}
      title={isToday ? t('common.today') : formatWeekday(weekdayOf(day.date), 'long')}
      subtitle={day.rainChance ? t('tools.weather.withRain', { sky: sky.name, percent: day.rainChance }) : sky.name}
      trailing={
        <Row accessible aria-label={t('tools.weather.range', { high, low })}>
          <Text variant="strong">{high}</Text>
          <Text tone="muted">{low}</Text>
        </Row>
      }
    />
  );
}

export function ForecastView({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const forecast = useForecast(place.lat, place.lon, Math.floor(useNow() / FORECAST_REFRESH_MS));
  if (forecast.status === 'error' && isNotSetUp(forecast.error))
    return (
      <EmptyState icon="construct-outline" title={t('tools.weather.unset')} message={t('tools.weather.unsetHint')} />
    );
  return (
    <Loaded query={forecast}>
      {({ current, days, credit }) => (
        <>
          <Conditions {...current} />
          <Text variant="caption" tone="muted">
            {credit}
          </Text>
          <Section icon="calendar-outline" title={t('tools.weather.week')}>
            <RowsCard items={days} keyOf={(day) => day.date}>
              {(day, index) => <DayRow day={day} isToday={index === 0} />}
            </RowsCard>
          </Section>
        </>
      )}
    </Loaded>
  );
}
