import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, Platform } from 'react-native';
import { ConfirmProvider } from '@/shared/ui/ConfirmProvider';
import { DateField } from '@/shared/ui/DateField';
import { Dialog } from '@/shared/ui/Dialog';
import { TextField } from '@/shared/ui/TextField';

const wrapper = ({ children }) => (
  <ConfirmProvider>
    <NavigationContainer>{children}</NavigationContainer>
  </ConfirmProvider>
);

function renderDialog(content) {
  render(
    <Dialog title="Question" onClose={jest.fn()}>
      {content}
    </Dialog>
  );
}

test('an overlay dismisses the keyboard that would cover it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderDialog(null);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

describe('an autoFocus input in an overlay', () => {
  const inputRef = createRef();
  beforeEach(() => renderDialog(<TextField ref={inputRef} label="Title" autoFocus />));

  if (Platform.OS === 'ios') {
    test('is focused at mount', () => {
      expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
    });
  } else {
    test('is focused only after the modal window is shown', async () => {
      expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);
      expect(inputRef.current.focus).not.toHaveBeenCalled();
      fireEvent(screen.getByText('Question'), 'show');
      await waitFor(() => expect(inputRef.current.focus).toHaveBeenCalledTimes(1));
    });
  }
});

test.each([
  ['2027-04-01', 15],
  ['2027-04-18', 18],
  ['2027-04-30', 21],
])('a picker limited to April 15–21 opens %s at day %i', async (value, expectedDay) => {
  const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open');
  render(
    <DateField label="Day" value={value} min="2027-04-15" max="2027-04-21" onChange={jest.fn()} />,
    { wrapper }
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Day' }));
  const pickerProps =
    Platform.OS === 'ios'
      ? screen.getByTestId('app-picker-wheel').props
      : openAndroidPicker.mock.lastCall[0];
  expect(pickerProps.value).toEqual(new Date(2027, 3, expectedDay, 12));
});
