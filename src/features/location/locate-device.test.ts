import { setImmediate as flushPromises } from 'node:timers/promises';

import type { FakeLocation } from '@test/fakes/fake-device';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { TORONTO, VARANASI } from '@test/locations';

import { locateDevice } from './locate-device';

const VARANASI_RESULT = { location: { cityName: VARANASI.cityName } };
const rejectRequest = () => Promise.reject(new Error('location request failed'));

function createPlatform(locationState: Partial<FakeLocation>) {
  const platform = createFakePlatform();
  Object.assign(platform.location, { isPermissionGranted: true }, locationState);
  return platform;
}

test('a denied permission is reported as denied', async () => {
  const platform = createPlatform({ isPermissionGranted: false, currentPosition: VARANASI });

  expect(await locateDevice(platform)).toEqual({ failure: 'denied' });
});

test('disabled location services are reported as disabled', async () => {
  const platform = createPlatform({ isSwitchedOn: false });

  expect(await locateDevice(platform)).toEqual({ failure: 'disabled' });
});

test('the last known position is preferred to a new fix', async () => {
  const platform = createPlatform({ lastKnownPosition: VARANASI, currentPosition: TORONTO });

  expect(await locateDevice(platform)).toMatchObject(VARANASI_RESULT);
});

test('a new fix is used when there is no last known position', async () => {
  const platform = createPlatform({ currentPosition: VARANASI });

  expect(await locateDevice(platform)).toMatchObject(VARANASI_RESULT);
});

test('a new fix is used when reading the last known position fails', async () => {
  const platform = createPlatform({
    getLastKnownPosition: rejectRequest,
    currentPosition: VARANASI,
  });

  expect(await locateDevice(platform)).toMatchObject(VARANASI_RESULT);
});

test('a failed fix is reported as unavailable', async () => {
  const platform = createPlatform({ getCurrentPosition: rejectRequest });

  expect(await locateDevice(platform)).toEqual({ failure: 'unavailable' });
});

test('the wait for a fix times out after 10 seconds', async () => {
  const platform = createPlatform({ currentPosition: null });
  const result = locateDevice(platform);
  await flushPromises();

  platform.clock.advanceTime(10_000);

  expect(await result).toEqual({ failure: 'unavailable' });
});
