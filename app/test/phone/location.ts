import {locationPermission} from './permissions';

export const PLACE = {lat: 10.77, lng: 106.7};

export const location = {
  Accuracy: {Balanced: 3, High: 4},
  getForegroundPermissionsAsync: locationPermission.get,
  requestForegroundPermissionsAsync: locationPermission.request,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({coords: {latitude: PLACE.lat, longitude: PLACE.lng, accuracy: 12}})),
};
