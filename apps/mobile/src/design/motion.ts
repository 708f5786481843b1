import { Easing } from 'react-native-reanimated';

import { durationsMs, easingPoints } from './tokens';

const easing = Easing.bezier(...easingPoints);

/** Configurations for `withTiming`, which follows the system's "reduce motion" setting. */
export const timings = {
  fast: { duration: durationsMs.fast, easing },
  base: { duration: durationsMs.base, easing },
  slow: { duration: durationsMs.slow, easing },
};
