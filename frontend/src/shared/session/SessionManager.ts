import { sessionLostSchema, userSchema, type Session } from '@dayfarer/core/api';
import { createStore } from 'zustand/vanilla';
import { createApi, type Api, type ApiError } from '@/shared/api';
import {
  createMutex,
  readJson,
  removeAll,
  writeJson,
  type AppServices,
  type Unsubscribe,
} from '@/shared/services';
import { openWorkspace, type Workspace } from '@/shared/sync';
import {
  isFormatSupported,
  writeFormatVersion,
  getAccountStorage,
  type AccountStorage,
} from './accountStorage';
import { adoptRetainedAccount, retainAccount } from './retainedAccounts';

const ACCOUNT_KEY = 'account';

export type SignOutCause = 'user' | 'sessionExpired' | 'accountDeleted';

export type SessionState =
  | { status: 'opening' }
  | { status: 'unreadable'; cause: 'storage' | 'newerFormat' }
  | { status: 'signedOut'; cause: SignOutCause }
  | { status: 'signedIn'; workspace: Workspace };

const STORAGE_ERROR: SessionState = { status: 'unreadable', cause: 'storage' };

/** What stays on the device when a session ends. */
interface Retention {
  keepUnsent: boolean;
  /** The server was restored from a backup, so the cache may be the only copy of synced data. */
  keepCache?: boolean;
}

/** Clears what a feature keeps outside the account's storage, such as files and reminders. */
export type AccountCleanup = (
  account: AccountStorage & Retention & { services: AppServices; userId: string }
) => Promise<void>;

/** Opens the signed-in account's workspace, and clears the device when the session ends. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'opening' }));
  /** For the calls that come before a session. */
  readonly publicApi: Api;
  private readonly runExclusive = createMutex();
  private active: (Session & { workspace: Workspace }) | null = null;

  constructor(
    private readonly services: AppServices,
    private readonly cleanups: readonly AccountCleanup[]
  ) {
    this.publicApi = createApi({ baseUrl: services.apiUrl });
  }

  start(): Unsubscribe {
    void this.reopen();
    const stopListening = this.services.tabs.onStorageChange(() => void this.reopen());
    return () => {
      stopListening();
      void this.runExclusive(() => this.close({ status: 'opening' }));
    };
  }

  /** Reloads the stored session, which another tab may have started or ended. */
  reopen(): Promise<void> {
    return this.runStorageTask(() => this.loadStoredSession());
  }

  signIn(session: Session): Promise<void> {
    return this.runExclusive(async () => {
      const { storage, token, tabs } = this.services;
      // A token left by another account must never be found beside this one's name.
      await token.clear();
      await writeFormatVersion(storage);
      await adoptRetainedAccount(this.services, session.user);
      await writeJson(storage, ACCOUNT_KEY, session.user);
      await token.write(session.token);
      await this.open(session);
      tabs.broadcastStorageChange();
    });
  }

  /** Clears everything, unsent work too. Offline, the server's session is left to expire. */
  signOut(): Promise<void> {
    this.active?.workspace.api
      .send({ method: 'DELETE', url: '/auth/sessions/current' })
      .catch(() => undefined);
    return this.runStorageTask(() => this.endSession('user', { keepUnsent: false }));
  }

  /** Holds the mutex throughout, or a sync's 401 could end the session and keep unsent work. */
  deleteAccount(): Promise<void> {
    return this.runExclusive(async () => {
      await this.active?.workspace.api.send({ method: 'DELETE', url: '/me' });
      await this.endSession('accountDeleted', { keepUnsent: false }).catch(() =>
        this.close(STORAGE_ERROR)
      );
    });
  }

  /** Runs `task` under the mutex, and sets the `unreadable` status if it fails. */
  private runStorageTask(task: () => Promise<void>): Promise<void> {
    return this.runExclusive(() => task().catch(() => this.close(STORAGE_ERROR)));
  }

  private handleExpiry(expiredToken: string, { body }: ApiError): Promise<void> {
    return this.runStorageTask(async () => {
      if (this.active?.token !== expiredToken) return;
      // Another tab may have started a new session, which this one must not end.
      if ((await this.services.token.read()) !== expiredToken) return this.loadStoredSession();
      const keepCache = sessionLostSchema.safeParse(body).success;
      await this.endSession('sessionExpired', { keepUnsent: true, keepCache });
    });
  }

  private async loadStoredSession(): Promise<void> {
    const { storage } = this.services;
    const [isReadable, user, token] = await Promise.all([
      isFormatSupported(storage),
      readJson(storage, ACCOUNT_KEY, userSchema),
      this.services.token.read(),
    ]);
    if (!isReadable) return this.close({ status: 'unreadable', cause: 'newerFormat' });
    if (user && token) return token === this.active?.token ? undefined : this.open({ user, token });
    if (this.store.getState().status !== 'signedOut')
      await this.close({ status: 'signedOut', cause: 'user' });
  }

  private async open({ user, token }: Session): Promise<void> {
    if (this.active) await this.close({ status: 'opening' });
    const { apiUrl, storage, tabs, deviceStatus, newId } = this.services;
    const onExpired = (error: ApiError): void => void this.handleExpiry(token, error);
    const workspace = await openWorkspace({
      ...getAccountStorage(storage, user.id),
      account: { ...user, deleted: false },
      api: createApi({ baseUrl: apiUrl, session: { token, onExpired } }),
      tabs,
      deviceStatus,
      newId,
      now: () => Date.now(),
    });
    this.active = { user, token, workspace };
    this.store.setState({ status: 'signedIn', workspace }, true);
  }

  private async close(next: SessionState): Promise<void> {
    const { active } = this;
    this.active = null;
    this.store.setState(next, true);
    await active?.workspace.close();
  }

  // The token goes last: if the app is killed halfway, the next start ends up here again.
  private async endSession(cause: SignOutCause, retention: Retention): Promise<void> {
    if (!this.active) return;
    const { services } = this;
    const { keepUnsent, keepCache } = retention;
    const { user } = this.active;
    const userId = user.id;
    const stored = getAccountStorage(services.storage, userId);
    await this.close({ status: 'opening' });
    try {
      await Promise.allSettled(
        this.cleanups.map((cleanup) => cleanup({ ...stored, ...retention, services, userId }))
      );
      await services.tabs.runExclusive(async () => {
        await (keepCache ? retainAccount(services, user) : removeAll(stored.cache));
        if (!keepUnsent) await removeAll(stored.unsent);
      });
      await services.storage.removeMany([ACCOUNT_KEY]);
    } finally {
      await services.token.clear();
      services.tabs.broadcastStorageChange();
    }
    this.store.setState({ status: 'signedOut', cause }, true);
  }
}
