import { namedCategoryColors } from '../../design/tokens';
import type { Preference } from '../../state/preferences';
import { THEME_STROKE_COLOR } from '../render/drawStroke';

const { Red, Yellow, Green, Blue } = namedCategoryColors;

export const PEN_COLORS = { Ink: THEME_STROKE_COLOR, Red, Yellow, Green, Blue };

/** Board units. */
export const PEN_WIDTHS = { Fine: 2.5, Medium: 5, Bold: 10 };

export interface PenSettings {
  color: string;
  width: number;
  /** Set by the first use of a stylus; fingers then only pan and zoom while the pen is active. */
  isStylusOnly: boolean;
  /** The user has set `isStylusOnly` in the palette, so a stylus no longer changes it. */
  hasInputChoice?: boolean;
}

export const PEN_SETTINGS: Preference<PenSettings> = {
  key: 'penSettings',
  defaultValue: { color: PEN_COLORS.Ink, width: PEN_WIDTHS.Medium, isStylusOnly: false },
};
