import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ZoomableView } from './zoomable-view';

// Animations use real timers, which can exceed the default of 1 s on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

it.each([
  { pinchScale: 2, expectedScale: 2 },
  { pinchScale: 20, expectedScale: 5 },
])('zooms to $expectedScale× on a $pinchScale× pinch', async ({ pinchScale, expectedScale }) => {
  render(<ZoomableView onTap={jest.fn()} />);

  fireGestureHandler(getByGestureTestId('video-pinch'), [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { scale: pinchScale },
  ]);

  await waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('zoomable-content'))).toMatchObject({
      transform: expect.arrayContaining([{ scale: expectedScale }]),
    }),
  );
});
