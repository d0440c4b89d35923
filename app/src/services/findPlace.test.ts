import {location, locationPermission, PLACE} from '../../test/phone';
import {findPlace, useLocationProblem} from './findPlace';

afterEach(() => jest.useRealTimers());

test('the first step asks for foreground location and takes one reading', async () => {
  expect([await findPlace(), useLocationProblem.getState()]).toEqual([PLACE, null]);
});

test('a driver who said no is not asked again', async () => {
  locationPermission.dialog.mockResolvedValue(false);
  await findPlace();
  expect([await findPlace(), useLocationProblem.getState()]).toEqual([null, 'denied']);
  expect(locationPermission.dialog).toHaveBeenCalledTimes(1);
});

test('after "Only this time" has lapsed, the driver is asked again', async () => {
  await findPlace();
  locationPermission.lapse();
  expect(await findPlace()).toEqual(PLACE);
  expect(locationPermission.dialog).toHaveBeenCalledTimes(2);
});

test('an approximate position is not stored, and the driver is told', async () => {
  location.getCurrentPositionAsync.mockResolvedValueOnce({coords: {latitude: 10.8, longitude: 106.7, accuracy: 2000}});
  expect([await findPlace(), useLocationProblem.getState()]).toEqual([null, 'approximate']);
});

test('a position that never comes is given up on', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const finding = findPlace();
  await jest.runAllTimersAsync();
  expect([await finding, useLocationProblem.getState()]).toEqual([null, 'unavailable']);
});
