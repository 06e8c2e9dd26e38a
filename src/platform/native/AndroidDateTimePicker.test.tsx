import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 4, 10);
const SELECTED_DATE = new Date(2026, 4, 8);

function createProps() {
  return {
    mode: 'date',
    value: INITIAL_DATE,
    maximumDate: new Date(2026, 4, 12),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function renderPicker() {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return { props, dialog };
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog with the mode, value and maximum date', () => {
  const { props, dialog } = renderPicker();
  expect(dialog).toMatchObject({
    mode: 'date',
    value: INITIAL_DATE,
    maximumDate: props.maximumDate,
  });
});

test('confirms the selected date', () => {
  const { props, dialog } = renderPicker();
  dialog.onValueChange({}, SELECTED_DATE);
  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test.each(['onDismiss', 'onError'])(
  'dismisses on the dialog event %s',
  eventName => {
    const { props, dialog } = renderPicker();
    dialog[eventName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('does not reopen the dialog when its parent re-renders', () => {
  renderPicker();
  screen.rerender(<AndroidDateTimePicker {...createProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the onConfirm of the latest render', () => {
  const { dialog } = renderPicker();
  const nextProps = createProps();
  screen.rerender(<AndroidDateTimePicker {...nextProps} />);
  dialog.onValueChange({}, SELECTED_DATE);
  expect(nextProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('closes the dialog when unmounted', () => {
  renderPicker();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
