import { itineraryParametersSchema, type ItineraryParameters } from '@dayfarer/core/api';
import type { StackRoutes } from '@/shared/navigation/routes';

type PlanLink = Omit<StackRoutes['SuggestedPlan'], 'tripId'>;

/** The answers travel in the preview's link, so that a reload brings the same plan back. */
export function toPlanLink(answers: ItineraryParameters): PlanLink {
  return {
    pace: answers.pace,
    interests: answers.interests.join(','),
    party: String(answers.partySize ?? ''),
    children: answers.withChildren ? 'yes' : 'no',
  };
}

/** A link that makes no sense gives the defaults. */
export function fromPlanLink({ pace, interests, party, children }: PlanLink): ItineraryParameters {
  const { data: answers } = itineraryParametersSchema.safeParse({
    pace,
    interests: interests ? interests.split(',') : [],
    partySize: party ? Number(party) : null,
    withChildren: children === 'yes',
  });
  return answers ?? itineraryParametersSchema.parse({});
}
