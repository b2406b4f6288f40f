import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {pressButton} from '../testing/renderApp';
import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

// In the tests' time zone, this is already January 6 in UTC.
const LATE_ON_JANUARY_5 = new Date(2027, 0, 5, 23, 30);

function renderPicker(Picker) {
  const props = {
    label: 'Onset',
    value: '2027-01-02',
    maximumDate: '2027-01-08',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<Picker {...props} />);
  return props;
}

describe('on Android', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const getDialog = () => openDialog.mock.lastCall[0];

  beforeEach(() => openDialog.mockClear());

  it('opens on the local date of the value', () => {
    renderPicker(AndroidDatePicker);

    expect(getDialog().value).toEqual(new Date(2027, 0, 2));
  });

  it('selects the local date', () => {
    const {onSelect} = renderPicker(AndroidDatePicker);

    getDialog().onValueChange({}, LATE_ON_JANUARY_5);

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it.each(['onDismiss', 'onError'])('closes after %s', callbackName => {
    const {onDismiss} = renderPicker(AndroidDatePicker);

    getDialog()[callbackName]();

    expect(onDismiss).toHaveBeenCalled();
  });

  it('keeps the dialog when a callback changes', () => {
    const props = renderPicker(AndroidDatePicker);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  function turnWheel() {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      LATE_ON_JANUARY_5,
    );
  }

  it('selects the local date on OK', async () => {
    const {onSelect} = renderPicker(IosDatePicker);
    turnWheel();

    await pressButton('OK');

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('selects nothing when the sheet is closed', async () => {
    const {onSelect, onDismiss} = renderPicker(IosDatePicker);
    turnWheel();

    await pressButton('Close');

    expect(onDismiss).toHaveBeenCalled();
    expect(onSelect).not.toHaveBeenCalled();
  });
});
