import { type Point } from '@balise/contract/travel';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { t } from '@/lib/i18n';
import { type MapProps } from '@/services/map';

import { DASHES, journeyLine } from './journey-line';
import { MapCanvas } from './map-canvas';
import { fitProjection, frameOf, MAP_PADDING, type Size } from './projection';
import { useMapColors } from './use-map-colors';

// Other places' pins, red hospitals among them, would compete with the department's.
const NO_OTHER_PINS = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Needs the platform's key in the build: Android crashes without one. */
export function GoogleMap(props: MapProps) {
  // Android reads the colour scheme only when it creates the map.
  const { scheme } = useMapColors();
  return <MapCanvas>{(size) => <FittedMap key={scheme} {...props} size={size} />}</MapCanvas>;
}

function FittedMap({ destination, start, path, size }: MapProps & { size: Size }) {
  const colors = useMapColors();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const { line, isRoute } = journeyLine({ destination, start, path });
  const points = [destination, start ?? destination, ...line];
  const { south, north, west, east } = frameOf(points);

  useEffect(() => {
    if (!ready) return;
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    map.current?.fitToCoordinates(corners, { edgePadding: MAP_PADDING, animated: false });
  }, [ready, south, north, west, east, size.width, size.height]);

  // Google's SDK counts dashes in metres on iOS, and in the screen's own pixels on Android.
  const dashUnit =
    Platform.OS === 'ios' ? fitProjection(points, size).metersPerPixel : PixelRatio.get();

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      onMapReady={() => setReady(true)}
      userInterfaceStyle={colors.scheme}
      customMapStyle={NO_OTHER_PINS}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
    >
      {line.length > 0 ? (
        // Android keeps a line's dashes when they are taken away, so a route is a new line.
        <Polyline
          key={isRoute ? 'route' : 'straight'}
          coordinates={line.map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={isRoute ? 5 : 3}
          lineCap={isRoute ? 'round' : 'butt'}
          lineDashPattern={isRoute ? undefined : DASHES.map((length) => length * dashUnit)}
        />
      ) : null}
      {start ? (
        <Marker coordinate={toLatLng(start)} title={t('map.start')} anchor={{ x: 0.5, y: 0.5 }}>
          <View className="h-4 w-4 rounded-full border-4 border-ink bg-card" />
        </Marker>
      ) : null}
      <Marker
        coordinate={toLatLng(destination)}
        title={t('map.destination')}
        pinColor={colors.primary}
      />
    </MapView>
  );
}
