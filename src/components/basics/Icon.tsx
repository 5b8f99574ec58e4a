import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLOURS } from '../../constants/theme';
import type { Colour } from './Words';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** A picture only: whatever holds it carries the label. */
export function Icon({ name, colour = 'blueText', size = 24 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLOURS[colour]} aria-hidden />;
}
