import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

// These helpers need fake timers. "root", "child" and the gesture ids are test ids of react-native-zoom-toolkit.

export const CANVAS_SIZE = { width: 390, height: 600 };
export const CANVAS_CENTER = { x: 195, y: 300 };

export async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function getImageFrame() {
  const { width, height } = StyleSheet.flatten(screen.getByTestId('layout-image').props.style);
  const { paddingHorizontal, paddingVertical } = screen.getByTestId('layout-content').props.style;
  const contentSize = { width: width + 2 * paddingHorizontal, height: height + 2 * paddingVertical };
  return { x: paddingHorizontal, y: paddingVertical, width, height, contentSize };
}

/** Sends the layout events that a device sends. */
export async function layOutZoomableImage(viewSize) {
  fireEvent(screen.getByTestId('root'), 'layout', { nativeEvent: { layout: viewSize } });
  fireEvent(screen.getByTestId('child'), 'layout', { nativeEvent: { layout: getImageFrame().contentSize } });
  await finishAnimations();
}

export async function layOutCanvas() {
  fireEvent(screen.getByTestId('layout-canvas'), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await layOutZoomableImage(CANVAS_SIZE);
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

export async function pinchCanvas(scale, { x: focalX, y: focalY } = CANVAS_CENTER) {
  await fireGesture('pinch', [
    { state: State.BEGAN, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale: 1, focalX, focalY },
    { state: State.ACTIVE, scale, focalX, focalY },
    { state: State.END, scale, focalX, focalY },
  ]);
}

export async function panCanvas({ x: translationX, y: translationY }) {
  await fireGesture('pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX, translationY },
    { state: State.END, translationX, translationY, velocityX: 0, velocityY: 0 },
  ]);
}

/** The rendered transform of the zoomed view, whose origin is its center. */
export function getCanvasTransform() {
  const { width, height, transform } = getAnimatedStyle(screen.getByTestId('root'));
  const [{ translateX }, { translateY }, { scale }] = transform;
  return { centerX: width / 2, centerY: height / 2, translateX, translateY, scale };
}

/** `point` is on screen. As on a device, the gesture reports it in the coordinates of the transformed view. */
export async function tapCanvas(point = CANVAS_CENTER, gestureTestId = 'tap') {
  const { centerX, centerY, translateX, translateY, scale } = getCanvasTransform();
  const x = centerX + (point.x - centerX - translateX) / scale;
  const y = centerY + (point.y - centerY - translateY) / scale;
  screen.getByTestId('layout-content').props.onStartShouldSetResponderCapture();
  await fireGesture(gestureTestId, [{ x, y }]);
}

function toScreenPoint(x, y) {
  const { contentSize } = getImageFrame();
  const { centerX, centerY, translateX, translateY, scale } = getCanvasTransform();
  return {
    x: centerX + translateX + (x - contentSize.width / 2) * scale,
    y: centerY + translateY + (y - contentSize.height / 2) * scale,
  };
}

/** Where the rendered styles put this point of the image on screen. */
export function getImagePointOnScreen({ pinX, pinY }) {
  const { x, y, width, height } = getImageFrame();
  return toScreenPoint(x + pinX * width, y + pinY * height);
}

/** Where the rendered styles put the center of a pin on screen. */
export function getPinOnScreen(pinId) {
  const { left, top, marginLeft, marginTop, width, height } = StyleSheet.flatten(
    screen.getByTestId(`pin-${pinId}`).props.style,
  );
  return toScreenPoint(left + marginLeft + width / 2, top + marginTop + height / 2);
}

export function getPinScaleOnScreen(pinId) {
  const [{ scale }] = getAnimatedStyle(screen.getByTestId(`pin-${pinId}`)).transform;
  return scale * getCanvasTransform().scale;
}

export function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}
