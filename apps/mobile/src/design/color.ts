import { type ColorName, memberColors } from './tokens';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
};

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is `#RRGGBB` and `opacity` is between 0 and 1. Returns `#RRGGBBAA`. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Blends two `#RRGGBB` colours. `ratio` is the share of `color`, between 0 and 1. */
export function mixColors(color: string, baseColor: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16);
    const baseValue = parseInt(baseColor.slice(offset, offset + 2), 16);
    return formatChannel(value * ratio + baseValue * (1 - ratio));
  });
  return `#${channels.join('')}`;
}

/** Maps a user id to the same colour on every device. */
export function getMemberColor(userId: string): string {
  const hash = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return memberColors[hash % memberColors.length] ?? memberColors[0];
}
