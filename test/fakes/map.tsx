import { Pressable, View } from 'react-native';

import type { MapService, MapViewProps } from '../../src/services/device/map';

function FakeMapView({ markers }: MapViewProps) {
  return (
    <View testID="map">
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}

export function createFakeMap(): MapService {
  return { isConfigured: true, View: FakeMapView };
}
