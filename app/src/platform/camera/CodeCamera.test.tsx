import {act, fireEvent, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {CameraView} from 'expo-camera';
import {Platform} from 'react-native';
import {cameraPermission} from '../../../test/phone';
import {CodeCamera} from './CodeCamera';
import {useCameraAccess} from './useCameraAccess';

const CODE = '884912129741';
const OTHER = '96385074';
const STRIP = {width: 390, height: 200};

/** Both systems give corners in the view's points, which lie outside it for what it crops. */
const cornersAt = y => [100, 300].flatMap(x => [y - 20, y + 20].map(edge => ({x, y: edge})));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openCamera() {
  const onCode = jest.fn();
  render(<CodeCamera torch={false} onCode={onCode} onFailure={jest.fn()} />);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: STRIP}});
  return onCode;
}

const see = result =>
  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({cornerPoints: cornersAt(100), ...result});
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
  hold([CODE, OTHER], {forMs: 2000, everyMs: 33});
  expect(onCode.mock.calls).toEqual([[CODE], [OTHER]]);
});

test('a code that the camera sees outside the viewfinder counts only once it is brought in', () => {
  const onCode = openCamera();
  for (const cornerPoints of [cornersAt(-90), cornersAt(210), []]) see({data: CODE, cornerPoints});
  expect(onCode).not.toHaveBeenCalled();
  for (const y of [195, 205, 195]) see({data: CODE, cornerPoints: cornersAt(y)});
  expect(onCode.mock.calls).toEqual([[CODE]]);
});

test('a code that another replaced for a while has left on iOS, but on Android it may only have been hidden', () => {
  const onCode = openCamera();
  for (const code of [CODE, OTHER, CODE]) hold([code], {forMs: 2000, everyMs: 550});
  expect(onCode.mock.calls.flat()).toEqual(Platform.OS === 'android' ? [CODE, OTHER] : [CODE, OTHER, CODE]);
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
