import type { Coordinates } from '@dayfarer/core/geo';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { formatDistance } from '@/shared/format/numbers';
import { FONTS } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';
import { SKETCH, sketchOf } from '../model/sketch';

const COMPASS = { x: SKETCH.width - 20, y: 20 };
const SCALE_END = { x: SKETCH.width - 14, y: SKETCH.height - 12 };

/** The shape of a day: its stops, numbered as their cards are, with a scale and where north is. */
export const RouteSketch = memo(
  function RouteSketch({ route }: { route: readonly Coordinates[] }): ReactNode {
    const { brand, onBrand, quiet } = usePalette();
    const { markers, scaleBar, northDegrees } = sketchOf(route);
    const scaleStart = SCALE_END.x - scaleBar.length;
    return (
      <View
        accessible
        role="img"
        aria-label={`Sketch of the route through ${route.length} stops`}
        className="mt-2 rounded-card border border-line bg-well"
      >
        <Svg width="100%" height={SKETCH.height} viewBox={`0 0 ${SKETCH.width} ${SKETCH.height}`}>
          <Polyline
            points={markers.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={brand}
            strokeWidth={2}
            strokeDasharray="2 6"
            strokeLinecap="round"
          />
          <G fontFamily={FONTS.bold} fontSize={12} textAnchor="middle">
            {markers.map(({ x, y }, index) => (
              <G key={index}>
                <Circle cx={x} cy={y} r={SKETCH.markerRadius} fill={brand} />
                <SvgText x={x} y={y + 4} fill={onBrand}>
                  {index + 1}
                </SvgText>
              </G>
            ))}
          </G>
          <G fontFamily={FONTS.regular} fontSize={11} fill={quiet}>
            <SvgText x={COMPASS.x} y={COMPASS.y + 4} textAnchor="middle">
              N
            </SvgText>
            <Path
              d="M0 -14 L4 -8 H-4 Z"
              transform={`translate(${COMPASS.x} ${COMPASS.y}) rotate(${northDegrees.toFixed(1)})`}
            />
            <SvgText x={scaleStart - 6} y={SCALE_END.y + 4} textAnchor="end">
              {formatDistance(scaleBar.km)}
            </SvgText>
            <Line
              x1={scaleStart}
              x2={SCALE_END.x}
              y1={SCALE_END.y}
              y2={SCALE_END.y}
              stroke={quiet}
              strokeWidth={2}
            />
          </G>
        </Svg>
      </View>
    );
  },
  (before, after) => shallow(before.route, after.route)
);
