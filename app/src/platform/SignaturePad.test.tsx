import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {padPage} from '../../test/phone';
import {pngUri} from '../utils/png';
import {SignaturePad} from './SignaturePad';

test('a pad whose page the system ended comes back with what was drawn', () => {
  const onChange = jest.fn();
  render(<SignaturePad onStrokeStart={jest.fn()} onChange={onChange} />);
  const firstPage = screen.UNSAFE_getByType('WebView');
  for (const picture of ['first', 'both']) act(() => padPage.stroke(pngUri(picture)));
  expect(onChange.mock.calls).toEqual([['first'], ['both']]);
  expect(firstPage.props.source.html).not.toContain(pngUri('first'));

  // The library announces its own restart on iOS.
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  fireEvent(firstPage, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
  warn.mockRestore();
  expect(screen.UNSAFE_getByType('WebView').props.source.html).toContain(pngUri('both'));
});

test('dots and a slip of the finger are no signature', () => {
  const onChange = jest.fn();
  render(<SignaturePad onStrokeStart={jest.fn()} onChange={onChange} />);
  for (const length of [0, 0, 12, 90]) act(() => padPage.stroke(pngUri(`with ${length}`), length));
  expect(onChange.mock.calls).toEqual([['with 90']]);
});
