import { sightQuerySchema, sightSuggestionsSchema } from '@dayfarer/core/api';
import type { Routes } from '../../common/http';
import { guideTowns } from './guideTowns';
import { suggestSights } from './suggestSights';

export const guideRoutes: Routes = (api) => {
  // Read now, so that a bad row stops the start and no request waits for the files.
  guideTowns();

  api.get(
    '/sights',
    {
      schema: {
        summary: 'Sights around a point whose names match the typed text',
        querystring: sightQuerySchema,
        response: { 200: sightSuggestionsSchema },
      },
    },
    ({ query }) => suggestSights(query.q, query)
  );
};
