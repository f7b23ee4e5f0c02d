import { isTripPart, KIND_NAMES } from '@dayfarer/core/records';
import { createServer } from '../../backend/src/server';
import { newEmail } from '../support/apiClient';
import { vcalendar } from '../support/calendarFiles';
import { create, createIn, edit, newTask } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';
import { attachFile, pdfBytes } from '../support/files';
import { setScene, type Scene } from '../support/rightsScene';

// Each row is tried on one scene, by these people in this order.
const ROLES = ['signedOut', 'stranger', 'removed', 'invited', 'collaborator', 'owner'] as const;

const SIGNED_IN = ['unauthorized', 'ok', 'ok', 'ok', 'ok', 'ok'];
const MEMBERS = ['unauthorized', 'not_found', 'not_found', 'not_found', 'ok', 'ok'];
const OWNER = ['unauthorized', 'not_found', 'not_found', 'not_found', 'forbidden', 'ok'];
const INVITED = ['unauthorized', 'not_found', 'not_found', 'ok', 'not_found', 'not_found'];
const INVITED_OR_OWNER = ['unauthorized', 'not_found', 'not_found', 'ok', 'forbidden', 'ok'];
const PRIVATE = ['unauthorized', 'not_found', 'not_found', 'not_found', 'not_found', 'ok'];
const everyone = (outcome = 'ok') => ROLES.map(() => outcome);

interface Call {
  /** `:tripId` is filled in already. */
  params?: Record<string, string>;
  query?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Every route: who may call it, and what a sound call holds. */
const ROUTE_RIGHTS: Record<string, [string[], ((scene: Scene) => Call | Promise<Call>)?]> = {
  'GET /health': [everyone()],
  'POST /auth/codes': [everyone(), () => ({ body: { email: newEmail() } })],
  'POST /auth/sessions': [
    everyone('wrong_code'),
    ({ owner }) => ({ body: { email: owner.email, code: '123456', tz: 'UTC' } }),
  ],
  'DELETE /auth/sessions/current': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'GET /me/export': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],
  'POST /sync/push': [SIGNED_IN, () => ({ body: { changes: [] } })],
  'POST /sync/pull': [SIGNED_IN, () => ({ body: { cursor: null } })],
  'GET /places': [SIGNED_IN, () => ({ query: 'q=lisbon' })],
  'GET /sights': [SIGNED_IN, () => ({ query: 'lat=35&lng=135.7' })],
  'PUT /trips/:tripId/attachments/:id/content': [
    MEMBERS,
    async (scene) => ({ ...(await ownersFile(scene)), body: pdfBytes() }),
  ],
  'GET /trips/:tripId/attachments/:id/content': [MEMBERS, ownersFile],
  'POST /trips/:tripId/invites': [OWNER, () => ({ body: { email: newEmail() } })],
  'GET /trips/:tripId/invites': [OWNER],
  'GET /invites': [SIGNED_IN],
  'POST /invites/:id/accept': [INVITED, ({ invite }) => ({ params: invite })],
  'DELETE /invites/:id': [INVITED_OR_OWNER, ({ invite }) => ({ params: invite })],
  'DELETE /trips/:tripId/members/:userId': [OWNER, anotherMember],
  'POST /purchases': [
    everyone('invalid_receipt').with(0, 'unauthorized'),
    () => ({ body: { planId: 'yearly', receipt: 'made up' } }),
  ],
  'POST /support-requests': [SIGNED_IN, () => ({ body: { subject: 'Hi', message: 'Help' } })],
  'POST /ai-jobs': [MEMBERS, ({ trip }) => ({ body: { kind: 'journal', tripId: trip.id } })],
  'GET /ai-jobs/:id': [MEMBERS, ownersAiJob],
  'POST /calendar-imports': [SIGNED_IN, () => ({ body: vcalendar() })],
  'GET /trips/:tripId/calendar': [MEMBERS],
};

const date = '2027-04-06';
const price = { amount: '5', currency: 'EUR', rateToHome: '1', date };

/** Every record kind: who may write one that the owner made, and the fields of a new one. */
const KIND_RIGHTS: Record<string, [string[], ((scene: Scene) => object)?]> = {
  user: [PRIVATE],
  routine: [PRIVATE, () => ({ title: 'Run', weekdays: [1] })],
  task: [PRIVATE, ({ trip }) => ({ title: 'Buy a gift', forTripId: trip.id })],
  subtask: [PRIVATE, subtaskFields],
  trip: [OWNER],
  destination: [OWNER, () => ({ name: 'Nara' })],
  traveller: [MEMBERS, () => ({ name: 'Gran' })],
  lodging: [MEMBERS, () => ({ name: 'Inn', checkIn: '2027-04-05', checkOut: date })],
  itineraryItem: [MEMBERS, () => ({ title: 'Temple', dayDate: date })],
  packingItem: [MEMBERS, () => ({ name: 'Hat' })],
  climateNote: [
    MEMBERS,
    () => ({ placeName: 'Nara', month: 4, highC: 20, lowC: 9, monthlyRainMm: 99 }),
  ],
  expense: [MEMBERS, () => price],
  settlement: [
    MEMBERS,
    ({ owner, collaborator }) => ({ ...price, fromId: owner.id, toId: collaborator.id }),
  ],
  attachment: [
    MEMBERS,
    () => ({
      dayDate: date,
      kind: 'document',
      fileName: 'a.pdf',
      mime: 'application/pdf',
      sizeBytes: 9,
    }),
  ],
  journalEntry: [MEMBERS, () => ({ text: 'A good trip.', isAiSummary: true })],
};

async function anotherMember({ signedOut: server, trip }: Scene) {
  const member = await server.signIn();
  await server.addMember(trip, member);
  return { params: { userId: member.id } };
}

async function ownersFile({ owner, trip }: Scene) {
  const { id } = await attachFile(owner, trip);
  return { params: { id } };
}

async function ownersAiJob({ owner, trip }: Scene) {
  const { body } = await owner.request('POST', '/ai-jobs', { kind: 'journal', tripId: trip.id });
  return { params: { id: body.id } };
}

async function subtaskFields({ owner }: Scene) {
  const task = newTask();
  await owner.save(task);
  return { taskId: task.id, title: 'Fill the can' };
}

describeOnEachStore('rights', (server) => {
  test('the tables hold every route and every record kind', async () => {
    const routes: string[] = [];
    const app = createServer(server.services);
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && !url.startsWith('/app')) routes.push(`${method} ${url}`);
    });
    await app.ready();
    await app.close();
    expect(Object.keys(ROUTE_RIGHTS).sort()).toEqual(routes.sort());
    expect(Object.keys(KIND_RIGHTS).sort()).toEqual([...KIND_NAMES].sort());
  });

  test.each(Object.entries(ROUTE_RIGHTS))('%s', async (route, [expected, describeCall]) => {
    const scene = await setScene(server);
    const [method, pattern] = route.split(' ');
    await expectOfEachRole(expected, async (role) => {
      const { params, query = '', body, headers } = (await describeCall?.(scene)) ?? {};
      const values = { tripId: scene.trip.id, ...params };
      const path = pattern.replace(/:(\w+)/g, (_, name) => values[name]);
      const answer = await scene[role].request(method, `${path}?${query}`, body, headers);
      return answer.status < 300 ? 'ok' : answer.body.error.code;
    });
  });

  test.each(Object.entries(KIND_RIGHTS))('%s records', async (kind, [expected, fieldsFor]) => {
    const scene = await setScene(server);
    const { owner, trip } = scene;
    const fields = await fieldsFor?.(scene);
    const newRecord = () =>
      isTripPart(kind) ? createIn(trip, kind, fields) : create(kind, fields);
    const account = edit({ kind: 'user', id: owner.id }, { displayName: 'Mia' });
    const record = { user: account, trip }[kind] ?? newRecord();
    await owner.save(record);

    async function push(role, change) {
      const user = scene[role];
      if (role !== 'signedOut') return (await user.push(change))[0]?.code ?? 'ok';
      return (await user.request('POST', '/sync/push', { changes: [change] })).body.error.code;
    }

    await expectOfEachRole(expected === PRIVATE ? PRIVATE : MEMBERS, async (role) => {
      const { body } = await scene[role].request('POST', '/sync/pull', { cursor: null });
      const isSent = body.records?.some((each) => each.kind === kind && each.id === record.id);
      return body.error?.code ?? (isSent ? 'ok' : 'not_found');
    });
    if (isTripPart(kind)) await expectOfEachRole(expected, (role) => push(role, newRecord()));

    await expectOfEachRole(expected, async (role) => {
      const before = await owner.read(record);
      const renamings = { user: { displayName: role }, trip: { name: role } };
      const written = renamings[kind] ?? { deleted: !before!.deleted };
      const outcome = await push(role, edit(record, written));
      expect(await owner.read(record)).toMatchObject(outcome === 'ok' ? written : before!);
      // To anyone else, the id of a private record names a new one of their own, here incomplete.
      return expected === PRIVATE && outcome === 'invalid' ? 'not_found' : outcome;
    });
    if (kind === 'trip') {
      await expectOfEachRole(expected, (role) => push(role, edit(trip, { deleted: true })));
    }
  });
});

async function expectOfEachRole(expected: string[], attempt: (role) => Promise<string>) {
  const outcomes: string[] = [];
  for (const role of ROLES) outcomes.push(`${role}: ${await attempt(role)}`);
  expect(outcomes).toEqual(ROLES.map((role, index) => `${role}: ${expected[index]}`));
}
