import { labelSchema } from '@dayfarer/core/records';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { ErrorBoundary } from '@/app/ErrorBoundary';
import { ConfirmProvider } from '@/shared/ui/ConfirmProvider';
import { DateField } from '@/shared/ui/DateField';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { TimeField } from '@/shared/ui/TimeField';
import { useDraft } from '@/shared/ui/useDraft';
import { useSheet } from '@/shared/ui/useSheet';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const wrapper = ({ children }) => (
  <ConfirmProvider>
    <NavigationContainer>{children}</NavigationContainer>
  </ConfirmProvider>
);

describe('date and time fields', () => {
  async function pickInSystemPicker(label, instant) {
    const open = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, instant));
    await press(label);
    open.mockRestore();
    if (Platform.OS === 'android') return;
    fireEvent(await screen.findByTestId('app-picker-wheel'), 'valueChange', {}, instant);
    await press('Done');
  }

  test.each([
    [DateField, '2027-04-15'],
    [TimeField, '23:30'],
  ])('%p gives what the wall clock shows', async (Field, expected) => {
    const onChange = jest.fn();
    render(<Field label="When" value={null} onChange={onChange} />, { wrapper });
    await pickInSystemPicker('When', new Date(2027, 3, 15, 23, 30));
    expect(onChange.mock.calls).toEqual([[expected]]);
  });
});

test('a sheet with typed text asks before the system closes it', async () => {
  const onClose = jest.fn();
  function Editor() {
    return (
      <Sheet control={useSheet(onClose)} title="New task" dirty>
        <Text>Typed</Text>
      </Sheet>
    );
  }
  const goBack = async () =>
    void fireEvent(
      await screen.findByText('Typed'),
      Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose'
    );
  render(<Editor />, { wrapper });

  await goBack();
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await goBack();
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

describe('a field that saves as it is typed', () => {
  const onSave = jest.fn();
  const input = () => screen.getByLabelText('Title');
  function Title({ value }) {
    return (
      <TextField
        label="Title"
        {...useDraft({ value, onSave, schema: labelSchema(20, 'Enter a title.') })}
      />
    );
  }
  function startTyping(text) {
    onSave.mockClear();
    jest.mocked(AppState.addEventListener).mockClear();
    render(<Title value="Stored" />);
    fireEvent(input(), 'focus');
    fireEvent.changeText(input(), text);
  }

  test('keeps its text through a sync until it loses the focus', async () => {
    startTyping('Mine ');
    await waitFor(() => expect(onSave).toHaveBeenCalledWith('Mine'));
    screen.rerender(<Title value="Theirs" />);
    expect(input().props.value).toBe('Mine ');
    fireEvent(input(), 'blur');
    expect(input()).toHaveDisplayValue('Theirs');
  });

  test.each([
    ['blur', () => fireEvent(input(), 'blur')],
    ['unmount', () => screen.unmount()],
    [
      'leaving the app',
      () => jest.mocked(AppState.addEventListener).mock.calls[0][1]('background'),
    ],
  ])('saves at once on %s', (_, leave) => {
    startTyping('Mine');
    leave();
    expect(onSave.mock.calls).toEqual([['Mine']]);
  });

  test('restores the original text when backspacing ends in a blank', async () => {
    startTyping('S');
    await waitFor(() => expect(onSave).toHaveBeenCalledWith('S'));
    screen.rerender(<Title value="S" />);
    fireEvent.changeText(input(), '');
    fireEvent(input(), 'blur');
    expect(onSave).toHaveBeenLastCalledWith('Stored');
  });

  test('keeps refused text on show, unsaved, with the reason', () => {
    startTyping('');
    fireEvent(input(), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
    expect(onSave).not.toHaveBeenCalled();
  });
});

test('a screen that fails offers to try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>
  );
  logError.mockRestore();

  isBroken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
