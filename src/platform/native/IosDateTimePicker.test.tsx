import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const INITIAL_DATE = new Date(2026, 4, 10);
const SELECTED_DATE = new Date(2026, 4, 8);
const MAXIMUM_DATE = new Date(2026, 4, 12);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <IosDateTimePicker
      mode="date"
      value={INITIAL_DATE}
      maximumDate={MAXIMUM_DATE}
      {...callbacks}
    />,
  );
  return callbacks;
}

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function finishClosingAnimation() {
  const { visible, onDismiss } = screen.UNSAFE_getByType(Modal).props;
  expect(visible).toBe(false);
  onDismiss();
}

test('shows the value and limits it to the maximum date', () => {
  renderPicker();
  expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
    mode: 'date',
    value: INITIAL_DATE,
    maximumDate: MAXIMUM_DATE,
  });
});

test('confirms the selected date on Done', () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectDate(SELECTED_DATE);
  pressButton('Done');
  finishClosingAnimation();
  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('confirms the initial date on Done without a selection', () => {
  const { onConfirm } = renderPicker();
  pressButton('Done');
  finishClosingAnimation();
  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

test('discards the selection on Cancel', () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectDate(SELECTED_DATE);
  pressButton('Cancel');
  finishClosingAnimation();
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('reports no result before the modal has closed', () => {
  const { onConfirm } = renderPicker();
  pressButton('Done');
  expect(onConfirm).not.toHaveBeenCalled();
});
