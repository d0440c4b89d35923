import {act, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {Platform} from 'react-native';
import {HardwareScanner} from '../../../platform/hardwareScanner/HardwareScanner';
import {CodeEntry} from './CodeEntry';

// The native field: it counts its own edits, and ignores new text from anyone who has not seen them all.
const mockField = {text: '', edits: 0};
// As in ReactTextInputTextWatcher.kt, Android counts each edit twice, and of changes that wait only the last is told.
const isAndroid = Platform.OS === 'android';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => () => ({
  focus() {},
  blur() {},
  setTextAndSelection(_view, editsSeen, text) {
    if (editsSeen === mockField.edits && text !== null) mockField.text = text;
  },
}));

/** All the keys and Enters of these scans arrive before React draws again. */
function scan({props}, codes) {
  act(() => {
    for (const code of codes) {
      const changes = [...code].map(key => ({
        text: (mockField.text += key),
        eventCount: (mockField.edits += isAndroid ? 2 : 1),
      }));
      for (const nativeEvent of isAndroid ? changes.slice(-1) : changes) props.onChange({nativeEvent});
      props.onSubmitEditing({nativeEvent: {text: mockField.text}});
    }
  });
}

test.each([
  ['hidden', HardwareScanner, () => screen.getByTestId('hardware-scanner', {includeHiddenElements: true})],
  ['visible', CodeEntry, () => screen.getByLabelText('Barcode, SKU or order code')],
])('in the %s field each scan is a code of its own, however fast they follow each other', async (_, Field, find) => {
  const onCode = jest.fn();
  Object.assign(mockField, {text: '', edits: 0});
  render(<Field onCode={onCode} />);
  // An icon draws again once its font has loaded.
  await act(async () => {});
  const bursts = fc.array(fc.array(fc.constantFrom('96385074', 'RICE-5', 'RICE-50', '5', '55', ''), {maxLength: 4}));
  fc.assert(
    fc.property(bursts, all => {
      onCode.mockClear();
      for (const codes of all) scan(find(), codes);
      expect(onCode.mock.calls.flat()).toEqual(all.flat().filter(Boolean));
    }),
    {seed: 19, numRuns: 30},
  );
});
