import { z } from 'zod';
import { MAX_UTC_OFFSET_MIN, MIN_UTC_OFFSET_MIN } from '../dates';
import { LIMITS } from '../limits';
import { XP } from '../progress';
import { defineKind } from './defineKind';
import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  labelSchema,
  orderSchema,
  textSchema,
  timeSchema,
  timeZoneSchema,
} from './values';

const title = labelSchema(LIMITS.titleLength, 'Enter a title.');
const reminderOffsetMin = z.int().min(0).max(LIMITS.reminderOffsetMin).nullable().default(null);

const TICK = ['done', 'doneAt', 'doneUtcOffsetMin', 'xpGranted'] as const;
const tickFields = {
  done: z.boolean().default(false),
  doneAt: instantSchema.nullable().default(null),
  doneUtcOffsetMin: z
    .int()
    .min(MIN_UTC_OFFSET_MIN)
    .max(MAX_UTC_OFFSET_MIN)
    .nullable()
    .default(null),
};

export const user = defineKind({
  scope: 'user',
  fields: {
    displayName: labelSchema(LIMITS.nameLength, 'Enter your name.'),
    tz: timeZoneSchema,
    theme: z.enum(['system', 'light', 'dark']).default('system'),
  },
  serverFields: {
    email: emailSchema,
    isPremium: z.boolean().default(false),
    premiumSource: z.string().nullable().default(null),
    premiumPlanId: z.string().nullable().default(null),
    premiumUntil: instantSchema.nullable().default(null),
  },
});

export const task = defineKind({
  scope: 'user',
  fields: {
    title,
    notes: textSchema(LIMITS.noteLength).default(''),
    dueDate: dateSchema.nullable().default(null),
    dueTime: timeSchema.nullable().default(null),
    reminderOffsetMin,
    ...tickFields,
    xpGranted: z.int().min(0).max(XP.task).default(0),
    routineId: idSchema.nullable().default(null),
    order: orderSchema,
    /** A trip to-do stays in its owner's scope, so no collaborator sees it. */
    forTripId: idSchema.nullable().default(null),
    /** Negative for a to-do that is due after departure. */
    daysBeforeTrip: z
      .int()
      .min(-LIMITS.daysBeforeTrip)
      .max(LIMITS.daysBeforeTrip)
      .nullable()
      .default(null),
  },
  serverFields: { ownerId: idSchema },
  together: [TICK, ['forTripId', 'daysBeforeTrip']],
});

export const subtask = defineKind({
  scope: 'user',
  fields: {
    taskId: idSchema,
    title,
    ...tickFields,
    xpGranted: z.int().min(0).max(XP.subtask).default(0),
    order: orderSchema,
  },
  serverFields: {},
  together: [TICK],
  listReferences: ({ taskId }) => [{ field: 'taskId', kind: 'task', id: taskId }],
});

export const routine = defineKind({
  scope: 'user',
  fields: {
    title,
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Pick at least one day.').max(7),
    time: timeSchema.nullable().default(null),
    reminderOffsetMin,
    paused: z.boolean().default(false),
    runs: z.enum(['always', 'home', 'trips']).default('always'),
    lastGeneratedDate: dateSchema.nullable().default(null),
  },
  serverFields: { ownerId: idSchema },
});
