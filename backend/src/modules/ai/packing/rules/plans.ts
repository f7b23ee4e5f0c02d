import type { Conditions } from '../conditions';
import { clothing, essential, gear, health, type Suggestions } from '../suggestion';
import { hikingKit, skiKit, workKit } from './kits';

export function forPlans({ activities, outlook, staysHome }: Conditions): Suggestions {
  const { snorkel, paddle, boat, hike, ski, camp, wildlife, workout } = activities;
  const { worship, ceremony, eveningOut, work, drive } = activities;
  // A beach in the cold is a walk.
  const beach = outlook.hot && activities.beach;
  const swim = activities.swim ?? snorkel ?? beach;
  return [
    swim && clothing('Swimwear', swim),
    beach && gear('Beach towel', beach),
    snorkel && gear('Mask and snorkel', snorkel),
    paddle && gear('Dry bag', paddle),
    boat && health('Seasickness tablets', boat),
    ...(hike ? hikingKit(hike) : []),
    ...(ski ? skiKit(ski) : []),
    ...(work ? workKit(work) : []),
    camp && gear('Tent', camp),
    camp && gear('Sleeping bag and mat'),
    camp && gear('Head torch'),
    wildlife && gear('Binoculars', wildlife),
    workout && clothing('Sportswear', workout),
    // In cooler weather, shoulders and knees are covered anyway.
    outlook.hot && worship && clothing('Cover-up for shoulders and knees', worship),
    ceremony && clothing('Formal outfit', ceremony),
    ceremony && clothing('Smart shoes'),
    eveningOut && clothing('Smart outfit', eveningOut),
    drive && essential('Driving licence', drive),
    !staysHome &&
      drive &&
      essential('International driving permit', { reason: 'Some countries ask for one' }),
  ];
}
