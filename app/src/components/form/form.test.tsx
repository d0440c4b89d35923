import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {NumberField, Stepper} from '.';
import {onFieldScan} from '../../services/fieldScans';
import {Overlays} from '../common/Sheet';
import {Button} from '../ui';

const onSave = jest.fn();
beforeEach(() => onSave.mockClear());

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const type = (label, texts) => texts.forEach(text => fireEvent.changeText(screen.getByLabelText(label), text));

function hold(Control, initial, props) {
  const onChange = jest.fn();
  function Owner() {
    const [value, setValue] = useState(initial);
    return (
      <>
        <Overlays />
        <Button label="Save" onPress={() => onSave(value)} />
        <Control
          {...props}
          value={value}
          onChange={next => {
            onChange(next);
            setValue(next);
          }}
        />
      </>
    );
  }
  render(<Owner />);
  return onChange;
}

test('a number field reads a decimal comma, and asks where two readings are possible', () => {
  const onChange = hold(NumberField, '', {label: 'Price'});
  fireEvent.changeText(screen.getByLabelText('Price'), '15,5');
  expect(onChange).toHaveBeenLastCalledWith('15.5');
  fireEvent.changeText(screen.getByLabelText('Price'), '1,500');
  expect(screen.getByRole('radio', {name: '1.5'})).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', {name: '1500'}));
  expect(onChange).toHaveBeenLastCalledWith('1500');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1500');
});

test('typing 0.5 into a stepper never drops the line on the way', () => {
  const onChange = hold(Stepper, '2', {name: 'Limes'});
  for (const text of ['', '0', '0,', '0,5']) fireEvent.changeText(screen.getByLabelText('Quantity of Limes'), text);
  expect(onChange.mock.calls).toEqual([['0.5']]);
  fireEvent.press(screen.getByRole('button', {name: 'Less Limes'}));
  expect(screen.getByRole('button', {name: 'Add Limes'})).toBeOnTheScreen();
});

test('a 0 typed into a stepper that keeps its focus is what a button then saves', () => {
  hold(Stepper, '20', {name: 'Limes'});
  type('Quantity of Limes', ['0']);
  press('Save');
  expect(onSave.mock.calls).toEqual([['0']]);
});

test.each([
  ['1,500', '1500', '1500'],
  ['2.5kg', 'Keep 2', '2'],
  ['0.0005', 'Keep 2', '2'],
])('a stepper showing %s lets no button act until it is settled', async (text, answer, saved) => {
  hold(Stepper, '2', {name: 'Limes'});
  type('Quantity of Limes', [text.slice(0, 3), text]);
  press('Save');
  expect(onSave).not.toHaveBeenCalled();
  fireEvent.press(await screen.findByRole('button', {name: answer}));
  await waitFor(() => expect(screen.getByLabelText('Quantity of Limes')).toHaveDisplayValue(saved));
  press('Save');
  expect(onSave.mock.calls).toEqual([[saved]]);
});

test.each([
  ['a number field', NumberField, '12'],
  ['a stepper, over its selected text', Stepper, ''],
])("a keyboard scanner's code typed into %s is a scan", (_, Control, kept) => {
  const [onScan, onSubmitEditing] = [jest.fn(), jest.fn()];
  const stopListening = onFieldScan(onScan);
  hold(Control, '12', {label: 'Count', inputLabel: 'Count', name: 'Limes', onSubmitEditing});
  const texts = [...'96385074'].map((_key, i) => kept + '96385074'.slice(0, i + 1));
  type('Count', texts);
  fireEvent(screen.getByLabelText('Count'), 'submitEditing', {nativeEvent: {text: texts.at(-1)}});
  stopListening();
  expect(onScan.mock.calls).toEqual([['96385074']]);
  expect(onSubmitEditing).not.toHaveBeenCalled();
  press('Save');
  expect(onSave.mock.calls).toEqual([['12']]);
});

test("a double tap presses once, while each quick tap on a stepper's plus counts", () => {
  hold(Stepper, '2', {name: 'Limes'});
  const tap = (name, timestamp, pageY) =>
    fireEvent.press(screen.getByRole('button', {name}), {nativeEvent: {pageX: 100, pageY, timestamp}});
  [0, 150].forEach(time => tap('More Limes', time, 100));
  [300, 450, 1000].forEach(time => tap('Save', time, 700));
  expect(onSave.mock.calls).toEqual([['4'], ['4']]);
});
