import {Platform} from 'react-native';

// iOS asks once. Android asks until the second no.
const REFUSALS_ALLOWED = Platform.OS === 'ios' ? 1 : 2;

class Permission {
  status: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  refusals = 0;
  /** The system's dialog, and whether the user allows. */
  dialog = jest.fn(async () => true);

  get = async () => ({
    status: this.status,
    granted: this.status === 'granted',
    canAskAgain: this.refusals < REFUSALS_ALLOWED,
  });

  request = async () => {
    if (this.status !== 'granted' && this.refusals < REFUSALS_ALLOWED) {
      this.status = (await this.dialog()) ? 'granted' : 'denied';
      if (this.status === 'denied') this.refusals++;
    }
    return this.get();
  };

  /** What "Only this time" or "Allow once" leaves for the next start. */
  lapse() {
    this.status = Platform.OS === 'ios' ? 'undetermined' : 'denied';
  }

  reset() {
    this.status = 'undetermined';
    this.refusals = 0;
    this.dialog = jest.fn(async () => true);
  }
}

export const cameraPermission = new Permission();
export const locationPermission = new Permission();

export const camera = {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
};
