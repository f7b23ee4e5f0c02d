import { describeInMemory } from '../support/eachStore';

const IN_ROME = 'lat=41.89&lng=12.48';

describeInMemory('sight suggestions', (server) => {
  async function suggest(query) {
    const user = await server.signIn();
    return user.request('GET', `/sights?${query}`);
  }

  test('a free account gets the sights that match, with their positions', async () => {
    const { status, body } = await suggest(`q=colos&${IN_ROME}`);
    expect(status).toBe(200);
    expect(body).toEqual([
      { name: 'Colosseum', townName: 'Rome', lat: 41.8902, lng: 12.4922, durationMin: 90 },
    ]);
  });

  test('with no text, the best known come first', async () => {
    const { body } = await suggest(IN_ROME);
    expect(body).toHaveLength(8);
    expect(body[0].name).toBe('Colosseum');
  });

  test('far from every town of the guide there are none', async () => {
    expect(await suggest('q=museum&lat=0&lng=0')).toMatchObject({ status: 200, body: [] });
  });

  test.each([
    ['lat', 'q=a&lng=12'],
    ['lat', 'q=a&lat=&lng=12'],
    ['lat', 'q=a&lat=91&lng=12'],
    ['lng', 'q=a&lat=41&lng=east'],
    ['q', `q=${'a'.repeat(201)}&${IN_ROME}`],
  ])('a bad %s is refused by name', async (field, query) => {
    const { status, body } = await suggest(query);
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('someone signed out is refused', async () => {
    const { status } = await server.request('GET', `/sights?q=colos&${IN_ROME}`);
    expect(status).toBe(401);
  });
});
