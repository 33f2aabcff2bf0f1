import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Path } from 'react-native-svg';

import { PALETTES } from '@/lib/palette';

import { GoogleMap } from '../google-map';
import { SketchMap } from '../sketch-map';
import { Caption, Pin, Scale, StartDot } from '../sketch-marks';

const mockFit = jest.fn();
let mockScheme;

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => mockScheme,
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function MapView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return require('react/jsx-runtime').jsxs('MapView', props);
  },
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const HUG = { lat: 46.1926, lng: 6.147 };
const MEYRIN = { lat: 46.2289, lng: 6.0667 };
const ROUTE = [MEYRIN, { lat: 46.24, lng: 6.12 }, HUG];
const STRAIGHT_KM = 7.38;

const canvas = () => screen.getByTestId('map', { includeHiddenElements: true });
const propsOf = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const layOut = (width) =>
  act(() => canvas().props.onLayout({ nativeEvent: { layout: { width, height: 224 } } }));

function show(map) {
  render(map);
  layOut(358);
}

beforeEach(() => {
  mockScheme = 'light';
  mockFit.mockClear();
});

test.each([GoogleMap, SketchMap])('%p leaves touches and screen readers to the page', (Map) => {
  show(<Map destination={HUG} />);
  expect(canvas()).toHaveStyle({ pointerEvents: 'none' });
  expect(screen.queryByTestId('map')).toBeNull();
});

describe('SketchMap', () => {
  const captions = () => propsOf(Caption).map(({ name }) => name);
  const lines = () => propsOf(Path).filter(({ stroke }) => stroke === PALETTES.light.primary);

  test('sets a lone pin among place names, with north and a scale', () => {
    show(<SketchMap destination={MEYRIN} />);
    expect(captions()).toEqual(
      expect.arrayContaining(['Aéroport', 'Cornavin', 'N', '1 km', 'Plan simplifié'])
    );
    expect(propsOf(Pin)).toHaveLength(1);
    expect([...propsOf(StartDot), ...lines()]).toEqual([]);
  });

  test('joins start and pin with dashes, as far apart as its scale says', () => {
    show(<SketchMap destination={HUG} start={MEYRIN} />);
    const [[pin], [start], [scale]] = [Pin, StartDot, Scale].map(propsOf);

    expect(captions()).toEqual(expect.arrayContaining(['Départ', 'Arrivée', '2 km']));
    expect(lines()).toMatchObject([{ strokeDasharray: [7, 8] }]);
    expect((Math.hypot(pin.x - start.x, pin.y - start.y) / scale.width) * 2).toBeCloseTo(
      STRAIGHT_KM,
      1
    );
  });

  test('draws a route solid, through each of its points', () => {
    show(<SketchMap destination={HUG} start={MEYRIN} path={ROUTE} />);
    const [{ d, strokeDasharray }] = lines();
    expect(strokeDasharray).toBeUndefined();
    expect(d.split('L')).toHaveLength(ROUTE.length);
  });
});

describe('GoogleMap', () => {
  const latLng = ({ lat, lng }) => ({
    latitude: expect.closeTo(lat, 6),
    longitude: expect.closeTo(lng, 6),
  });
  const nativeMap = () => screen.UNSAFE_getByType('MapView');
  const becomeReady = () => act(() => nativeMap().props.onMapReady());

  test('centres Google’s map on a pin that is not red, with no way out to Google’s apps', () => {
    show(<GoogleMap destination={HUG} />);
    expect(nativeMap().props).toMatchObject({
      provider: 'google',
      initialRegion: latLng(HUG),
      poiClickEnabled: false,
      toolbarEnabled: false,
      scrollEnabled: false,
    });
    expect(propsOf('Marker')).toMatchObject([
      { coordinate: latLng(HUG), pinColor: PALETTES.light.primary },
    ]);
    expect(propsOf('Polyline')).toEqual([]);
  });

  test('frames the journey once ready, since the native map ignores an earlier call', () => {
    show(<GoogleMap destination={HUG} start={MEYRIN} />);
    expect(mockFit).not.toHaveBeenCalled();
    becomeReady();
    expect(mockFit).toHaveBeenCalledWith(
      [latLng({ lat: HUG.lat, lng: MEYRIN.lng }), latLng({ lat: MEYRIN.lat, lng: HUG.lng })],
      expect.objectContaining({ animated: false })
    );
  });

  test('frames again when the route arrives or the phone turns, and not otherwise', () => {
    show(<GoogleMap destination={HUG} start={MEYRIN} />);
    becomeReady();
    screen.rerender(<GoogleMap destination={{ ...HUG }} start={{ ...MEYRIN }} />);
    expect(mockFit).toHaveBeenCalledTimes(1);

    screen.rerender(<GoogleMap destination={HUG} start={MEYRIN} path={ROUTE} />);
    expect(mockFit.mock.lastCall[0][1]).toEqual(latLng({ lat: 46.24, lng: HUG.lng }));
    expect(propsOf('Polyline')).toMatchObject([
      { coordinates: ROUTE.map(latLng), lineDashPattern: undefined },
    ]);

    layOut(448);
    expect(mockFit).toHaveBeenCalledTimes(3);
  });

  test('gives the dashes of a straight line in the platform’s own unit', () => {
    show(<GoogleMap destination={HUG} start={MEYRIN} />);
    const metersPerPoint = 4036 / 128;
    const unit = Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get();
    expect(propsOf('Polyline')[0].lineDashPattern).toEqual([
      expect.closeTo(7 * unit, 0),
      expect.closeTo(8 * unit, 0),
    ]);
  });

  test('makes a new, dark map when the phone turns dark', () => {
    show(<GoogleMap destination={HUG} />);
    const lightMap = nativeMap();
    expect(lightMap.props.userInterfaceStyle).toBe('light');

    mockScheme = 'dark';
    screen.rerender(<GoogleMap destination={HUG} />);
    expect(nativeMap().props.userInterfaceStyle).toBe('dark');
    expect(nativeMap() === lightMap).toBe(false);
  });
});
