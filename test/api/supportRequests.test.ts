import { LIMITS } from '@dayfarer/core/limits';
import { describeOnEachStore } from '../support/eachStore';
import { waitUntil } from '../support/waitUntil';

describeOnEachStore('support requests', (server) => {
  const write = (user, subject = 'Help', message = 'It broke.') =>
    user.request('POST', '/support-requests', { subject, message });
  const mailsFrom = ({ email }) => server.mails.filter(({ replyTo }) => replyTo === email);

  test('are mailed to the operator as text, and only Premium marks them as priority', async () => {
    const [free, premium] = [await server.signIn(), await server.signIn()];
    await server.makePremium(premium);
    await write(free, '[Priority] Help\r\nBcc: x@example.com');
    await write(premium, 'Sync', '<b>One</b>\nTwo');

    await waitUntil(() => {
      expect(mailsFrom(free)).toMatchObject([
        { subject: '[Standard] [Priority] Help Bcc: x@example.com' },
      ]);
      expect(mailsFrom(premium)).toMatchObject([
        {
          to: 'support@dayfarer.test',
          subject: '[Priority] Sync',
          text: `From ${premium.email}\n\n<b>One</b>\nTwo`,
        },
      ]);
    });
  });

  test('need a subject and a message, and are limited by the day', async () => {
    const user = await server.signIn();
    expect(Object.keys((await write(user, ' ', '')).body.error.fields)).toEqual([
      'subject',
      'message',
    ]);
    for (let sent = 0; sent < LIMITS.supportRequestsPerDay; sent++) {
      expect((await write(user)).status).toBe(204);
    }
    expect((await write(user)).status).toBe(429);
  });
});
