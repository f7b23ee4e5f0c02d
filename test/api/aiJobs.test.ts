import { randomUUID } from 'node:crypto';
import { aiJobSchema, type ItineraryResult } from '@dayfarer/core/api';
import { removeAiJob, type AiTools } from '../../backend/src/modules/ai';

import { createIn, edit, newTrip } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import type { TestServer } from '../support/testServer';

type User = Awaited<ReturnType<TestServer['signIn']>>;

async function premiumTrip(server: TestServer) {
  const owner = await server.signIn();
  await server.makePremium(owner);
  const trip = newTrip({ budget: '1500' });
  await owner.save(trip, createIn(trip, 'destination', { name: 'Kyoto', lat: 35.02, lng: 135.75 }));
  const ask = (user: User, kind = 'journal', parameters?: object) =>
    user.request('POST', '/ai-jobs', { kind, tripId: trip.id, parameters });
  return { owner, trip, ask };
}

function waitFor(user: User, { id }: { id: string }, state: object) {
  return waitUntil(async () => {
    const { body } = await user.request('GET', `/ai-jobs/${id}`);
    expect(body).toMatchObject(state);
    return aiJobSchema.parse(body);
  });
}

const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

describeOnEachStore('AI jobs', (server) => {
  test('an itinerary has items for each day, and adds none until they are accepted', async () => {
    const { owner, trip, ask } = await premiumTrip(server);
    const { body: job } = await ask(owner, 'itinerary');
    expect(job).toEqual({
      id: job.id,
      tripId: trip.id,
      kind: 'itinerary',
      status: 'queued',
      progress: 0,
      result: null,
      error: null,
    });

    const plan = (await waitFor(owner, job, { status: 'done', progress: 1 }))
      .result as ItineraryResult;
    expect(new Set(plan.items.map(({ dayDate }) => dayDate)).size).toBe(4);
    expect(await owner.all('itineraryItem')).toEqual([]);

    const accepted = plan.items.map(
      ({ kind, label, unverified, alternatives, titleDependency, ...fields }) =>
        createIn(trip, 'itineraryItem', {
          ...fields,
          estimatedCurrency: plan.currency,
          source: 'ai',
        })
    );
    await owner.save(...accepted);
    await waitFor(owner, (await ask(owner, 'itinerary')).body, {
      result: { budget: { forExistingItems: plan.estimatedTotal } },
    });
  });

  test('a packing list and a summary are made from the trip', async () => {
    const { owner, ask } = await premiumTrip(server);
    await waitFor(owner, (await ask(owner, 'packing', { style: 'outdoors' })).body, {
      result: {
        items: expect.arrayContaining([expect.anything()]),
        climate: [{ placeName: 'Kyoto', month: 4 }],
      },
    });
    await waitFor(owner, (await ask(owner, 'journal')).body, {
      result: { text: expect.stringContaining('Kyoto') },
    });
  });

  test('a wrong kind or parameter is refused', async () => {
    const { owner, ask } = await premiumTrip(server);
    expect(await ask(owner, 'poem')).toMatchObject(refusal(400, 'invalid'));
    expect((await ask(owner, 'itinerary', { partySize: 0 })).body.error.message).toBe(
      'Plan for at least one person.'
    );
  });

  test('both the caller and the owner need Premium', async () => {
    const { owner, trip, ask } = await premiumTrip(server);
    const friend = await server.signIn();
    await server.addMember(trip, friend);
    expect(await ask(friend)).toMatchObject(refusal(403, 'premium_required'));

    await server.makePremium(friend);
    const job = await waitFor(friend, (await ask(friend)).body, { status: 'done' });

    await server.makePremium(owner, false);
    expect(await ask(friend)).toMatchObject(refusal(403, 'owner_not_premium'));
    expect(await ask(owner)).toMatchObject(refusal(403, 'premium_required'));
    expect(await owner.request('GET', `/ai-jobs/${job.id}`)).toMatchObject(
      refusal(403, 'premium_required')
    );
  });

  test('someone outside the trip finds neither it nor its jobs', async () => {
    const { owner, ask } = await premiumTrip(server);
    const stranger = await server.signIn();
    expect(await ask(stranger)).toMatchObject(refusal(404, 'not_found'));
    for (const id of [(await ask(owner)).body.id, randomUUID()]) {
      expect(await stranger.request('GET', `/ai-jobs/${id}`)).toMatchObject(
        refusal(404, 'not_found')
      );
    }
  });

  test('an account has sixty jobs an hour', async () => {
    const { owner, ask } = await premiumTrip(server);
    for (let count = 0; count < 60; count++) expect((await ask(owner)).status).toBe(200);
    expect(await ask(owner)).toMatchObject(refusal(429, 'rate_limited'));
    server.advanceClock(3_600_000);
    expect((await ask(owner)).status).toBe(200);
  });

  test('a job goes with its account, with its trip, and when it is cleaned up', async () => {
    const { owner, trip, ask } = await premiumTrip(server);
    const friend = await server.signIn();
    await server.makePremium(friend);
    await server.addMember(trip, friend);
    const ids: string[] = [];
    for (const user of [friend, owner, owner])
      ids.push((await waitFor(user, (await ask(user)).body, { status: 'done' })).id);
    const stored = () =>
      Promise.all(ids.map(async (id) => Boolean(await server.services.stores.aiJobs.find(id))));

    await friend.request('DELETE', '/me');
    expect(await stored()).toEqual([false, true, true]);
    await removeAiJob(server.services, { aiJobId: ids[1] });
    expect(await stored()).toEqual([false, false, true]);
    await owner.save(edit(trip, { deleted: true }));
    expect(await stored()).toEqual([false, false, false]);
  });
});

/** Gets halfway, and then waits for the test to say how it ends. */
const endings = new Map<string, (error?: Error) => void>();
const haltingTools: AiTools = {
  run: ({ tripId }, _, onProgress) =>
    new Promise((resolve, reject) => {
      endings.set(tripId, (error) =>
        error ? reject(error) : resolve({ text: 'Late', notices: [] })
      );
      onProgress(0.5).catch(reject);
    }),
};

describeOnEachStore(
  'AI jobs that go wrong',
  (server) => {
    test('a tool that breaks fails its job, without showing why', async () => {
      const { owner, trip, ask } = await premiumTrip(server);
      const job = await waitFor(owner, (await ask(owner)).body, {
        status: 'running',
        progress: 0.5,
      });
      endings.get(trip.id)!(new Error('private detail'));
      await waitFor(owner, job, {
        status: 'failed',
        result: null,
        error: expect.stringContaining('Something went wrong'),
      });
      expect(server.logs.join()).not.toContain('private detail');
    });

    test('a job whose worker is never heard from again fails, and stays failed', async () => {
      const { owner, trip, ask } = await premiumTrip(server);
      const job = await waitFor(owner, (await ask(owner)).body, { progress: 0.5 });
      server.advanceClock(91_000);
      const timedOut = {
        status: 'failed',
        result: null,
        error: expect.stringContaining('took too long'),
      };
      await waitFor(owner, job, timedOut);

      endings.get(trip.id)!();
      await server.services.stores.aiJobs.updateUnfinished(job.id, { status: 'done' });
      await waitFor(owner, job, timedOut);
    });
  },
  { services: { ai: haltingTools } }
);
