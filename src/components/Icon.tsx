import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useInk, type Ink } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'soft', color }: IconProps): ReactNode {
  const ink = useInk(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? ink} />;
}
