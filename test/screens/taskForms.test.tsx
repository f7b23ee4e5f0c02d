import { addDays, localDate } from '@dayfarer/core/dates';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { useNewTaskForm } from '@/features/tasks/model/useNewTaskForm';
import { useDraft } from '@/shared/ui/useDraft';
import { renderApp } from './support/renderApp';

const TODAY = localDate(new Date());
const DAILY_ROUTINE = { title: 'Run', weekdays: [1, 2, 3, 4, 5, 6, 7] };

const pressControl = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const renderTaskDetail = (fields = {}) =>
  renderApp({
    arrange: ({ write }) => ({
      path: `tasks/${write.create('task', { title: 'Report', ...fields })}`,
    }),
  });

const renderNewTaskForm = () =>
  renderHook((date) => useNewTaskForm(date, jest.fn()), { initialProps: '2027-04-12' });

describe('the new task form', () => {
  test('moves its default date on at midnight', () => {
    const { result, rerender } = renderNewTaskForm();
    rerender('2027-04-13');
    expect(result.current.task.dueDate).toBe('2027-04-13');
  });

  test('keeps a picked date at midnight', () => {
    const { result, rerender } = renderNewTaskForm();
    act(() => result.current.pick('dueDate', '2027-04-20'));
    rerender('2027-04-13');
    expect(result.current.task.dueDate).toBe('2027-04-20');
  });

  test('clears the date although the title contains a time', async () => {
    await renderApp();
    await pressControl('New task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Watch 12:30 news');
    await pressControl('Clear Date');
    await pressControl('Add task');
    expect(await screen.findByText('Added to Anytime')).toBeOnTheScreen();
    expect(screen.getByText('Watch 12:30 news')).toBeOnTheScreen();
  });
});

describe('task detail', () => {
  test('restores a title that was backspaced to nothing', async () => {
    const onSave = jest.fn();
    const { result } = renderHook(() =>
      useDraft({ value: 'Report', schema: z.string().min(1), onSave, saveWithinMs: 0 })
    );
    act(() => result.current.onFocus());
    act(() => result.current.onChangeText('R'));
    await waitFor(() => expect(onSave).toHaveBeenCalledWith('R'));
    act(() => result.current.onChangeText(''));
    act(() => result.current.onBlur());
    expect(onSave).toHaveBeenLastCalledWith('Report');
  });

  test.each(['Title', 'Add a subtask'])(
    'asks before discarding over-long text in "%s"',
    async (label) => {
      await renderTaskDetail();
      fireEvent.changeText(await screen.findByLabelText(label), 'x'.repeat(201));
      await pressControl('Back');
      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    }
  );

  test('deletes a task with over-long text without asking', async () => {
    await renderTaskDetail();
    fireEvent.changeText(await screen.findByLabelText('Title'), 'x'.repeat(201));
    await pressControl('Delete task');
    expect(await screen.findByText('Nothing planned — add a task.')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('flags a reminder in the past until the task is moved', async () => {
    await renderTaskDetail({ dueDate: addDays(TODAY, -1), reminderOffsetMin: 0 });
    expect(await screen.findByText(/time has passed/)).toBeOnTheScreen();
    await pressControl('Tomorrow');
    expect(screen.queryByText(/time has passed/)).toBeNull();
  });
});

describe('the routine form', () => {
  const arrange = ({ write }) => write.create('routine', DAILY_ROUTINE);

  test('opens from the routine’s task', async () => {
    await renderApp({ arrange });
    fireEvent.press(await screen.findByText('Run'));
    fireEvent.press(await screen.findByText('Edit routine'));
    expect(await screen.findByRole('checkbox', { name: 'Every day' })).toBeChecked();
  });

  test('opens from a future day of the calendar', async () => {
    await renderApp({ path: 'calendar', arrange });
    await pressControl('Next month');
    await screen.findByText('Routines to come');
    await pressControl('Run');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Run');
  });

  test('selects a preset’s weekdays in one tap', async () => {
    await renderApp({ path: 'routines' });
    await pressControl('New routine');
    await pressControl('Weekdays', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Saturday' })).not.toBeChecked();
  });
});

test('a tick past the daily XP cap says why it earned nothing', async () => {
  const tick = { done: true, doneAt: new Date().toISOString(), doneUtcOffsetMin: 0, xpGranted: 0 };
  await renderTaskDetail(tick);
  expect(await screen.findByText('Daily XP limit')).toBeOnTheScreen();
});
