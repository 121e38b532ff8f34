import type { Counts } from '@mynah/core/api/analytics';
import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';

export const SERIES = [
  { key: 'streams', color: 'music' },
  { key: 'listens', color: 'accent' },
] as const;

/** Room above and below for the dots, and for half a line of the axis's text. */
const MARGIN = 8;

interface Props {
  points: Counts[];
  chosen: number;
  top: number;
  width: number;
  height: number;
  lines?: boolean;
}

interface Shapes extends Pick<Props, 'points' | 'chosen' | 'top'> {
  x: (index: number) => number;
  y: (value: number) => number;
}

function Lines({ points, chosen, top, x, y }: Shapes) {
  const colors = useColors();
  const through = (key: keyof Counts) => points.map((point, index) => `${x(index)},${y(point[key])}`).join('L');
  return (
    <>
      <Path d={`M${x(0)},${y(0)}L${through('listens')}V${y(0)}Z`} fill={colors.accent} fillOpacity={0.14} />
      <Line x1={x(chosen)} x2={x(chosen)} y1={y(top)} y2={y(0)} stroke={colors.faint} strokeDasharray="3 4" />
      {SERIES.map(({ key, color }) => (
        <Fragment key={key}>
          <Path
            d={`M${through(key)}`}
            fill="none"
            stroke={colors[color]}
            strokeWidth={key === 'listens' ? 2.25 : 1.25}
            strokeLinejoin="round"
          />
          <Circle
            cx={x(chosen)}
            cy={y(points[chosen]![key])}
            r={5}
            fill={colors[color]}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Fragment>
      ))}
    </>
  );
}

function Columns({ points, chosen, top, x, y }: Shapes) {
  const colors = useColors();
  const slot = x(1) - x(0);
  const column = (index: number, value: number, width = Math.min(slot * 0.66, 40)) => ({
    x: x(index) - width / 2,
    y: y(value),
    width,
    height: y(0) - y(value),
    rx: Math.min(width / 3, 5),
  });
  return (
    <>
      <Rect {...column(chosen, top, Math.min(slot, 64))} fill={colors.text} fillOpacity={0.08} />
      {points.map(({ streams, listens }, index) => (
        <Fragment key={index}>
          <Rect {...column(index, streams)} fill={colors.music} fillOpacity={0.55} />
          <Rect {...column(index, listens)} fill={colors.accent} />
        </Fragment>
      ))}
    </>
  );
}

/** Each point has an equal share of the width, and stands in its middle. */
export function Plot({ width, height, lines, ...data }: Props) {
  const { border } = useColors();
  const x = (index: number) => ((index + 0.5) * width) / data.points.length;
  const y = (value: number) => height - MARGIN - (value / data.top) * (height - 2 * MARGIN);
  const Marks = lines ? Lines : Columns;
  return (
    <Svg width={width} height={height} aria-hidden style={{ position: 'absolute' }}>
      {[0, data.top / 2, data.top].map((value) => (
        <Line key={value} x1={0} x2={width} y1={y(value)} y2={y(value)} stroke={border} />
      ))}
      <Marks {...data} x={x} y={y} />
    </Svg>
  );
}
