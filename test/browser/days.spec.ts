import { create, edit, newTask, newTrip } from '../support/changes';
import {
  button,
  expect,
  expectAccessible,
  field,
  goOffline,
  heading,
  openApp,
  question,
  returnToApp,
  setClock,
  sheet,
  swipeLeft,
  tab,
  test,
  text,
  touchDrag,
} from './support';

const WEDNESDAY = '2027-04-14';
const EMPTY = 'Nothing planned — add a task.';
const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const rows = (page) => page.getByTestId('tasks-list-row').filter({ visible: true });
const streak = (page) => page.getByTestId('progress-today-streak');
const xp = (page) => page.getByTestId('progress-today-xp');

async function setReminder(page, name) {
  await button(page, 'Reminder').tap();
  await page.getByRole('radio', { name }).tap();
  await expect(sheet(page, 'Reminder')).toBeHidden();
}

test.beforeEach(({ page }) => setClock(page, `${WEDNESDAY}T08:00:00Z`));

test('acceptance 1: a new account has an empty Today, no streak and no XP', async ({
  page,
  user,
}) => {
  await openApp(page, user);
  await expect(text(page, EMPTY)).toBeVisible();
  await expect(streak(page)).toHaveText('0 days');
  await expect(xp(page)).toHaveText('0 XP');
});

test('acceptance 2: a routine makes one task, however often the app is opened', async ({
  page,
  user,
}) => {
  await openApp(page, user, 'profile');
  await button(page, 'Routines').tap();
  await button(page, 'New routine').tap();
  await field(page, 'Title').fill('Morning run');
  await checkbox(page, 'Every day').tap();
  await button(page, 'Save routine').tap();
  await expect(text(page, 'Pick at least one day.')).toBeVisible();
  await checkbox(page, 'Monday').tap();
  await checkbox(page, 'Wednesday').tap();
  await button(page, 'Save routine').tap();
  await expect(text(page, 'Mon, Wed')).toBeVisible();
  await expect.poll(() => user.all('task')).toHaveLength(1);

  for (let opening = 0; opening < 2; opening++) {
    await page.goto('/app/today');
    await expect(rows(page)).toHaveText([/Morning run/]);
  }

  await setClock(page, '2027-04-14T23:59:59Z');
  await expect(text(page, EMPTY)).toBeVisible();
  await setClock(page, '2027-04-18T23:59:59Z');
  await expect(rows(page)).toHaveText([/Morning run/]);
  await expect.poll(() => user.all('task')).toHaveLength(2);
});

test('acceptance 3: a task with two subtasks earns 14 XP', async ({ page, user }) => {
  await user.save(newTask({ title: 'Report', dueDate: WEDNESDAY }));
  await openApp(page, user);
  await button(page, 'Report').tap();
  await goOffline(page);
  for (const title of ['Draft', 'Send']) {
    await field(page, 'Add a subtask').fill(title);
    await page.keyboard.press('Enter');
  }
  await checkbox(page, 'Draft').tap();
  await button(page, 'Back').tap();
  await button(page, 'Show subtasks of Report').tap();
  await checkbox(page, 'Send').tap();
  await checkbox(page, 'Report').tap();

  await expect(xp(page)).toHaveText('14 XP');
  await expect(text(page, '+10 XP')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 4: a streak of 3 becomes 4', async ({ page, user }) => {
  const finished = [11, 12, 13].map((day) =>
    newTask({ done: true, doneAt: `2027-04-${day}T10:00:00Z`, doneUtcOffsetMin: 0, xpGranted: 10 })
  );
  await user.save(...finished, newTask({ title: 'Dentist', dueDate: WEDNESDAY }));
  await openApp(page, user);
  await expect(streak(page)).toHaveText('3 days');
  await checkbox(page, 'Dentist').tap();
  await expect(streak(page)).toHaveText('4 days');
  await tab(page, 'Profile').tap();
  await expect(field(page, 'Best streak: 4')).toBeVisible();
  await expect(page.getByRole('img', { name: /finished on 4 days/ })).toBeVisible();
});

test('acceptance 11: with notifications denied, a reminder saves and a banner shows', async ({
  page,
  user,
}) => {
  // Granting nothing denies everything.
  await page.context().grantPermissions([]);
  await openApp(page, user);
  await button(page, 'New task').tap();
  await field(page, 'Title').fill('Dentist 14:30');
  await setReminder(page, '30 min before');
  await button(page, 'Add task').tap();
  await button(page, 'Close').tap();

  await expect
    .poll(() => user.all('task'))
    .toMatchObject([{ title: 'Dentist', dueTime: '14:30', reminderOffsetMin: 30 }]);
  await expect(text(page, 'Notifications are off')).toBeVisible();
  await button(page, 'Open settings').tap();
  await expect(question(page)).toContainText('set Notifications to Allow');
});

test('tasks are added in a row from plain words, moved, swiped away and brought back', async ({
  page,
  user,
}) => {
  await user.save(newTask({ title: 'Renew insurance', dueDate: '2027-04-10' }));
  await openApp(page, user);
  await button(page, 'New task').tap();
  await button(page, 'Add task').tap();
  await expect(text(page, 'Enter a title.')).toBeVisible();

  await field(page, 'Title').fill('Call the bank tomorrow 9am');
  await expect(field(page, 'Date')).toHaveValue('2027-04-15');
  await expect(field(page, 'Time')).toHaveValue('09:00');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Title')).toBeEmpty();
  await page.keyboard.type('Watch Freaky Friday');
  // The hint makes the sheet taller, and the chips move until it has slid up.
  await expect(page.getByTestId('tasks-new-sheet')).toBeInViewport({ ratio: 1 });
  await button(page, 'Clear Date').tap();
  await button(page, 'Add task').tap();
  await expect(field(page, 'Title')).toBeFocused();
  await button(page, 'Close').tap();

  await expect(rows(page)).toHaveText([/Renew insurance/, /Watch Freaky Friday/]);
  await button(page, 'Move to today').tap();
  await expect(heading(page, 'Overdue')).toBeHidden();
  await swipeLeft(rows(page).first());
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Undo').tap();
  await expect(rows(page)).toHaveCount(2);

  await tab(page, 'Calendar').tap();
  await button(page, 'Thursday, April 15, 1 task').tap();
  await expect(rows(page)).toHaveText([/^Call the bank9:00\sAM$/]);
  await expectAccessible(page);
  await swipeLeft(page.getByTestId('calendar-month-grid'));
  await expect(heading(page, 'Saturday, May 1')).toBeVisible();
  await button(page, 'Previous month').tap();
  await expect(heading(page, 'Wednesday, April 14')).toBeVisible();
});

test('a task saves as it is edited, and a sync leaves the field being typed in alone', async ({
  page,
  user,
}) => {
  const task = newTask({ title: 'Report' });
  const steps = ['Draft', 'Check', 'Send'].map((title, order) =>
    create('subtask', { taskId: task.id, title, order })
  );
  const stepTitles = async () =>
    (await user.all('subtask')).sort((a, b) => a.order - b.order).map(({ title }) => title);
  await user.save(task, ...steps);
  await openApp(page, user, `tasks/${task.id}`);

  await field(page, 'Notes').fill('Ask Ann');
  await user.save(edit(task, { title: 'Annual report', notes: 'From the tablet' }));
  await returnToApp(page);
  await expect(field(page, 'Title')).toHaveValue('Annual report');
  await page.keyboard.type(' first');
  await expect.poll(() => user.read(task)).toMatchObject({ notes: 'Ask Ann first' });

  await touchDrag(page.getByTestId('tasks-detail-handle').first(), { dy: 125, holdMs: 400 });
  await expect.poll(stepTitles).toEqual(['Check', 'Send', 'Draft']);
  await button(page, 'More for Send').tap();
  await button(page, 'Move up').tap();
  await field(page, 'Add a subtask').fill('File');
  await button(page, 'Back').tap();
  await expect.poll(stepTitles).toEqual(['Send', 'Check', 'Draft', 'File']);
});

test('a trip’s to-dos move with it, and other tasks move out of its way', async ({
  page,
  user,
}) => {
  const trip = newTrip({ startDate: '2027-04-17', endDate: '2027-04-20' });
  await user.save(trip, newTask({ title: 'Dentist', dueDate: '2027-04-19' }));
  await openApp(page, user, 'calendar');
  await button(page, /^Kyoto, Apr 17/)
    .first()
    .tap();
  await button(page, /^To-dos/).tap();
  await button(page, 'Move after the trip').tap();
  await expect(text(page, '1 task moved to Wed, Apr 21')).toBeVisible();

  await button(page, 'New to-do').tap();
  await field(page, 'Title').fill('Buy yen');
  await button(page, /^Before the trip/).tap();
  await page.getByRole('radio', { name: /^3 days before/ }).tap();
  await button(page, 'Add to-do').tap();
  await button(page, 'Close').tap();
  await expect(rows(page)).toHaveText(['Buy yenToday']);

  await user.save(edit(trip, { startDate: '2027-04-24', endDate: '2027-04-27' }));
  await returnToApp(page);
  await expect(rows(page)).toHaveText(['Buy yenWed, Apr 21']);
});

test('a reminder rings in the open page, and opens its task', async ({ page, user }) => {
  // A headless browser shows no notifications, so this one keeps them for the test to tap.
  await page.addInitScript(() => {
    window.rung = [];
    window.Notification = class extends EventTarget {
      static get permission() {
        return 'granted';
      }
      constructor(title, options) {
        super();
        window.rung.push(Object.assign(this, { title, ...options, close() {} }));
      }
    };
  });
  await user.save(
    newTask({ title: 'Dentist', dueDate: WEDNESDAY, dueTime: '09:00', reminderOffsetMin: 30 })
  );
  await openApp(page, user);
  await expect(rows(page)).toHaveCount(1);
  await page.clock.runFor(1000);
  await page.clock.fastForward('30:00');

  await expect
    .poll(() => page.evaluate(() => window.rung.map(({ title }) => title)))
    .toEqual(['Dentist']);
  await page.evaluate(() => window.rung[0].dispatchEvent(new Event('click')));
  await expect(field(page, 'Title')).toHaveValue('Dentist');
  await expect(text(page, 'reminders ring only while Dayfarer is open')).toBeVisible();
});
