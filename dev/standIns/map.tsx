import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { MapService, MapViewProps } from '../../src/services/device/map';

const MARKER_SIZE = 40;
const PALETTES = {
  light: {
    land: '#EEF1F4',
    park: '#D7EBDA',
    water: '#BFE0F0',
    street: '#FFFFFF',
    highway: '#F7E3B5',
  },
  dark: {
    land: '#1C2126',
    park: '#1B2B25',
    water: '#14303F',
    street: '#2A3138',
    highway: '#454036',
  },
};
const STREET_GRID = Array.from({ length: 20 }, (_, index) => {
  const offset = index * 31 - 100 + (index % 3) * 6;
  return `M${offset} -120V420M-100 ${offset}H500`;
}).join('');

function SchematicTerrain({ isDark }: { isDark: boolean }) {
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 300"
      preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={300} fill={palette.land} />
      <G transform="rotate(-12 200 150)">
        <Path d={STREET_GRID} stroke={palette.street} strokeWidth={1.5} />
      </G>
      <Path
        d="M18 168q30-22 62-6t18 48-54 24-26-66ZM292 66q36-18 66 4t-6 50-56-4-4-50Z"
        fill={palette.park}
      />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M70-10C90 60 130 70 168 104s70 8 112 56 70 50 130 66"
          stroke={palette.water}
          strokeWidth={11}
        />
        <Path
          d="M-10 132C90 150 150 190 410 170M150-10c-10 110 10 200-24 320"
          stroke={palette.street}
          strokeWidth={4}
        />
        <Path
          d="M262-10c-16 100-20 170 22 320M-10 96C120 112 220 60 410 124"
          stroke={palette.highway}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}

/** Invented terrain, with the markers at their true relative positions. */
function SchematicMap({ region, markers, isDark }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    size.height / region.latSpan,
    size.width / (region.lngSpan * lngScale),
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SchematicTerrain isDark={isDark} />
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          accessibilityRole="button"
          onPress={marker.onPress}
          style={[
            styles.marker,
            {
              zIndex: marker.zIndex,
              left:
                size.width / 2 +
                (marker.lng - region.lng) * lngScale * pixelsPerDegree,
              top:
                size.height / 2 - (marker.lat - region.lat) * pixelsPerDegree,
            },
          ]}>
          {marker.icon}
        </Pressable>
      ))}
    </View>
  );
}

/** `?map=unconfigured` in the preview's URL simulates a build without a key. */
export const mapStandIn: MapService = {
  get isConfigured() {
    const query = new URLSearchParams(window.location.search);
    return query.get('map') !== 'unconfigured';
  },
  View: SchematicMap,
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
