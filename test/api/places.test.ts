import { describeOnEachStore } from '../support/eachStore';

describeOnEachStore('GET /places', (server) => {
  test('answers with what a destination needs, and nothing internal', async () => {
    const user = await server.signIn();
    const { status, body } = await user.request('GET', `/places?q=${encodeURIComponent('京都')}`);
    expect(status).toBe(200);
    expect(body[0]).toEqual({
      placeId: 'town-1857910',
      name: 'Kyoto',
      lat: expect.closeTo(35.02, 1),
      lng: expect.closeTo(135.75, 1),
      kind: 'town',
      region: 'Kyoto',
      country: 'Japan',
      countryCode: 'JP',
      tz: 'Asia/Tokyo',
      currency: 'JPY',
    });
  });

  test('an empty query finds nothing, and an overlong one is refused', async () => {
    const user = await server.signIn();
    expect((await user.request('GET', '/places?q=')).body).toEqual([]);
    const { status, body } = await user.request('GET', `/places?q=${'a'.repeat(201)}`);
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ q: 'Use at most 200 characters.' });
  });

  test('needs a session', async () => {
    expect((await server.request('GET', '/places?q=rome')).status).toBe(401);
  });
});
