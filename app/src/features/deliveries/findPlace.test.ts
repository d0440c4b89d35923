import * as Location from 'expo-location';
import {findPlace, useLocationProblem} from './findPlace';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({status: 'granted', granted: true})),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({coords: {latitude: 10.77, longitude: 106.7}})),
}));

const permissionIs = status =>
  Location.getForegroundPermissionsAsync.mockResolvedValue({status, granted: status === 'granted'});

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('the first step asks for foreground location and takes one reading', async () => {
  permissionIs('undetermined');
  expect(await findPlace()).toEqual({lat: 10.77, lng: 106.7});
  expect(useLocationProblem.getState()).toBeNull();
});

test('a driver who said no is not asked again', async () => {
  permissionIs('denied');
  expect([await findPlace(), useLocationProblem.getState()]).toEqual([null, 'denied']);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a position that never comes is given up on', async () => {
  jest.useFakeTimers();
  permissionIs('granted');
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const finding = findPlace();
  await jest.runAllTimersAsync();
  expect([await finding, useLocationProblem.getState()]).toEqual([null, 'unavailable']);
});
