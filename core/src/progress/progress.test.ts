import fc from 'fast-check';
import { addDays } from '../dates';
import { dayXp, progressOf, tallyTicks, tickAt, UNTICKED, XP } from '.';

const SEEDED = { seed: 20270412, numRuns: 100 };
const [LOS_ANGELES, LONDON, PARIS, TOKYO, SYDNEY] = [-7, 0, 1, 9, 10];

function moment(wallClock, offsetHours = 0) {
  const instant = new Date(Date.parse(`${wallClock}Z`) - offsetHours * 3_600_000).toISOString();
  return { instant, utcOffsetMin: offsetHours * 60 };
}

function createPlayer() {
  const [tasks, subtasks] = [[], []];
  const days = () => tallyTicks(tasks, subtasks);
  const progress = (now) => progressOf(days(), now);
  function tick(now, value = XP.task) {
    (value === XP.subtask ? subtasks : tasks).push(tickAt(now, value, days()));
    return progress(now);
  }
  return { tasks, subtasks, days, progress, tick };
}

function playerWithStreak(length, lastDate, offsetHours) {
  const player = createPlayer();
  for (let back = 0; back < length; back++) {
    const now = moment(`${addDays(lastDate, -back)}T06:00`, offsetHours);
    player.tasks.push(tickAt(now, XP.task, new Map()));
  }
  return player;
}

describe('streaks', () => {
  it('counts a date lived twice once', () => {
    const player = playerWithStreak(200, '2027-04-15', TOKYO);
    const ticks = [
      moment('2027-04-16T00:10', TOKYO),
      moment('2027-04-15T20:00', LOS_ANGELES),
      moment('2027-04-16T09:00', LOS_ANGELES),
      moment('2027-04-17T09:00', LOS_ANGELES),
    ];
    expect(ticks.map((now) => player.tick(now).streakCurrent)).toEqual([201, 201, 201, 202]);
  });

  it('runs on over a date that a flight swallowed', () => {
    const player = playerWithStreak(200, '2027-05-10', LOS_ANGELES);
    expect(player.progress(moment('2027-05-12T06:30', SYDNEY)).streakCurrent).toBe(200);
    expect(player.tick(moment('2027-05-12T20:00', SYDNEY)).streakCurrent).toBe(201);
  });

  it('starts again after a missed date, however few hours passed, and keeps the best', () => {
    const player = playerWithStreak(4, '2027-03-12', LONDON);
    player.tick(moment('2027-03-13T23:30', LONDON));
    const now = moment('2027-03-15T00:30', PARIS);
    expect(player.progress(now).streakCurrent).toBe(0);
    expect(player.tick(now)).toMatchObject({ streakCurrent: 1, streakBest: 5 });
  });

  it('keeps the current streak after a tick from a clock that was a year ahead', () => {
    const player = playerWithStreak(30, '2027-03-12', LONDON);
    player.tick(moment('2028-03-12T09:00', LONDON));
    expect(player.tick(moment('2027-03-13T09:00', LONDON)).streakCurrent).toBe(31);
  });

  it('does not count a day of subtasks alone', () => {
    const progress = createPlayer().tick(moment('2027-04-12T09:00'), XP.subtask);
    expect(progress).toEqual({ xp: 2, streakCurrent: 0, streakBest: 0, lastStreakDate: null });
  });
});

describe('XP', () => {
  const anyTick = fc.record({
    now: fc
      .tuple(
        fc.constantFrom(
          '2027-04-12T00:00',
          '2027-04-12T12:00',
          '2027-04-12T23:59',
          '2027-04-13T08:00'
        ),
        fc.constantFrom(LOS_ANGELES, LONDON, TOKYO)
      )
      .map(([wallClock, zone]) => moment(wallClock, zone)),
    value: fc.constantFrom(XP.task, XP.routineInstance, XP.subtask),
  });
  const anyPlayer = fc.array(anyTick, { maxLength: 80, size: 'max' }).map((ticks) => {
    const player = createPlayer();
    for (const { now, value } of ticks) player.tick(now, value);
    return player;
  });

  it('grants what is left of the day, and the whole value again the next day', () => {
    const player = createPlayer();
    const now = moment('2027-04-12T09:00');
    player.tick(now, XP.subtask);
    for (let count = 0; count < 21; count++) player.tick(now);
    player.tick(moment('2027-04-13T00:00'));
    expect(player.tasks.slice(-4).map((tick) => tick.xpGranted)).toEqual([10, 8, 0, 10]);
  });

  it('is unchanged, with the streak, by a tick that is taken back', () => {
    fc.assert(
      fc.property(anyPlayer, anyTick, (player, { now, value }) => {
        const before = player.progress(now);
        player.tick(now, value);
        (value === XP.subtask ? player.subtasks : player.tasks).splice(-1, 1, UNTICKED);
        expect(player.progress(now)).toEqual(before);
      }),
      SEEDED
    );
  });

  it('never passes 200 a day, whatever two offline devices granted', () => {
    fc.assert(
      fc.property(anyPlayer, anyPlayer, (phone, tablet) => {
        for (const day of phone.days().values()) expect(day.granted).toBeLessThanOrEqual(200);
        const merged = tallyTicks(
          [...phone.tasks, ...tablet.tasks],
          [...phone.subtasks, ...tablet.subtasks]
        );
        for (const day of merged.values()) expect(dayXp(day)).toBeLessThanOrEqual(200);
        const { xp } = progressOf(merged, moment('2027-04-13T12:00'));
        expect(xp).toBeLessThanOrEqual(200 * merged.size);
      }),
      SEEDED
    );
  });
});
