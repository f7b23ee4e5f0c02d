import { randomUUID } from 'node:crypto';
import { userSchema } from '@dayfarer/core/api';
import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '@/app/App';
import { SessionManager } from '@/shared/session';
import type { Workspace } from '@/shared/sync';
import { createMemoryDevice } from '../../support/memoryDevice';
import { standInForServer, type Answers } from './serverStandIn';

export function newSession(account = {}) {
  const user = userSchema.parse({
    id: randomUUID(),
    email: 'mia@example.com',
    displayName: 'Mia Ode',
    tz: 'UTC',
    updatedAt: new Date().toISOString(),
    xp: 0,
    streakCurrent: 0,
    streakBest: 0,
    lastStreakDate: null,
    ...account,
  });
  return { token: 'token', user };
}

interface Options {
  /** The account's fields, or null to start signed out. */
  account?: object | null;
  /** Writes records before the app starts. It may return `{ path }`, to link to one of them. */
  arrange?: (workspace: Workspace) => unknown;
  /** A link under `/app`. */
  path?: string;
  answers?: Answers;
  services?: object;
}

async function storeSession(services, { account, arrange }: Options) {
  standInForServer({});
  const session = new SessionManager(services, []);
  const stop = session.start();
  await session.signIn(newSession(account));
  const { workspace } = session.store.getState();
  await workspace.syncNow();
  const arranged = await arrange?.(workspace);
  await workspace.close();
  stop();
  return arranged?.path;
}

/** Renders the whole app on in-memory services, and waits for its first screen. */
export async function renderApp(options: Options = {}) {
  const services = { ...createMemoryDevice(''), ...options.services };
  const arrangedPath = options.account === null ? undefined : await storeSession(services, options);
  standInForServer(options.answers ?? {});
  jest
    .mocked(getLinkingURL)
    .mockReturnValue(`dayfarer://app/${arrangedPath ?? options.path ?? 'today'}`);

  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}
