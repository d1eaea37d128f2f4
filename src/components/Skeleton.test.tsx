import { AccessibilityInfo, Animated } from 'react-native';

import { renderComponent } from '../../dev/testing';
import { Skeleton } from './Skeleton';

it.each([
  [false, 0],
  [true, 1],
])('with reduced motion %s, stops its pulse %d times', async (isReduced, expectedStopCount) => {
  const pulse = { start: jest.fn(), stop: jest.fn() };
  jest.spyOn(Animated, 'loop').mockReturnValue(pulse);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);

  await renderComponent(<Skeleton />);

  expect(pulse.stop).toHaveBeenCalledTimes(expectedStopCount);
});
