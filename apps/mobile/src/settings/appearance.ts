import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreference, type Preference } from '../state/preferences';

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type AppearanceSetting = (typeof APPEARANCE_OPTIONS)[number]['value'];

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
