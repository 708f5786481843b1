import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreference, type Preference } from '../state/preferences';

export type AppearanceSetting = 'system' | 'light' | 'dark';

export const APPEARANCE_PREFERENCE: Preference<AppearanceSetting> = {
  key: 'appearance',
  defaultValue: 'system',
};

/** Overrides the platform's colour scheme, so that keyboards and pickers follow the setting too. */
export function useAppliedAppearance(): void {
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  useLayoutEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
}
