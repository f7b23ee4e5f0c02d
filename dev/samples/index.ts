import type { Change } from '@dayfarer/core/api';
import { addDailyPlans } from './dailyPlans';
import { addIceland } from './iceland';
import { addKyoto } from './kyoto';
import { addLisbon } from './lisbon';
import { Sample } from './sample';

/** Months of made-up plans around today in `tz`, as the changes that a device would push. */
export function samplePlans(userId: string, tz: string, now: Date): Change[] {
  const sample = new Sample(userId, tz, now);
  addKyoto(sample);
  addLisbon(sample);
  addIceland(sample);
  addDailyPlans(sample);
  return sample.changes;
}
