import {
  clockAheadSchema,
  MAX_WAIT_MS,
  pullResponseSchema,
  pullRequestSchema,
  pushAnswerSchema,
  pushRequestSchema,
} from '@dayfarer/core/api';
import type { FastifyReply } from 'fastify';
import type { Api, Routes } from '../../common/http';
import { authenticate } from '../auth';
import { LoadShedder } from './loadShedder';
import { decodeCursor } from './cursor';
import { createGroupCommit } from './groupCommit';
import { heldPull } from './heldPull';
import { pull, stringifyPullAnswer, type SerializedPullAnswer } from './pull';
import { push } from './push';

export const syncRoutes: Routes = (api, services) => {
  const createHoldSignal = createHoldSignalFactory(api, services.settings.holdMs);
  const loadShedder = new LoadShedder(services);
  const tryGroupCommit = createGroupCommit(services);
  // Records were checked on their way in, so here the answers' schemas only describe.
  api.setSerializerCompiler(() => JSON.stringify);

  api.post(
    '/sync/push',
    {
      schema: {
        summary: 'Send changes',
        body: pushRequestSchema,
        response: { 200: pushAnswerSchema, 409: clockAheadSchema },
      },
    },
    ({ caller, body }) =>
      loadShedder.run(caller.id, () => push(services, caller.id, body.changes, tryGroupCommit))
  );

  api.post(
    '/sync/pull',
    {
      schema: {
        summary: 'Fetch what changed since a cursor',
        body: pullRequestSchema,
        response: { 200: pullResponseSchema },
      },
    },
    async ({ caller, body, headers }, reply) => {
      const cursor = body.cursor === null ? null : decodeCursor(body.cursor);
      const { layout = 'records' } = body;
      if (!body.wait || !cursor) {
        const { answer } = await loadShedder.run(caller.id, () =>
          pull(services, caller.id, cursor, layout)
        );
        return sendPullAnswer(reply, answer);
      }

      await loadShedder.admit(caller.id);
      const answer = await heldPull(services, caller.id, cursor, layout, createHoldSignal(reply));
      // The device may have signed out while it waited.
      if (answer.batches.length > 0) await authenticate(services, headers.authorization);
      return sendPullAnswer(reply, answer);
    }
  );
};

function sendPullAnswer(reply: FastifyReply, answer: SerializedPullAnswer): FastifyReply {
  return reply.type('application/json').send(Buffer.from(stringifyPullAnswer(answer)));
}

/** Makes signals that abort when the time is up, the device hangs up or the server closes. */
function createHoldSignalFactory(
  api: Api,
  holdMs = MAX_WAIT_MS
): (reply: FastifyReply) => AbortSignal {
  const holds = new Set<AbortController>();
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    for (const hold of holds) hold.abort();
  });

  return (reply) => {
    if (isClosing || reply.raw.closed) return AbortSignal.abort();
    const hold = new AbortController();
    const timer = setTimeout(() => hold.abort(), holdMs);
    holds.add(hold);
    reply.raw.once('close', () => {
      clearTimeout(timer);
      holds.delete(hold);
      hold.abort();
    });
    return hold.signal;
  };
}
