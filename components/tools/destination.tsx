import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Place } from '@/core/tools/weather';
import { PlaceMap } from '@/src/platform/map';
import { useNearestCity } from '@/src/store/tools/place';
import { Icon, Row, Text } from '../ui';

/** The map, where the platform has one, over the place's name. */
export function Destination({ lat, lon }: Place): ReactElement {
  const { t } = useTranslation();
  const { data: city } = useNearestCity(lat, lon);
  const name = city ? `${city.name}, ${city.country}` : `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
  return (
    <>
      <PlaceMap lat={lat} lon={lon} label={t('tools.commute.map', { name })} />
      <Row>
        <Icon name="location" size={18} tone="accent" />
        <Text tone="muted" style={styles.name}>
          {name}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
