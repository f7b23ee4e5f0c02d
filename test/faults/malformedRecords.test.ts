import { randomUUID } from 'node:crypto';
import { definitionOf, KIND_NAMES } from '@dayfarer/core/records';
import { z } from 'zod';
import { describeOnPostgres } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { createEveryKind } from '../support/everyKind';
import {
  INVALID_VALUES,
  listPaths,
  MALFORMED_VALUES,
  serializeWith,
} from './support/malformedValues';

const JSON_TYPE = { 'content-type': 'application/json' };

describeOnPostgres('malformed values in a push', (server) => {
  let user, validChanges, tripId;
  beforeAll(async () => {
    user = await server.signIn();
    await server.makePremium(user);
    validChanges = createEveryKind(user.id);
    tripId = validChanges.find(({ kind }) => kind === 'trip').id;
    await user.save(...validChanges);
  });

  /** Pushes one copy of `change` for each value, and returns the values that were accepted. */
  async function pushValues(change, path, values) {
    const changes = values.map((json) => {
      server.advanceClock(1);
      const id = change.kind === 'user' ? change.id : randomUUID();
      return serializeWith({ ...change, id, updatedAt: server.now() }, path, json);
    });
    const sent = `{"changes":[${changes.join()}]}`;
    const { status, body } = await user.request('POST', '/sync/push', sent, JSON_TYPE);
    if (body.error?.code === 'clock_ahead') return [];
    expect([path, status]).toEqual([path, 200]);
    return values.filter((_json, index) => !body.refused.some((each) => each.index === index));
  }

  test.each(KIND_NAMES)('are refused one by one in every field of a %s', async (kind) => {
    const change = validChanges.find((each) => each.kind === kind);
    // A push folds its changes to one record, so only the last would reach the database.
    const batches = kind === 'user' ? MALFORMED_VALUES.map((json) => [json]) : [MALFORMED_VALUES];
    // The envelope is the same for every kind, so one kind covers it.
    const paths = listPaths(
      kind === 'user' ? { ...change, updatedAt: '' } : { fields: change.fields }
    );
    for (const path of paths) {
      for (const values of batches) {
        const accepted = await pushValues(change, path, values);
        expect([path, accepted.filter((json) => INVALID_VALUES.includes(json))]).toEqual([
          path,
          [],
        ]);
      }
    }
  });

  test('leave only records that pass their schema', async () => {
    const { records } = await user.newDevice().pullAll();
    const issues = KIND_NAMES.flatMap((kind) => {
      const { fields, serverFields } = definitionOf(kind);
      const schema = z.object({ ...fields, ...serverFields });
      return records
        .filter((record) => record.kind === kind)
        .flatMap((record) => schema.safeParse(record.fields).error?.issues ?? [])
        .map(({ path, message }) => `${kind}.${path}: ${message}`);
    });
    expect(records.length).toBeGreaterThan(validChanges.length);
    expect(issues).toEqual([]);
  });

  test.each(['/me', '/me/export', '/trips/:tripId/calendar'])('do not break %s', async (route) => {
    const { status } = await user.request('GET', route.replace(':tripId', tripId));
    expect(status).toBe(200);
  });

  test.each(['itinerary', 'packing', 'journal'])('do not break the AI %s', async (kind) => {
    const job = (await user.request('POST', '/ai-jobs', { kind, tripId })).body;
    const finalStatus = await waitUntil(async () => {
      const { status } = (await user.request('GET', `/ai-jobs/${job.id}`)).body;
      expect(['queued', 'running']).not.toContain(status);
      return status;
    });
    expect(finalStatus).toBe('done');
  });
});
