import { itineraryParametersSchema } from '@dayfarer/core/api';
import { fromPlanLink, toPlanLink } from './planLink';

const DEFAULTS = itineraryParametersSchema.parse({});

test.each([{}, { pace: 'packed', interests: ['art', 'food'], partySize: 4, withChildren: true }])(
  'the parameters %j survive a round trip through the link',
  (input) => {
    const parameters = itineraryParametersSchema.parse(input);
    expect(fromPlanLink(toPlanLink(parameters))).toEqual(parameters);
  }
);

test.each([{ pace: 'sprint' }, { party: 'many' }, { party: '0' }, { interests: 'art,golf' }])(
  'the invalid link %j falls back to the defaults',
  (link) => {
    expect(fromPlanLink(link)).toEqual(DEFAULTS);
  }
);
