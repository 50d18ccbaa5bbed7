import { area, line } from 'd3-shape';
import { useId, useMemo } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@/src/theme';
import { lineLooks } from './metrics';

export const PLOT_HEIGHT = 104;

// Room for the marker, and for half an axis label above and below the grid.
const MARGIN = 8;

const xOf = (time, start, span, width) => ((time - start) / span) * width;
const yOf = (share) => PLOT_HEIGHT - MARGIN - share * (PLOT_HEIGHT - 2 * MARGIN);

/** A line for each field, broken wherever the server has no reading. `marked` is one of the points. */
export default function Plot({ points, fields, ceiling, start, span, width, marked }) {
  const { colors } = useTheme();
  const fade = useId();

  const { lines, ground } = useMemo(() => {
    const x = ({ time }) => xOf(time, start, span, width);
    const y = (field) => (point) => yOf(point[field] / ceiling);
    const draw = (shape, field) =>
      shape.defined((point) => point[field] !== null).digits(1)(points) ?? '';
    return {
      lines: fields.map((field) => draw(line(x, y(field)), field)),
      ground: draw(area(x, yOf(0), y(fields[0])), fields[0]),
    };
  }, [points, fields, ceiling, start, span, width]);

  const markX = marked && xOf(marked.time, start, span, width);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {[0, 0.5, 1].map(yOf).map((y) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.hairline} />
      ))}
      <Path d={ground} fill={`url(#${fade})`} />
      {lines.map((path, index) => (
        <Path
          key={fields[index]}
          d={path}
          fill="none"
          stroke={colors[lineLooks[index].tone]}
          strokeDasharray={lineLooks[index].dashes}
          strokeWidth={points.length > width / 2 ? 1 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {marked && <Line x1={markX} x2={markX} y1={yOf(0)} y2={yOf(1)} stroke={colors.muted} />}
      {fields.map(
        (field, index) =>
          Number.isFinite(marked?.[field]) && (
            <Circle
              key={field}
              cx={markX}
              cy={yOf(marked[field] / ceiling)}
              r={4.5}
              fill={colors[lineLooks[index].tone]}
              stroke={colors.card}
              strokeWidth={2}
            />
          ),
      )}
    </Svg>
  );
}
