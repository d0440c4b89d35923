import {act, render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {HardwareScanner} from './HardwareScanner';

// The native field: it counts its own edits, and ignores new text from anyone who has not seen them all.
const mockField = {text: '', edits: 0};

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
function scan(...codes) {
  const {props} = screen.getByTestId('hardware-scanner', {includeHiddenElements: true});
  act(() => {
    for (const code of codes) {
      for (const key of code) {
        mockField.text += key;
        props.onChange({nativeEvent: {text: mockField.text, eventCount: ++mockField.edits}});
      }
      props.onSubmitEditing({nativeEvent: {text: mockField.text}});
    }
  });
}

test('each scan is a code of its own, however fast the scans follow each other', () => {
  const onCode = jest.fn();
  render(<HardwareScanner onCode={onCode} />);
  const bursts = fc.array(fc.array(fc.constantFrom('96385074', 'RICE-5', 'RICE-50', '5', ''), {maxLength: 4}));
  fc.assert(
    fc.property(bursts, all => {
      onCode.mockClear();
      for (const codes of all) scan(...codes);
      expect(onCode.mock.calls.flat()).toEqual(all.flat().filter(Boolean));
    }),
    {seed: 19, numRuns: 30},
  );
});
