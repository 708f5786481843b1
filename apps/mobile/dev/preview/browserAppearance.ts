import { Appearance, type ColorSchemeName } from 'react-native';

type Listener = (preferences: { colorScheme: ColorSchemeName }) => void;

/** Adds `Appearance.setColorScheme`, which react-native-web lacks. */
export function installAppearanceOverride(): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const listeners = new Set<Listener>();
  let override: ColorSchemeName = 'unspecified';

  function getColorScheme(): ColorSchemeName {
    const systemScheme = darkQuery.matches ? 'dark' : 'light';
    return override === 'unspecified' ? systemScheme : override;
  }

  function notifyListeners() {
    [...listeners].forEach(listener => listener({ colorScheme: getColorScheme() }));
  }

  darkQuery.addEventListener('change', notifyListeners);
  Object.assign(Appearance, {
    getColorScheme,
    setColorScheme(colorScheme: ColorSchemeName) {
      override = colorScheme;
      // Deferred until components that mount in the same commit have subscribed.
      queueMicrotask(notifyListeners);
    },
    addChangeListener(listener: Listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}
