import {act, fireEvent, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {KeyboardAvoidingView, Platform} from 'react-native';
import {INSETS, pressAndroidBack, setKeyboardHeight, WINDOW} from '../../../test/phone';
import {Button} from '../ui';
import {Overlays, Sheet} from './Sheet';

function MenuThenForm() {
  const [open, setOpen] = useState('menu');
  const close = () => setOpen(null);
  return (
    <>
      <Overlays />
      <Sheet visible={open === 'menu'} title="Menu" onClose={close}>
        <Button label="Edit" onPress={() => setOpen('form')} />
      </Sheet>
      <Sheet dirty visible={open === 'form'} title="Form" onClose={close} />
    </>
  );
}

const press = async name => userEvent.press((await screen.findAllByRole('button', {name})).at(-1));
const askToClose = () => (Platform.OS === 'android' ? act(async () => pressAndroidBack()) : press('Close'));

test('a sheet with unsaved work closes only after Discard, and no two modals change at once', async () => {
  render(<MenuThenForm />);
  await press('Edit');
  await screen.findByText('Form');

  await askToClose();
  await screen.findByText('Discard your changes?');
  await askToClose();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByText('Form')).toBeOnTheScreen();

  await askToClose();
  await press('Discard');
  await waitFor(() => expect(screen.queryAllByText('Form').length).toBe(0));
});

test("a sheet rises above the keyboard, which takes the home bar's room", async () => {
  render(<MenuThenForm />);
  await screen.findByText('Menu');
  const backdrop = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View')[0];
  await act(async () => fireEvent(backdrop(), 'layout', {persist() {}, nativeEvent: {layout: WINDOW}}));

  await act(async () => setKeyboardHeight(300));
  expect(backdrop()).toHaveStyle({paddingBottom: 300 - INSETS.bottom});
  await act(async () => setKeyboardHeight(0));
  expect(backdrop()).toHaveStyle({paddingBottom: 0});
});
