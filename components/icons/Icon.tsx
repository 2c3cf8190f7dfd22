import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
