import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createSystem } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { advanceTime, BOILER, openFromHome } from '../../utils/viewerInteractions';

jest.mock('expo-keep-awake');

let wakeLockCount = 0;

/** Like `useKeepAwake`, holds a wake lock while the calling component is mounted. */
function useFakeWakeLock() {
  useEffect(() => {
    wakeLockCount += 1;
    return () => {
      wakeLockCount -= 1;
    };
  }, []);
}

async function openViewer({ keepDisplayOn }) {
  jest.mocked(useKeepAwake).mockImplementation(useFakeWakeLock);
  await renderApp({
    data: { systems: [createSystem()], bookmarks: [BOILER], settings: { ...DEFAULT_SETTINGS, keepDisplayOn } },
  });
  await openFromHome(BOILER);
  await advanceTime(2000);
}

test('with keepDisplayOn, an open Viewer holds a wake lock', async () => {
  await openViewer({ keepDisplayOn: true });

  expect(wakeLockCount).toBe(1);
});

test('closing the Viewer releases the wake lock', async () => {
  await openViewer({ keepDisplayOn: true });

  await pressControl('Close');

  expect(wakeLockCount).toBe(0);
});

test('without keepDisplayOn, an open Viewer holds no wake lock', async () => {
  await openViewer({ keepDisplayOn: false });

  expect(wakeLockCount).toBe(0);
});
