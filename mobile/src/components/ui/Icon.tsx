import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { inkColor, type Ink } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, ink = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(ink)} />;
}
