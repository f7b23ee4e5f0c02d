/** Every stated limit, set above what people really bring. Lengths count characters. */
export const LIMITS = {
  titleLength: 200,
  nameLength: 80,
  addressLength: 500,
  fileNameLength: 255,
  noteLength: 10_000,
  journalLength: 50_000,
  tripDays: 60,
  freeTrips: 2,
  /** These three count deleted ones too, because a tombstone is never removed. */
  accountRecords: 1_000_000,
  tripRecords: 100_000,
  accountTrips: 5000,
  /** Members and pending invites together. */
  tripMembers: 50,
  invitesPerDay: 60,
  supportRequestsPerDay: 10,
  receiptLength: 200_000,
  packingQty: 999,
  splitTravellers: 100,
  reminderOffsetMin: 28 * 24 * 60,
  daysBeforeTrip: 366,
  attachmentBytes: 20 * 1024 * 1024,
  /** All of one trip's files: about 15,000 photos. */
  tripFileBytes: 10 * 1024 * 1024 * 1024,
  photoEdgePx: 2048,
  calendarBytes: 10 * 1024 * 1024,
  /** In one import. */
  calendarEvents: 2000,
  calendarNesting: 100,
  /** The property values of one event, each excepted date counted. */
  calendarEventValues: 20_000,
  accountExportsPerHour: 20,
  bodyBytes: 2 * 1024 * 1024,
  pushChanges: 500,
  /** One page of a pull, as JSON. */
  pullBytes: 1_500_000,
} as const;
