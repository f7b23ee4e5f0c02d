import { placeQuerySchema, placesSchema } from '@dayfarer/core/api';
import type { Routes } from '../../common/http';
import { searchPlaces } from './search';

export const placeRoutes: Routes = (api) => {
  api.get(
    '/places',
    {
      schema: {
        summary: 'Finds towns, islands, regions and countries by name, the likeliest first',
        querystring: placeQuerySchema,
        response: { 200: placesSchema },
      },
    },
    ({ query }) => searchPlaces(query.q)
  );
};
