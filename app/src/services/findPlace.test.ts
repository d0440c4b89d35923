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

test('a position that never comes is given up on', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const finding = findPlace();
  await jest.runAllTimersAsync();
  expect([await finding, useLocationProblem.getState()]).toEqual([null, 'unavailable']);
});
