import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {NumberField, Stepper} from '.';

function hold(Control, initial, props) {
  const onChange = jest.fn();
  function Owner() {
    const [value, setValue] = useState(initial);
    return (
      <Control
        {...props}
        value={value}
        onChange={next => {
          onChange(next);
          setValue(next);
        }}
      />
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

test('a stepper refuses a fourth decimal instead of rounding it', () => {
  const onValidChange = jest.fn();
  const onChange = hold(Stepper, '2', {name: 'Limes', onValidChange});
  fireEvent.changeText(screen.getByLabelText('Quantity of Limes'), '0.0005');
  expect(screen.getByText('At most 3 decimals')).toBeOnTheScreen();
  expect(onValidChange).toHaveBeenLastCalledWith(false);
  expect(onChange).not.toHaveBeenCalled();
});

test('unclear typing that is scrolled away leaves the quantity as it was, and frees the submit button', () => {
  const onValidChange = jest.fn();
  const onChange = hold(Stepper, '2', {name: 'Limes', onValidChange});
  for (const text of ['1', '1,5', '1,500']) fireEvent.changeText(screen.getByLabelText('Quantity of Limes'), text);
  expect(screen.getByText('Which number do you mean?')).toBeOnTheScreen();
  screen.unmount();
  expect(onChange).toHaveBeenLastCalledWith('2');
  expect(onValidChange.mock.calls).toEqual([[false], [true]]);
});
