import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Mail } from '../../backend/src/common/mail';
import { LOOPBACK, portOf } from '../ports';

const RULE = '─'.repeat(60);

export function mailAsText({ to, subject, text }: Mail): string {
  return [RULE, `To:      ${to}`, `Subject: ${subject}`, '', text, ''].join('\n');
}

/** Serves the mails, newest first, as plain text that reloads itself. Returns the page's address. */
export async function serveInboxPage(mails: readonly Mail[], port: number): Promise<string> {
  const server = createServer((_request, response) => {
    response.writeHead(200, {
      'content-type': 'text/plain; charset=utf-8',
      'x-content-type-options': 'nosniff',
      refresh: '5',
    });
    response.end(
      `Dayfarer's dev inbox\n\n${mails.toReversed().map(mailAsText).join('\n') || 'No mail yet.'}`
    );
  });
  await once(server.listen(port, LOOPBACK).unref(), 'listening');
  return `http://${LOOPBACK}:${portOf(server)}`;
}
