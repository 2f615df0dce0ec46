import Constants from 'expo-constants';
import type { ComponentType, ReactElement } from 'react';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Region } from '../../domain/hospitals/region';
import type { Coordinates } from '../../domain/hospitals/types';

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Drawn centered on the coordinates. */
  icon: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The camera moves when this changes; the user can pan in between. */
  region: Region;
  markers: MapMarker[];
  isDark: boolean;
}

export interface MapService {
  /** Android's map view crashes without a key: mount `View` only when true. */
  isConfigured: boolean;
  View: ComponentType<MapViewProps>;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function GoogleMap({ region, markers, isDark }: MapViewProps) {
  const { lat, lng, latSpan, lngSpan } = region;
  const nativeRegion = useMemo(
    () => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: latSpan,
      longitudeDelta: lngSpan,
    }),
    [lat, lng, latSpan, lngSpan],
  );
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <MapView
      // Android reads the color scheme only when it creates the view.
      key={colorScheme}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={nativeRegion}
      userInterfaceStyle={colorScheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}>
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          anchor={CENTER_ANCHOR}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          zIndex={marker.zIndex}
          onPress={marker.onPress}>
          {marker.icon}
        </Marker>
      ))}
    </MapView>
  );
}

export const deviceMap: MapService = {
  isConfigured: Constants.expoConfig?.extra?.hasMapsKey === true,
  View: GoogleMap,
};
