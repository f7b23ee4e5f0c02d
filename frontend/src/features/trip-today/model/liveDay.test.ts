import { foldDay, liveDay } from './liveDay';

const DATE = '2027-04-16';

function createItems(...overrides) {
  return overrides.map((fields, order) => ({
    id: String(order),
    order,
    dayDate: DATE,
    time: null,
    durationMin: null,
    ride: null,
    arrivalDate: null,
    arrivalTime: null,
    lat: null,
    lng: null,
    ...fields,
  }));
}

describe('liveDay', () => {
  test.each([
    ['08:00', ['next', 'later', 'anytime']],
    ['08:30', ['now', 'next', 'anytime']],
    ['10:30', ['over', 'next', 'anytime']],
    ['11:59', ['over', 'now', 'anytime']],
    ['12:00', ['over', 'over', 'anytime']],
  ])('at %s the statuses are %j', (time, expected) => {
    const items = createItems({ time: '08:30', durationMin: 120 }, { time: '11:30' }, {});
    expect(liveDay(items, DATE, time).map(({ status }) => status)).toEqual(expected);
  });

  test('the next stop is chosen by time, not by list order', () => {
    const items = createItems({ time: '19:00' }, { time: '11:30' });
    expect(liveDay(items, DATE, '10:50')).toMatchObject([
      { status: 'later' },
      { status: 'next', inMin: 40 },
    ]);
  });

  const overnightFlight = {
    ride: 'flight',
    time: '20:00',
    arrivalDate: '2027-04-17',
    arrivalTime: '06:00',
  };

  test('an overnight ride is in progress until midnight', () => {
    expect(liveDay(createItems(overnightFlight), DATE, '23:59')).toMatchObject([{ status: 'now' }]);
  });

  test('an overnight ride is listed as an arrival on its arrivalDate', () => {
    expect(liveDay(createItems(overnightFlight), '2027-04-17', '05:00')).toMatchObject([
      { isArrival: true, time: '06:00', status: 'next' },
    ]);
  });
});

describe('foldDay', () => {
  const TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00'];
  const stops = TIMES.map((time) => ({ time }));
  const getVisibleTimes = (items, now) =>
    foldDay(liveDay(items, DATE, now)).map(({ time }) => time);

  test('keeps all stops of a five-stop day', () => {
    expect(getVisibleTimes(createItems(...stops.slice(0, 5)), '07:00')).toHaveLength(5);
  });

  test.each([
    ['07:00', TIMES.slice(0, 4)],
    ['11:00', TIMES.slice(1, 5)],
    ['23:00', TIMES.slice(2, 6)],
  ])('at %s keeps %j', (now, expected) => {
    expect(getVisibleTimes(createItems(...stops), now)).toEqual(expected);
  });

  test('never hides an upcoming ride', () => {
    const items = createItems(...stops, { time: '21:00', ride: 'train' });
    expect(getVisibleTimes(items, '07:00')).toContain('21:00');
  });
});
