import { randomUUID } from 'node:crypto';
import { getDefaultFields } from '@dayfarer/core/records';
import { fireEvent, screen } from '@testing-library/react-native';
import { createItineraryResult, createSuggestedItem } from '../support/aiResults';
import { newTrip } from '../support/changes';
import { renderApp } from './support/renderApp';

const JOB_ID = randomUUID();
const PLAN = createItineraryResult([
  createSuggestedItem({ title: 'Kiyomizu-dera', lat: 34.9949, lng: 135.785 }),
  createSuggestedItem({ title: 'Gion', time: '17:30', lat: 35.0037, lng: 135.7751 }),
]);
const RUNNING_JOB = { status: 'running', progress: 0.4, result: null };

/** A job starts only after a sync, so pushed changes must come back in the next pull. */
function createSyncAnswers(recordsById: Map<string, object>) {
  return {
    'POST /sync/push': ({ changes }) => {
      for (const { kind, id, tripId, fields } of changes) {
        const storedFields = recordsById.get(id)?.fields ?? getDefaultFields(kind);
        recordsById.set(id, { kind, id, tripId, fields: { ...storedFields, ...fields } });
      }
      return { body: { refused: [] } };
    },
    'POST /sync/pull': () => ({
      body: {
        records: [...recordsById.values()],
        removedTripIds: [],
        cursor: randomUUID(),
        more: false,
        clock: new Date().toISOString(),
      },
    }),
  };
}

/** The server answers the nth job request with the fields in `jobs[n]`. */
async function renderTrip({ tab = 'itinerary', isPremium = true, jobs = [] }) {
  const pendingJobs = [...jobs];
  const recordsById = new Map();
  let job;
  await renderApp({
    account: { isPremium },
    arrange({ write, plans }) {
      write.create('trip', newTrip().fields);
      const [{ id, ...fields }] = plans().trips();
      recordsById.set(id, { kind: 'trip', id, fields });
      return { path: `trips/${id}/${tab}` };
    },
    answers: {
      ...createSyncAnswers(recordsById),
      'POST /ai-jobs': ({ kind, tripId }) => {
        job = {
          id: JOB_ID,
          kind,
          tripId,
          status: 'done',
          progress: 1,
          error: null,
          ...pendingJobs.shift(),
        };
        return { body: job };
      },
      [`GET /ai-jobs/${JOB_ID}`]: () => ({ body: job }),
    },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function requestPlan(...jobs) {
  await renderTrip({ jobs });
  await pressButton('Build with AI');
  await pressButton('Build my plan');
}

test('Accept adds the previewed stops, without the removed ones', async () => {
  await requestPlan({ result: PLAN });
  expect(await screen.findByLabelText('Sketch of the route through 2 stops')).toBeOnTheScreen();
  await pressButton('Remove Gion');
  await pressButton('Accept');
  expect(await screen.findByText('1 stop added')).toBeOnTheScreen();
  expect(screen.getByText('Kiyomizu-dera')).toBeOnTheScreen();
  expect(screen.queryByText('Gion')).toBeNull();
});

test('the first stop of an outing shows the duration of the whole outing', async () => {
  const outing = { title: 'Reef boat trip', durationMin: 480 };
  const firstStop = createSuggestedItem({ title: outing.title, durationMin: 15, outing });
  await requestPlan({ result: createItineraryResult([firstStop]) });
  expect(await screen.findByText('Whole visit · 8 h')).toBeOnTheScreen();
});

test('a plan with no items says so, and has no Try another', async () => {
  await requestPlan({ result: { ...PLAN, items: [] } });
  expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.queryByText('Try another')).toBeNull();
});

test('Discard adds nothing', async () => {
  await requestPlan({ result: PLAN });
  await pressButton('Discard');
  expect(await screen.findByRole('button', { name: 'Build with AI' })).toBeOnTheScreen();
  expect(screen.queryByText('Kiyomizu-dera')).toBeNull();
});

test('a failed job shows its error and can be retried', async () => {
  await requestPlan(
    { status: 'failed', result: null, error: 'This took too long.' },
    { result: PLAN }
  );
  expect(await screen.findByText('This took too long.')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(await screen.findByText('1 day, 2 stops')).toBeOnTheScreen();
});

test('cancelling Try another restores the previous plan with its edits', async () => {
  await requestPlan({ result: PLAN }, RUNNING_JOB);
  await pressButton('Remove Gion');
  await pressButton('Try another');
  await pressButton('Cancel');
  expect(await screen.findByText('1 stop removed')).toBeOnTheScreen();
});

test('a long list of notices is collapsed until it is expanded', async () => {
  await requestPlan({ result: { ...PLAN, notices: ['One.', 'Two.', 'Three.', 'Four.'] } });
  expect(await screen.findByText('Two.')).toBeOnTheScreen();
  expect(screen.queryByText('Four.')).toBeNull();
  await pressButton('Show 2 more notes');
  expect(screen.getByText('Four.')).toBeOnTheScreen();
});

test('a free user is sent to the Paywall', async () => {
  await renderTrip({ isPremium: false });
  await pressButton('Build with AI');
  expect(await screen.findByTestId('premium-paywall-screen')).toBeOnTheScreen();
});

test('only the ticked packing suggestions are added', async () => {
  const items = ['Scarf', 'Gloves'].map((name) => ({
    name,
    category: 'Clothes',
    qty: 1,
    reason: null,
  }));
  await renderTrip({ tab: 'packing', jobs: [{ result: { items, climate: [], notices: [] } }] });
  await pressButton('Generate with AI');
  await pressButton('Suggest what to pack');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Gloves' }));
  await pressButton('Add 1 item');
  expect(await screen.findByText('0 of 1 packed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Scarf' })).toBeOnTheScreen();
});

test('an accepted summary appears in the journal', async () => {
  await renderTrip({
    tab: 'journal',
    jobs: [{ result: { text: 'Four days in Kyoto.', notices: [] } }],
  });
  await pressButton('Summarize with AI');
  await pressButton('Accept');
  expect(await screen.findByText('Summary added')).toBeOnTheScreen();
  expect(screen.getByText('Four days in Kyoto.')).toBeOnTheScreen();
});
