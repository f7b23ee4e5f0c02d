import { inviteRequestSchema, inviteSchema, receivedInviteSchema } from '@dayfarer/core/api';
import { idSchema } from '@dayfarer/core/records';
import { z } from 'zod';
import { NO_CONTENT, type Routes } from '../../common/http';
import { acceptInvite, listReceivedInvites, withdrawInvite } from './receivedInvites';
import { createInvite, listSentInvites } from './sentInvites';
import { endMembership } from './members';

const tripParams = z.object({ tripId: idSchema });
const inviteParams = z.object({ id: idSchema });

export const sharingRoutes: Routes = (api, services) => {
  api.post(
    '/trips/:tripId/invites',
    {
      schema: {
        summary: 'Invite someone by mail',
        params: tripParams,
        body: inviteRequestSchema,
        response: { 200: inviteSchema },
      },
    },
    ({ caller, params, body }) => createInvite(services, caller.id, { ...params, ...body })
  );

  api.get(
    '/trips/:tripId/invites',
    {
      schema: {
        summary: "A trip's pending invites",
        params: tripParams,
        response: { 200: inviteSchema.array() },
      },
    },
    ({ caller, params }) => listSentInvites(services, caller.id, params.tripId)
  );

  api.get(
    '/invites',
    {
      schema: {
        summary: "The pending invites to the caller's address",
        response: { 200: receivedInviteSchema.array() },
      },
    },
    ({ caller }) => listReceivedInvites(services, caller.id)
  );

  api.post(
    '/invites/:id/accept',
    { schema: { summary: 'Join a trip', params: inviteParams, response: { 200: inviteSchema } } },
    ({ caller, params }) => acceptInvite(services, caller.id, params.id)
  );

  api.delete(
    '/invites/:id',
    { schema: { summary: 'Revoke or decline', params: inviteParams, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await withdrawInvite(services, caller.id, params.id);
      return reply.code(204).send();
    }
  );

  api.delete(
    '/trips/:tripId/members/:userId',
    {
      schema: {
        summary: 'Remove a member, or leave',
        params: tripParams.extend({ userId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await endMembership(services, caller.id, params);
      return reply.code(204).send();
    }
  );
};
