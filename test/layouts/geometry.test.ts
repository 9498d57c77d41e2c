import { fitImageSize } from '@/layouts/geometry';

const VIEW_SIZE = { width: 432, height: 744 };

test('a wide image fills the width between the margins', () => {
  expect(fitImageSize({ width: 4000, height: 1000 }, VIEW_SIZE)).toEqual({ width: 400, height: 100 });
});

test('a tall image fills the height between the margins', () => {
  expect(fitImageSize({ width: 100, height: 300 }, VIEW_SIZE)).toEqual({ width: 200, height: 600 });
});
