import { LIMITS } from '@dayfarer/core/limits';
import { writeReceipt } from '../../../dev/billing/receipts';
import { newEmail } from '../../support/apiClient';
import { newTask, newTrip } from '../../support/changes';
import { attachFile, pdfBytes } from '../../support/files';

const CALENDAR = [
  ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'BEGIN:VEVENT', 'UID:1', 'SUMMARY:Breakfast'],
  ...['DTSTART;TZID=Asia/Tokyo:20270405T090000', 'DURATION:PT1H', 'GEO:35.01;135.76'],
  ...['RRULE:FREQ=DAILY;INTERVAL=1;COUNT=3', 'END:VEVENT', 'END:VCALENDAR'],
].join('\r\n');

/** The bodies that OpenAPI does not describe, by route. */
const RAW_BODIES = {
  'POST /calendar-imports': { body: CALENDAR, maxBodyBytes: LIMITS.calendarBytes },
  'PUT /trips/{tripId}/attachments/{id}/content': {
    body: pdfBytes().toString(),
    maxBodyBytes: LIMITS.attachmentBytes,
  },
};

/** Every route of an OpenAPI document. */
export function listRoutes({ paths }) {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      operation,
    }))
  );
}

/** Valid requests for `route`, one for each variant of its body, from a new Premium account. */
export async function createSampleRequests(server, route) {
  const { parameters = [], requestBody } = route.operation;
  const { user, values } = await createSampleValues(server, route);
  const buildParameters = (location: string) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, buildValue(name, schema, values)])
    );
  const bodySchema = requestBody?.content['application/json'].schema;
  return (bodySchema?.oneOf ?? bodySchema?.anyOf ?? [bodySchema]).map((schema) => ({
    route,
    params: buildParameters('path'),
    query: buildParameters('query'),
    headers: {
      authorization: `Bearer ${user.token}`,
      ...(schema && { 'content-type': 'application/json' }),
    },
    body: schema && JSON.stringify(buildValue('body', schema, values)),
    maxBodyBytes: LIMITS.bodyBytes,
    ...RAW_BODIES[route.name],
  }));
}

async function createSampleValues(server, { path }) {
  const [user, trip] = [await server.signIn(), newTrip()];
  await server.makePremium(user);
  await user.save(trip);
  const post = async (url: string, body: object) => (await user.request('POST', url, body)).body;
  const createResource = {
    attachments: () => attachFile(user, trip),
    invites: () => post(`/trips/${trip.id}/invites`, { email: newEmail() }),
    'ai-jobs': () => post('/ai-jobs', { kind: 'journal', tripId: trip.id }),
  }[path.match(/([\w-]+)\/\{id\}/)?.[1]];

  const values = {
    id: (await createResource?.())?.id,
    tripId: trip.id,
    userId: user.id,
    email: newEmail(),
    code: '123456',
    tz: 'Asia/Tokyo',
    otherZones: 'Europe/Berlin',
    startDate: trip.fields.startDate,
    endDate: trip.fields.endDate,
    q: 'Kyoto',
    lat: '35.01',
    lng: '135.76',
    subject: 'A question',
    message: 'How do I share a trip?',
    planId: 'yearly',
    receipt: writeReceipt({ id: user.id, planId: 'yearly', endsAtMs: 7e12, revision: 1 }),
    cursor: (await user.pull()).cursor,
    wait: false,
    changes: [{ ...newTask(), updatedAt: new Date().toISOString() }],
  };
  // Leaves the cursor behind the server, so that `wait: true` is answered at once.
  await user.save(newTask());
  return { user, values };
}

function buildValue(name: string, schema, values) {
  if (values[name] !== undefined) return values[name];
  if (schema.type === 'object') {
    const properties = Object.entries(schema.properties ?? {});
    return Object.fromEntries(
      properties.map(([key, each]) => [key, buildValue(key, each, values)])
    );
  }
  const value = schema.const ?? schema.enum?.[0] ?? schema.default;
  if (value === undefined) throw new Error(`Add a value for "${name}" to createSampleValues.`);
  return value;
}
