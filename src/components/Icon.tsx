import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { usePalette, type ToneName } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ToneName;
  color?: string;
}

/** A decorative icon: the control around it carries the label. */
export function Icon({ name, size = 20, tone, color }: IconProps) {
  const palette = usePalette();
  const toneColor = tone ? palette.tones[tone].color : palette.text;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
