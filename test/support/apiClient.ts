import { randomUUID } from 'node:crypto';
import type { PullAnswer, Refusal, Session, SyncRecord } from '@dayfarer/core/api';
import { LIMITS } from '@dayfarer/core/limits';
import type { Kind } from '@dayfarer/core/records';
import type { Mail } from '../../backend/src/common/mail';

/** What a client needs to know of a running server. */
export interface ServerAddress {
  url: string;
  mails: Mail[];
  now(): Date;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** An object is sent as JSON; a string or bytes are sent as they are. */
export async function request(url: string, method: string, body?: unknown, headers = {}) {
  const isRaw = body === undefined || typeof body === 'string' || ArrayBuffer.isView(body);
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: isRaw ? headers : { 'content-type': 'application/json', ...headers },
    body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

/** The calls of someone who is not signed in. */
export function clientFor(server: ServerAddress) {
  const send = (method: string, path: string, body?: unknown, headers = {}) =>
    request(server.url + path, method, body, headers);

  /** The newest sign-in code that was mailed to an address. */
  const codeFor = (email: string): string =>
    server.mails
      .findLast(({ to, subject }) => to === email.trim().toLowerCase() && /^\d{6} /.test(subject))!
      .subject.slice(0, 6);

  async function signIn(email = newEmail(), tz = 'UTC') {
    bodyOf(await send('POST', '/auth/codes', { email }));
    const answer = await send('POST', '/auth/sessions', { email, code: codeFor(email), tz });
    return new TestUser(server, bodyOf(answer));
  }
  return { request: send, codeFor, signIn };
}

const lastStamps = new WeakMap<ServerAddress, number>();

/** One signed-in device. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  readonly token: string;
  cursor: string | null = null;

  constructor(
    private readonly server: ServerAddress,
    readonly session: Session
  ) {
    this.id = session.user.id;
    this.email = session.user.email;
    this.token = session.token;
  }

  /** The same session with no cursor, on this server or on another that shares its database. */
  newDevice(server = this.server) {
    return new TestUser(server, this.session);
  }

  request(method: string, path: string, body?: unknown, headers = {}) {
    const authorization = `Bearer ${this.token}`;
    return request(this.server.url + path, method, body, { authorization, ...headers });
  }

  /** Returns the refusals. A change without `updatedAt` is stamped later than all before it. */
  async push(...changes: object[]): Promise<Refusal[]> {
    const stamped = changes.map((change) => ({ updatedAt: this.nextStamp(), ...change }));
    return bodyOf(await this.request('POST', '/sync/push', { changes: stamped })).refused;
  }

  /** Pushes any number of changes, and throws if one is refused. */
  async save(...changes: object[]) {
    for (let start = 0; start < changes.length; start += LIMITS.pushChanges) {
      const refused = await this.push(...changes.slice(start, start + LIMITS.pushChanges));
      if (refused.length > 0) throw new Error(`Refused: ${JSON.stringify(refused)}`);
    }
  }

  /** One page from this device's cursor, which it moves on. */
  async pull({ wait = false } = {}): Promise<PullAnswer> {
    const answer = bodyOf(await this.request('POST', '/sync/pull', { cursor: this.cursor, wait }));
    this.cursor = answer.cursor;
    return answer;
  }

  /** Every page from this device's cursor. */
  async pullAll() {
    const pages = [await this.pull()];
    while (pages.at(-1)!.more) pages.push(await this.pull());
    return {
      pages,
      records: pages.flatMap((page) => page.records),
      removedTripIds: pages.flatMap((page) => page.removedTripIds),
    };
  }

  /** What a new device would get of one kind, each as `{id, tripId, ...fields}`. */
  async all(kind: Kind) {
    const { records } = await this.newDevice().pullAll();
    return records
      .filter((record) => record.kind === kind)
      .map(({ id, tripId, fields }) => ({ id, tripId, ...fields }));
  }

  /** The server's fields of the record that a change names, or undefined. */
  async read({ kind, id, tripId }: Omit<SyncRecord, 'fields'>) {
    const { records } = await this.newDevice().pullAll();
    return records.find((each) => each.kind === kind && each.id === id && each.tripId === tripId)
      ?.fields;
  }

  private nextStamp() {
    const at = Math.max(this.server.now().getTime(), (lastStamps.get(this.server) ?? 0) + 1);
    lastStamps.set(this.server, at);
    return new Date(at).toISOString();
  }
}

function bodyOf({ status, body }: Awaited<ReturnType<typeof request>>) {
  if (status >= 300) throw new Error(`HTTP ${status}: ${JSON.stringify(body)}`);
  return body;
}
