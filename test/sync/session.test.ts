import { SessionManager } from '@/shared/session';
import { newTask } from '../support/changes';
import { describeInMemory } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';
import { createBrowserTabs, createMemoryDevice } from '../support/memoryDevice';

describeInMemory('a session on a device', (server) => {
  const running = [];
  afterEach(() => running.splice(0).forEach((stop) => stop()));

  function startApp(services = createMemoryDevice(server.url)) {
    const cleanups = [];
    const session = new SessionManager(services, [
      async ({ keepUnsent }) => cleanups.push({ keepUnsent }),
    ]);
    running.push(session.start());
    const state = () => session.store.getState();
    return {
      services,
      session,
      state,
      cleanups,
      titles: () =>
        state()
          .workspace.plans()
          .openTasks()
          .map(({ title }) => title)
          .sort(),
      stored: () => [...services.storage.values.values()].join(),
    };
  }

  async function signedInApp(user, services?) {
    const app = startApp(services);
    await app.session.signIn(user.session);
    await app.state().workspace.syncNow();
    return app;
  }

  test('keeps only unsent work when it expires, and only for the same account', async () => {
    const user = await server.signIn();
    await user.save(newTask({ title: 'Synced' }));
    const app = await signedInApp(user);

    await user.request('DELETE', '/auth/sessions/current');
    app.state().workspace.write.create('task', { title: 'Unsent' });
    await waitUntil(() =>
      expect(app.state()).toEqual({ status: 'signedOut', cause: 'sessionExpired' })
    );
    expect(app.stored()).not.toMatch(new RegExp(`Synced|${user.email}`));
    expect(app.cleanups).toEqual([{ keepUnsent: true }]);

    const other = await server.signIn();
    await app.session.signIn(other.session);
    await app.state().workspace.syncNow();
    expect([app.titles(), await other.all('task')]).toEqual([[], []]);
    await app.session.signOut();

    server.advanceClock(60_000);
    await app.session.signIn((await server.signIn(user.email)).session);
    await app.state().workspace.syncNow();
    expect(app.titles()).toEqual(['Synced', 'Unsent']);
  });

  test('leaves nothing behind when it is signed out, here or on the server', async () => {
    const user = await server.signIn();
    const app = await signedInApp(user);
    app.state().workspace.write.create('task', { title: 'Private' });

    await app.session.signOut();

    expect([...app.services.storage.values.keys()]).toEqual(['format']);
    expect(await app.services.token.read()).toBeNull();
    await waitUntil(async () => expect((await user.request('GET', '/me')).status).toBe(401));
  });

  test('begins and ends in every tab', async () => {
    const [device, openTab] = [createMemoryDevice(server.url), createBrowserTabs()];
    const second = startApp({ ...device, tabs: openTab() });
    const first = await signedInApp(await server.signIn(), { ...device, tabs: openTab() });
    first.state().workspace.write.create('task', { title: 'Shared' });
    await waitUntil(() => expect(second.titles()).toEqual(['Shared']));

    await first.session.signOut();

    await waitUntil(() => expect(second.state().status).toBe('signedOut'));
    await waitUntil(() => expect(second.stored()).not.toMatch('Shared'));
  });

  test("brings a Premium user another device's edit without being asked", async () => {
    const user = await server.signIn();
    await server.makePremium(user);
    const app = await signedInApp(user);

    await user.save(newTask({ title: 'Live' }));

    // Less than the 30 seconds after which everyone syncs.
    await waitUntil(() => expect(app.titles()).toEqual(['Live']), 20_000);
  });

  test('leaves data from a newer release alone', async () => {
    const services = createMemoryDevice(server.url);
    services.storage.values.set('format', '2');
    const app = startApp(services);

    await waitUntil(() =>
      expect(app.state()).toEqual({ status: 'unreadable', cause: 'newerFormat' })
    );
    expect(app.stored()).toBe('2');
  });

  test("survives another tab's late 401 for the previous session", async () => {
    const previousUser = await server.signIn();
    const device = createMemoryDevice(server.url);
    // With its own coordinator, this tab receives no broadcasts, like a suspended one.
    const staleTab = await signedInApp(previousUser, { ...device, tabs: createBrowserTabs()() });
    const currentUser = await server.signIn();
    await signedInApp(currentUser, device);
    await previousUser.request('DELETE', '/auth/sessions/current');

    await expect(staleTab.state().workspace.syncNow()).rejects.toMatchObject({
      code: 'unauthorized',
    });
    await staleTab.session.reopen();

    expect(await device.token.read()).toBe(currentUser.token);
    expect(staleTab.state().workspace.plans().account.id).toBe(currentUser.id);
  });

  test.each([
    ['token', 'clear'],
    ['storage', 'removeMany'],
  ])('reports a storage error when %s.%s fails during sign-out', async (service, method) => {
    const app = await signedInApp(await server.signIn());
    jest.spyOn(app.services[service], method).mockRejectedValue(new Error('I/O error'));

    await app.session.signOut();

    expect(app.state()).toEqual({ status: 'unreadable', cause: 'storage' });
  });
});
