import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radius } from '../theme';
import type { PlaceMapProps } from './map-type';

const CITY_SPAN_DEGREES = 0.2;

/** View only. Google's map crashes without a key, so Android then draws nothing. */
export function PlaceMap({ lat, lon, label }: PlaceMapProps): ReactElement | null {
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) return null;
  const centre = { latitude: lat, longitude: lon };
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle="dark"
        region={{ ...centre, latitudeDelta: CITY_SPAN_DEGREES, longitudeDelta: CITY_SPAN_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={centre} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' },
});
