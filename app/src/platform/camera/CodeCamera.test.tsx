import {act, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {CameraView} from 'expo-camera';
import {cameraPermission} from '../../../test/phone';
import {CodeCamera} from './CodeCamera';
import {useCameraAccess} from './useCameraAccess';

const CODE = '884912129741';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openCamera() {
  const onCode = jest.fn();
  render(<CodeCamera torch={false} onCode={onCode} onFailure={jest.fn()} />);
  return onCode;
}

const see = result => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(result);
const wait = ms => act(() => jest.advanceTimersByTime(ms));

function hold(codes, {forMs, everyMs}) {
  for (let ms = 0; ms < forMs; ms += everyMs) {
    for (const data of codes) see({data});
    wait(everyMs);
  }
}

test.each([33, 550])('a code held in view for 3 s counts once, when reported every %d ms', everyMs => {
  const onCode = openCamera();
  hold([CODE, `0${CODE}`], {forMs: 3000, everyMs});
  expect(onCode.mock.calls).toEqual([[CODE]]);
});

test('a code shown three times counts three times', () => {
  const onCode = openCamera();
  for (let showing = 0; showing < 3; showing++) {
    hold([CODE], {forMs: 300, everyMs: 33});
    wait(1000);
  }
  expect(onCode).toHaveBeenCalledTimes(3);
});

test('two codes in view together count once each', () => {
  const onCode = openCamera();
  hold([CODE, '96385074'], {forMs: 2000, everyMs: 33});
  expect(onCode.mock.calls).toEqual([[CODE], ['96385074']]);
});

test("Android's raw text is taken, since it keeps the separators of a GS1 label", () => {
  const onCode = openCamera();
  see({data: `0100${CODE}10A304`, raw: `0100${CODE}10A\u001d304`});
  expect(onCode.mock.calls).toEqual([[`0100${CODE}10A\u001d304`]]);
});

test('a camera that was allowed for one time only is asked for again', async () => {
  cameraPermission.lapse();
  const {result} = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current.access).toBe('granted'));
});
