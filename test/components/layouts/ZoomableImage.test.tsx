import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions, PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoomableImage } from '@/components/layouts/ZoomableImage';
import { LocaleProvider } from '@/contexts/LocaleContext';
import { StoreContext } from '@/contexts/StoreContext';
import { MAX_SCALE } from '@/layouts/geometry';

import { createLayout } from '../../../dev/fixtures/records';
import { createTestStore } from '../../utils/createTestStore';
import { pressControl } from '../../utils/interactions';
import {
  CANVAS_CENTER,
  CANVAS_SIZE,
  finishAnimations,
  getCanvasTransform,
  getImagePointOnScreen,
  getPinOnScreen,
  getPinScaleOnScreen,
  layOutZoomableImage,
  matchPoint,
  panCanvas,
  pinchCanvas,
  tapCanvas,
} from '../../utils/layoutCanvas';

const ADJACENT_PINS = [
  { id: 'first', title: 'Pump 1', pinX: 0.5, pinY: 0.5 },
  { id: 'second', title: 'Pump 2', pinX: 0.62, pinY: 0.5 },
];

async function renderImage({ imageSize = {}, viewSize = CANVAS_SIZE, pins = ADJACENT_PINS, fontScale = 1 } = {}) {
  Dimensions.set({ window: { ...viewSize, scale: 2, fontScale } });
  const handlers = { onImageTap: jest.fn(), onClusterPress: jest.fn(), onError: jest.fn() };
  const onRender = jest.fn();
  render(
    <StoreContext value={createTestStore()}>
      <LocaleProvider>
        <Profiler id="image" onRender={onRender}>
          <ZoomableImage
            layout={createLayout(imageSize)}
            uri="file:///plan.png"
            viewSize={viewSize}
            pins={pins}
            {...handlers}
          />
        </Profiler>
      </LocaleProvider>
    </StoreContext>,
  );
  await layOutZoomableImage(viewSize);
  onRender.mockClear();
  return { ...handlers, onRender };
}

/** fireGestureHandler always ends the gesture, so this emits its events directly. */
async function startPinch(scales) {
  const { handlerTag } = getByGestureTestId('pinch');
  const event = { handlerTag, state: State.ACTIVE, focalX: 100, focalY: 200 };
  DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: State.BEGAN, scale: 1 });
  for (const scale of scales) {
    DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, scale });
    await finishAnimations();
  }
}

describe('for any image size, view size, zoom and pan', () => {
  const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
  const distance = fc.integer({ min: -2000, max: 2000 });
  const createSize = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  const scenario = fc.record({
    imageSize: createSize(1, 4096),
    viewSize: createSize(160, 1400),
    position: fc.record({ pinX: fraction, pinY: fraction }),
    focalFraction: fc.record({ x: fraction, y: fraction }),
    scale: fraction.map((value) => 1 + value * (MAX_SCALE - 1)),
    translation: fc.record({ x: distance, y: distance }),
  });

  async function checkProperty(assertScenario) {
    const property = fc.asyncProperty(
      scenario,
      async ({ imageSize, viewSize, position, focalFraction, scale, translation }) => {
        const { onImageTap } = await renderImage({
          imageSize,
          viewSize,
          pins: [{ id: 'pump', title: 'Pump', ...position }],
        });
        await pinchCanvas(scale, { x: focalFraction.x * viewSize.width, y: focalFraction.y * viewSize.height });
        await panCanvas(translation);
        expect(getCanvasTransform().scale).toBeCloseTo(scale);

        await assertScenario({ position, onImageTap });
        screen.unmount();
      },
    );
    await fc.assert(property, { seed: 20_270_109, numRuns: 40 });
  }

  test('a pin is drawn on its image point', () =>
    checkProperty(({ position }) => {
      expect(getPinOnScreen('pump')).toEqual(matchPoint(getImagePointOnScreen(position)));
    }));

  test('a pin keeps its size on screen', () =>
    checkProperty(() => {
      expect(getPinScaleOnScreen('pump')).toBeCloseTo(1);
    }));

  test('a tap reports the image point under the finger', () =>
    checkProperty(async ({ position, onImageTap }) => {
      await tapCanvas(getImagePointOnScreen(position));

      expect(onImageTap).toHaveBeenCalledWith({
        pinX: expect.closeTo(position.pinX, 6),
        pinY: expect.closeTo(position.pinY, 6),
      });
    }));
});

test('React does not render during a pinch', async () => {
  const { onRender } = await renderImage();

  await startPinch([1.2, 1.8, 2.4, 3]);

  expect(getCanvasTransform().scale).toBe(3);
  expect(onRender).not.toHaveBeenCalled();
});

test('React renders once when a pinch ends', async () => {
  const { onRender } = await renderImage();

  await pinchCanvas(3);

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a pinch keeps the image point at its focal point', async () => {
  await renderImage();
  const position = { pinX: 0.2, pinY: 0.7 };
  const focalPoint = getImagePointOnScreen(position);

  await pinchCanvas(3, focalPoint);

  expect(getImagePointOnScreen(position)).toEqual(matchPoint(focalPoint));
});

test('a pan moves the zoomed image with the finger', async () => {
  await renderImage();
  await pinchCanvas(3);

  await panCanvas({ x: 40, y: -70 });

  expect(getPinOnScreen('first')).toEqual(matchPoint({ x: 235, y: 230 }));
});

test('the image is laid out at its pixel size, so that it is decoded in full', async () => {
  await renderImage({ imageSize: { width: 4096, height: 2048 } });

  expect(screen.getByRole('img')).toHaveStyle({ width: 4096 / PixelRatio.get(), height: 2048 / PixelRatio.get() });
});

test('overlapping pins become one counted pin', async () => {
  const { onClusterPress } = await renderImage();

  await pressControl('2 screens here');

  expect(onClusterPress).toHaveBeenCalledWith(ADJACENT_PINS);
});

test.each([
  ['a pinch', () => pinchCanvas(3)],
  ['a double tap', () => tapCanvas(CANVAS_CENTER, 'doubleTap')],
  ['the zoom button', () => pressControl('Zoom in').then(finishAnimations)],
])('%s zooms in and separates a counted pin', async (_name, zoomIn) => {
  await renderImage();

  await zoomIn();

  expect(getPinOnScreen('second').x - getPinOnScreen('first').x).toBeGreaterThan(64);
});

test('with a large font, pins need more zoom to separate', async () => {
  await renderImage({ fontScale: 2 });

  await pinchCanvas(1.5);

  expect(screen.getByRole('button', { name: '2 screens here' })).toBeOnTheScreen();
});

test('a tap beside the image reports no position', async () => {
  const { onImageTap } = await renderImage();

  await tapCanvas({ x: 195, y: 10 });

  expect(onImageTap).not.toHaveBeenCalled();
});

test('a press on a pin is not also a tap on the image', async () => {
  const { onImageTap } = await renderImage();

  await pressControl('2 screens here');
  act(() => fireGestureHandler(getByGestureTestId('tap'), [CANVAS_CENTER]));

  expect(onImageTap).not.toHaveBeenCalled();
});
