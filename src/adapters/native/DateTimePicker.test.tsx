import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

const PICKED_TIME = new Date('2000-01-01T19:30:00Z');

function buildProps() {
  return {
    mode: 'time',
    value: '18:00',
    accessibilityLabel: 'Start time',
    uses24HourClock: true,
    languageTag: 'en',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it('reports the picked time', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    fireEvent(screen.getByLabelText('Start time'), 'change', {
      nativeEvent: { timestamp: PICKED_TIME.getTime() },
    });

    expect(props.onChange).toHaveBeenCalledWith('19:30');
  });
});

describe('on Android', () => {
  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  afterEach(() => screen.unmount());

  it('reports the picked time and closes', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, PICKED_TIME);

    expect(props.onChange).toHaveBeenCalledWith('19:30');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes with no change when the user cancels', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when the parent renders again', () => {
    render(<DateTimePicker {...buildProps()} />);

    screen.rerender(<DateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when the picker unmounts', () => {
    render(<DateTimePicker {...buildProps()} />);

    screen.rerender(<></>);

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
