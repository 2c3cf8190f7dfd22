import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/context/ColorSchemeContext';

const TOP_LEFT_CORNER = 'M2 38V22A20 20 0 0 1 22 2H38';

export function Viewfinder({ width, height }: { width: number; height: number }): ReactNode {
  const colors = useColors();
  const cornerTransforms = [
    'scale(1 1)',
    `translate(${width} 0) scale(-1 1)`,
    `translate(0 ${height}) scale(1 -1)`,
    `translate(${width} ${height}) scale(-1 -1)`,
  ];
  return (
    <Svg
      width={width}
      height={height}
      fill="none"
      stroke={colors.onGradient}
      strokeWidth={4}
      strokeLinecap="round"
    >
      {cornerTransforms.map((transform) => (
        <Path key={transform} d={TOP_LEFT_CORNER} transform={transform} />
      ))}
    </Svg>
  );
}
