import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { DateTimeDialogProps } from '../date-time-picker';
import { AndroidDateTimeDialog } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openSystemDialog = jest.mocked(DateTimePickerAndroid.open);

function renderDialog(): DateTimeDialogProps {
  const props = {
    isVisible: true,
    title: 'Until',
    value: new Date('2027-01-09T14:30'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<AndroidDateTimeDialog {...props} />);
  return props;
}

function getSystemDialogOptions() {
  return openSystemDialog.mock.lastCall?.[0];
}

function selectDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getSystemDialogOptions()?.onValueChange?.({ nativeEvent }, date);
}

beforeEach(() => jest.clearAllMocks());

it('opens the date dialog first', () => {
  const { value } = renderDialog();

  expect(getSystemDialogOptions()).toMatchObject({ mode: 'date', value });
});

it('opens the time dialog on the selected date', () => {
  const selectedDate = new Date('2027-01-12T14:30');
  renderDialog();

  selectDate(selectedDate);

  expect(getSystemDialogOptions()).toMatchObject({ mode: 'time', value: selectedDate });
});

it('confirms once, with the result of the time dialog', () => {
  const { onConfirm } = renderDialog();

  selectDate(new Date('2027-01-12T14:30'));
  selectDate(new Date('2027-01-12T09:15'));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-01-12T09:15'));
});

it('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderDialog();
  selectDate(new Date('2027-01-12T14:30'));

  getSystemDialogOptions()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when value changes', () => {
  const props = renderDialog();

  screen.rerender(<AndroidDateTimeDialog {...props} value={new Date('2027-01-09T14:31')} />);

  expect(openSystemDialog).toHaveBeenCalledTimes(1);
});

it('dismisses the system dialog on unmount', () => {
  renderDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
