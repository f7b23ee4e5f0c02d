import {
  CALENDAR_MIME,
  CALENDAR_TOO_LARGE,
  calendarImportSchema,
  calendarQuerySchema,
} from '@dayfarer/core/api';
import { plainFileName } from '@dayfarer/core/files';
import { LIMITS } from '@dayfarer/core/limits';
import { idSchema } from '@dayfarer/core/records';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../common/errors';
import type { Routes } from '../../common/http';
import { readAccount } from '../records';
import { requireTrip } from '../trips';
import { readCalendar } from './reading/readCalendar';
import { readTripCalendar } from './writing/tripCalendar';

export const calendarRoutes: Routes = (api, { stores }) => {
  // Mail programs label calendars in many ways, so the bytes decide what the body is.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  api.setErrorHandler((error: FastifyError) => {
    throw error.statusCode === 413 ? new ApiError('too_large', CALENDAR_TOO_LARGE) : error;
  });

  api.post(
    '/calendar-imports',
    {
      bodyLimit: LIMITS.calendarBytes,
      schema: {
        summary: 'Read a text/calendar body as itinerary items, and store nothing',
        querystring: calendarQuerySchema,
        response: { 200: calendarImportSchema },
      },
    },
    async ({ caller, body, query: { tz, otherZones, startDate, endDate } }) =>
      readCalendar(Buffer.isBuffer(body) ? body : Buffer.alloc(0), {
        tz: tz ?? (await readAccount(stores, caller.id)).tz,
        otherZones,
        trip: startDate && endDate ? { startDate, endDate } : undefined,
      })
  );

  api.get(
    '/trips/:tripId/calendar',
    {
      schema: { summary: 'The trip as an iCalendar file', params: z.object({ tripId: idSchema }) },
    },
    async ({ caller, params }, reply) => {
      const trip = await requireTrip(stores, caller.id, params.tripId);
      const calendar = await readTripCalendar(stores, trip);
      return reply
        .headers({
          'content-type': `${CALENDAR_MIME}; charset=utf-8`,
          'content-disposition': contentDisposition(plainFileName(`${trip.name}.ics`)),
          'cache-control': 'private, no-store',
        })
        .send(calendar);
    }
  );
};
