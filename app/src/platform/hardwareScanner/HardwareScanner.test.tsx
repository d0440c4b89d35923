import {act, render, screen} from '@testing-library/react-native';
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

/** All the keys and the Enter arrive before React draws again. */
function scan(code) {
  const {props} = screen.getByTestId('hardware-scanner', {includeHiddenElements: true});
  act(() => {
    for (const key of code) {
      mockField.text += key;
      props.onChange({nativeEvent: {text: mockField.text, eventCount: ++mockField.edits}});
    }
    props.onSubmitEditing({nativeEvent: {text: mockField.text}});
  });
}

test('each scan is a code of its own, however fast the keys come', () => {
  const onCode = jest.fn();
  render(<HardwareScanner onCode={onCode} />);
  for (const code of ['96385074', '96385074', '', 'RICE-5']) scan(code);
  expect(onCode.mock.calls).toEqual([['96385074'], ['96385074'], ['RICE-5']]);
});
