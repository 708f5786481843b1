import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from './theme';
import type { ColorName } from './tokens';
import { barMaxFontScale } from './typography';
import { useFontScale } from './useFontScale';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category or member colour, which overrides `color`. */
  tint?: string;
}

const defaultSize = 22;

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = defaultSize, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}

/** An icon beside a label, which grows with the text size. */
export function LabelIcon({ size = defaultSize, ...props }: IconProps) {
  return <Icon size={Math.round(size * Math.min(useFontScale(), barMaxFontScale))} {...props} />;
}
