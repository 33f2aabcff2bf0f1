import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { t } from '@/lib/i18n';
import { type MapProps } from '@/services/map';

import { LAKE, PLACES, RIVERS, TOWN_CENTRE } from './geneva';
import { DASHES, journeyLine } from './journey-line';
import { boxesAlong, boxOf, legibleLabels } from './labels';
import { MapCanvas } from './map-canvas';
import { fitProjection, type Projection, scaleBar, type Size, toSvgPath } from './projection';
import { Caption, North, Pin, Scale, StartDot } from './sketch-marks';
import { useMapColors } from './use-map-colors';

const MAX_SCALE_WIDTH = 80;

/** A map that needs no key and no network. */
export function SketchMap(props: MapProps) {
  return <MapCanvas>{(size) => <Sketch {...props} size={size} />}</MapCanvas>;
}

function Sketch({ destination, start, path, size }: MapProps & { size: Size }) {
  const colors = useMapColors();
  const { line, isRoute } = journeyLine({ destination, start, path });
  // With no streets drawn, a pin alone says nothing: the town centre is kept in view beside it.
  const projection = fitProjection([destination, start ?? TOWN_CENTRE, ...line], size);
  const { project, metersPerPixel } = projection;

  const pin = project(destination);
  const origin = start ? project(start) : undefined;
  const track = line.map(project);
  const north = { x: size.width - 18, y: 24 };
  const footer = { x: size.width / 2, y: size.height - 14, width: size.width, height: 20 };
  const ends = origin
    ? [
        { name: t('map.start'), x: origin.x, y: origin.y + (origin.y < pin.y ? -19 : 19) },
        { name: t('map.destination'), x: pin.x, y: pin.y + 13 },
      ]
    : [];
  const marks = [
    { x: pin.x, y: pin.y - 17, width: 26, height: 38 },
    { ...north, width: 20, height: 36 },
  ];
  const endLabels = legibleLabels(ends, marks, size);
  const placeLabels = legibleLabels(
    PLACES.map((place) => ({ name: place.name, ...project(place) })),
    [
      ...marks,
      footer,
      ...endLabels.map(boxOf),
      ...boxesAlong(track),
      ...(origin ? [{ ...origin, width: 16, height: 16 }] : []),
    ],
    size
  );

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Water {...projection} />
      {placeLabels.map((label) => (
        <Caption key={label.name} {...label} />
      ))}
      {track.length > 0 ? (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {isRoute ? <Path d={toSvgPath(track)} stroke={colors.card} strokeWidth={8} /> : null}
          <Path
            d={toSvgPath(track)}
            stroke={colors.primary}
            strokeWidth={isRoute ? 4.5 : 3}
            strokeDasharray={isRoute ? undefined : DASHES}
          />
        </G>
      ) : null}
      {origin ? <StartDot {...origin} /> : null}
      <Pin {...pin} />
      {endLabels.map((label) => (
        <Caption key={label.name} strong {...label} />
      ))}
      <North {...north} />
      <Scale x={12} y={footer.y} {...scaleBar(metersPerPixel, MAX_SCALE_WIDTH)} />
      <Caption name={t('map.sketch')} x={size.width - 12} y={footer.y} anchor="end" />
    </Svg>
  );
}

function Water({ project, metersPerPixel }: Projection) {
  const { water } = useMapColors();
  return (
    <>
      <Path d={toSvgPath(LAKE.map(project))} fill={water} />
      {RIVERS.map(({ name, widthMeters, course }) => (
        <Path
          key={name}
          d={toSvgPath(course.map(project))}
          fill="none"
          stroke={water}
          strokeWidth={Math.max(widthMeters / metersPerPixel, 2)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
