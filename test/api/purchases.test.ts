import { randomUUID } from 'node:crypto';
import { ADMIN_COMMANDS } from '../../backend/src/adminCommands';
import { DAY_MS } from '../../backend/src/common/time';
import { reviewPurchase } from '../../backend/src/modules/billing';
import { writeReceipt } from '../../dev/billing/receipts';
import { describeOnEachStore } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';

const FREE = { isPremium: false, premiumSource: null, premiumPlanId: null, premiumUntil: null };

describeOnEachStore('purchases', (server) => {
  afterEach(() => jest.restoreAllMocks());

  const inDays = (days: number) => server.now().getTime() + days * DAY_MS;
  const subscribe = (days = 30) => ({
    id: randomUUID(),
    planId: 'monthly',
    endsAtMs: inDays(days),
    revision: 1,
  });
  const revised = (subscription, days: number) => ({
    ...subscription,
    endsAtMs: inDays(days),
    revision: subscription.revision + 1,
  });
  const report = (user, subscription, planId = subscription.planId) =>
    user.request('POST', '/purchases', { planId, receipt: writeReceipt(subscription) });
  const accountOf = (user) => user.read({ kind: 'user', id: user.id });
  const review = ({ id }, isLast = false) =>
    reviewPurchase(server.services, { purchaseId: `local:${id}` }, { isLast });
  const spyOnStore = () => jest.spyOn(server.services.receiptVerifier!, 'verify');

  test("a receipt gives the store's plan and end date, once however often it is sent", async () => {
    const user = await server.signIn();
    const subscription = subscribe();
    const answers = await Promise.all([1, 2, 3].map(() => report(user, subscription, 'yearly')));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await accountOf(user)).toMatchObject({
      isPremium: true,
      premiumSource: 'local',
      premiumPlanId: 'monthly',
      premiumUntil: new Date(subscription.endsAtMs).toISOString(),
    });

    await user.pullAll();
    await report(user, subscription);
    expect((await user.pull()).records).toEqual([]);
  });

  test('a made-up receipt, an ended one and a silent store give nothing', async () => {
    const user = await server.signIn();
    const madeUp = await user.request('POST', '/purchases', { planId: 'yearly', receipt: 'paid' });
    expect([madeUp.status, madeUp.body.error.code]).toEqual([400, 'invalid_receipt']);
    expect((await report(user, subscribe(-1))).body).toMatchObject(FREE);
    spyOnStore().mockRejectedValue(new Error('down'));
    expect((await report(user, subscribe())).status).toBe(503);
    expect(await accountOf(user)).toMatchObject(FREE);
  });

  test('a receipt belongs to one account, also when several race for it', async () => {
    const users = [await server.signIn(), await server.signIn(), await server.signIn()];
    const subscription = subscribe();
    const answers = await Promise.all(users.map((user) => report(user, subscription)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const accounts = await Promise.all(users.map(accountOf));
    expect(accounts.filter(({ isPremium }) => isPremium)).toHaveLength(1);
  });

  test('a lapse reaches a waiting device, no old receipt undoes it, and a renewal does', async () => {
    const phone = await server.signIn();
    const bought = subscribe();
    await report(phone, bought);
    const tablet = phone.newDevice();
    await tablet.pullAll();
    const waiting = tablet.pull({ wait: true });

    const lapsed = revised(bought, -1);
    await report(phone, lapsed);
    expect((await waiting).records).toMatchObject([{ kind: 'user', fields: FREE }]);
    expect((await report(phone, bought)).body.isPremium).toBe(false);
    expect((await report(phone, revised(lapsed, 30))).body.isPremium).toBe(true);
  });

  test('Premium ends by itself at the end date', async () => {
    const user = await server.signIn();
    let endsAt;
    spyOnStore().mockImplementation(async () => {
      endsAt ??= new Date(server.now().getTime() + 100).toISOString();
      return { source: 'local', subscriptionId: user.id, planId: 'monthly', endsAt };
    });
    await user.pullAll();
    await report(user, subscribe());
    await waitUntil(async () => expect(await accountOf(user)).toMatchObject(FREE));
    // The account is as it began, so it is sent again only if it was Premium in between.
    expect((await user.pull()).records).toMatchObject([{ kind: 'user' }]);
  });

  test('the server learns of a renewal and of a refund with no device open', async () => {
    const user = await server.signIn();
    const bought = subscribe();
    await report(user, bought);
    const renewed = revised(bought, 60);
    await server.services.receiptVerifier!.verify(writeReceipt(renewed));
    await review(bought);
    expect((await accountOf(user)).premiumUntil).toBe(new Date(renewed.endsAtMs).toISOString());

    spyOnStore().mockResolvedValue(null);
    await review(bought);
    expect(await accountOf(user)).toMatchObject(FREE);
  });

  test("the operator's grant outlasts a lapse, and its end spares a paid plan", async () => {
    const user = await server.signIn();
    const run = (name: string, email = user.email) =>
      ADMIN_COMMANDS[name].run(server.services, email);
    expect(await run('grant-premium', ` ${user.email.toUpperCase()} `)).toBe(
      `${user.email} has Premium.`
    );
    await report(user, subscribe(-1));
    expect(await accountOf(user)).toMatchObject({ isPremium: true, premiumSource: 'operator' });
    await run('end-premium');
    expect(await accountOf(user)).toMatchObject(FREE);

    await report(user, subscribe());
    expect(await run('end-premium')).toContain('has paid local for Premium until');
    await expect(run('grant-premium', 'nobody@example.com')).rejects.toThrow('No account has');
  });

  test('while the store is down, Premium is kept until the last attempt', async () => {
    const user = await server.signIn();
    const bought = subscribe(1);
    await report(user, bought);
    server.advanceClock(2 * DAY_MS);
    spyOnStore().mockRejectedValue(new Error('down'));
    await expect(review(bought)).rejects.toThrow('not answering');
    expect((await accountOf(user)).isPremium).toBe(true);
    await review(bought, true);
    expect(await accountOf(user)).toMatchObject(FREE);
  });
});
