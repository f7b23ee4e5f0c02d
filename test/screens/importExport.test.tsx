import { randomUUID } from 'node:crypto';
import { LIMITS } from '@dayfarer/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const pressControl = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function renderTripScreen(subpath, answers = {}) {
  function arrange({ write }) {
    const dates = { startDate: '2099-04-15', endDate: '2099-04-16' };
    const tripId = write.create('trip', { name: 'Kyoto', currency: 'EUR', ...dates });
    write.create('destination', { tripId, name: 'Kyoto', tz: 'Asia/Tokyo' });
    const price = { amount: '120', currency: 'EUR', rateHomeCurrency: 'EUR' };
    write.create('expense', { tripId, ...price, date: dates.startDate, note: 'Rail pass' });
    return { path: `trips/${tripId}/${subpath}` };
  }
  return renderApp({ arrange, answers });
}

describe('calendar import', () => {
  const EMPTY_CALENDAR = { items: [], lodgings: [], notices: [] };
  const DINNER = {
    importKey: randomUUID(),
    title: 'Dinner',
    dayDate: '2099-04-15',
    time: '10:00',
    tz: 'UTC',
    arrivalTz: null,
    utcArrival: null,
    utcStart: {
      town: null,
      readings: [
        { tz: 'UTC', date: '2099-04-15', time: '10:00' },
        { tz: 'Asia/Tokyo', date: '2099-04-15', time: '19:00' },
      ],
    },
  };

  async function pickFile(response, sizeBytes = 10) {
    const { files } = await renderTripScreen('import', { 'POST /calendar-imports': response });
    const uri = files.createTemporaryFile(Buffer.alloc(sizeBytes));
    files.picker.pick = async () => [{ uri, name: 'booking.ics', mime: null }];
    await pressControl('Choose a file');
  }

  test('previews an event with its time zone, and adds it to the itinerary', async () => {
    await pickFile({ body: { ...EMPTY_CALENDAR, items: [DINNER] } });
    expect(await screen.findByRole('button', { name: 'Starts in Kyoto time' })).toBeOnTheScreen();
    await pressControl('Import 1 event');
    expect(await screen.findByRole('button', { name: 'Move Dinner' })).toBeOnTheScreen();
  });

  test('Set all applies one time zone to every UTC event', async () => {
    const call = { ...DINNER, importKey: randomUUID(), title: 'Call' };
    await pickFile({ body: { ...EMPTY_CALENDAR, items: [DINNER, call] } });
    await pressControl('Set all');
    fireEvent.press(await screen.findByRole('radio', { name: /^Home/ }));
    expect(await screen.findAllByText('Home (UTC) time')).toHaveLength(2);
  });

  test('reports a calendar with no events', async () => {
    await pickFile({ body: EMPTY_CALENDAR });
    expect(await screen.findByText('No events to add')).toBeOnTheScreen();
  });

  test('shows the server’s reason for rejecting a file', async () => {
    await pickFile({
      status: 400,
      body: { error: { code: 'invalid', message: 'Not a calendar.' } },
    });
    expect(await screen.findByText('Not a calendar.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  test('rejects a file over the size limit without uploading it', async () => {
    const handleUpload = jest.fn();
    await pickFile(handleUpload, LIMITS.calendarBytes + 1);
    expect(await screen.findByText(/too large/)).toBeOnTheScreen();
    expect(handleUpload).not.toHaveBeenCalled();
  });

  test('offers Retry after a network error', async () => {
    await pickFile(undefined);
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('prints expenses only after they are switched on', async () => {
    const { files } = await renderTripScreen('export');
    expect(await screen.findByRole('switch', { name: 'Expenses' })).not.toBeChecked();
    fireEvent(screen.getByRole('switch', { name: 'Expenses' }), 'valueChange', true);
    await pressControl('Print');
    await waitFor(() => expect(files.printedHtml).toEqual([expect.stringContaining('Rail pass')]));
  });

  test('shares a PDF named after the trip', async () => {
    const { files } = await renderTripScreen('export');
    await pressControl('Share PDF');
    const expected = [{ name: 'Kyoto.pdf', mime: 'application/pdf' }];
    await waitFor(() => expect(files.sharedFiles).toMatchObject(expected));
  });

  test('offers Retry when printing fails', async () => {
    const { files } = await renderTripScreen('export');
    files.printer.printHtml = () => Promise.reject(new Error('No print service'));
    await pressControl('Print');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shares the CSV from the Expenses tab', async () => {
    const { files } = await renderTripScreen('expenses');
    await pressControl(/Expenses spreadsheet/);
    const expected = [
      { name: 'Kyoto expenses.csv', content: expect.stringContaining('Rail pass') },
    ];
    await waitFor(() => expect(files.sharedFiles).toMatchObject(expected));
  });

  test('warns that the archive omits changes that the server refused', async () => {
    const refused = [{ index: 0, code: 'invalid', message: 'Refused.' }];
    await renderApp({
      path: 'settings',
      arrange: ({ write }) => void write.create('task', { title: 'Pack' }),
      answers: { 'POST /sync/push': { body: { refused } } },
    });
    expect(await screen.findByText(/archive will leave them out/)).toBeOnTheScreen();
  });

  test('disables account deletion while the archive downloads', async () => {
    const { files } = await renderApp({ path: 'delete-account' });
    let finishDownload;
    files.sharing.share = () => new Promise((resolve) => (finishDownload = resolve));
    const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

    await pressControl(/Export all your data/);
    await waitFor(() => expect(finishDownload).toBeDefined());
    await waitFor(() => expect(getDeleteButton()).toBeDisabled());
    finishDownload();
    await waitFor(() => expect(getDeleteButton()).toBeEnabled());
  });
});
