import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Mask, Rect } from 'react-native-svg';
import { useTheme } from '@/src/theme';
import shape from './markShape.json';

/** A ring through three nodes, with a tail: a Q. The app icons are drawn from the same shape. */
export default function Mark({ size = 100 }) {
  const { colors } = useTheme();
  const gaps = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={shape.viewBox}>
        {/* Android's default region leaves out the ring's stroke. */}
        <Mask id={gaps} maskUnits="userSpaceOnUse" x={0} y={0} width={100} height={100}>
          <Rect width="100" height="100" fill="white" />
          {shape.nodes.map((node) => (
            <Circle key={node.cx} {...node} r={shape.gapRadius} fill="black" />
          ))}
        </Mask>
        <Circle {...shape.ring} fill="none" stroke={colors.onBackdrop} mask={`url(#${gaps})`} />
        <Line {...shape.tail} stroke={colors.good} strokeLinecap="round" />
        {shape.nodes.map((node) => (
          <Circle
            key={node.cx}
            {...node}
            r={shape.nodeRadius}
            fill={node.cx === shape.tail.x1 ? colors.good : colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}
