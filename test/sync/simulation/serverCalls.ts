import { decodePullResponse, ERROR_STATUS } from '@dayfarer/core/api';
import { ApiError } from '@/shared/api';
import { ApiError as ServerError } from '../../../backend/src/common/errors';
import { authenticate } from '../../../backend/src/modules/auth';
import { decodeCursor } from '../../../backend/src/modules/sync/cursor';
import { createGroupCommit } from '../../../backend/src/modules/sync/groupCommit';
import { pull, stringifyPullAnswer } from '../../../backend/src/modules/sync/pull';
import { push } from '../../../backend/src/modules/sync/push';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** Calls the sync services directly, because the HTTP layer would dominate the cost of a seed. */
export function createServiceTransport(services, user) {
  const wrap = (handler) => async (request) => {
    try {
      await authenticate(services, `Bearer ${user.token}`);
      return copyAsJson(await handler(copyAsJson(request)));
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      const { code, message, details } = error;
      const body = { error: { code, message }, ...details.extra };
      throw new ApiError({ status: ERROR_STATUS[code], body });
    }
  };
  const groupCommit = createGroupCommit(services);
  return {
    push: wrap((changes) => push(services, user.id, changes, groupCommit)),
    pull: wrap(async ({ cursor }) => {
      const { answer } = await pull(services, user.id, cursor && decodeCursor(cursor), 'columns');
      return decodePullResponse(JSON.parse(stringifyPullAnswer(answer)));
    }),
  };
}

/** Every record that a new device of `user` would receive. */
export async function pullAllRecords(services, user) {
  const transport = createServiceTransport(services, user);
  const pages = [await transport.pull({ cursor: null })];
  while (pages.at(-1).more) pages.push(await transport.pull(pages.at(-1)));
  return pages.flatMap(({ records }) => records);
}
