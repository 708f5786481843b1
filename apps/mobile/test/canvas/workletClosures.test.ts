import { scheduleOnRN } from 'react-native-worklets';

import { findUnsafeCaptures } from '../support/workletClosures';

it('reports captured class instances and plain functions, but not scheduleOnRN targets', () => {
  const options = { cache: new Map(), limit: 3 };
  const getLimit = () => options.limit;
  const onDone = () => {};
  const worklet = () => {
    'worklet';
    scheduleOnRN(onDone);
    return options.cache.size + getLimit();
  };

  expect(findUnsafeCaptures(worklet, 'worklet')).toEqual([
    'worklet.options.cache',
    'worklet.getLimit',
  ]);
});
