import type { Session } from '@sorrel/domain';
import { createEmitter } from '../helpers/emitter.helper';
import { type ApiClient, createApiClient } from '../services/apiClient';
import { revokeSession } from '../services/auth.service';
import { postSync } from '../services/sync.service';
import { clearHealthImports } from '../storage/healthConnect/HealthImportStore';
import {
  eraseUserStorage,
  openUserStorage,
  type UserStorage,
} from '../storage/openStorage';
import {
  loadSession,
  removeSession,
  saveSession,
} from '../storage/storedSession';
import type { AppDependencies } from '../types/dependencies.type';
import {
  recoverRestoredAccount,
  saveRestoredAccount,
} from './restoredAccounts';
import { SyncEngine } from './SyncEngine';

export type SignedInUser = {
  session: Session;
  storage: UserStorage;
  syncEngine: SyncEngine;
};
export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';

export type SessionState = {
  /** Sends the user's token while one is signed in. */
  api: ApiClient;
  user: SignedInUser | null;
  signOutReason?: SignOutReason;
};

/** Opens a user's storage and runs their sync from sign-in until sign-out. */
export class SessionManager {
  private readonly stateChanges = createEmitter();
  private state: SessionState;

  constructor(private readonly dependencies: AppDependencies) {
    this.state = { api: createApiClient(dependencies), user: null };
  }

  readonly subscribe = this.stateChanges.subscribe;
  readonly getState = (): SessionState => this.state;

  async restoreSession(): Promise<void> {
    const session = await loadSession(this.dependencies.secureStorage);
    if (session) {
      await this.startSession(session);
    }
  }

  async signIn(session: Session): Promise<void> {
    await recoverRestoredAccount(this.dependencies, session);
    await saveSession(this.dependencies.secureStorage, session);
    await this.startSession(session);
  }

  async signOut(reason: SignOutReason): Promise<void> {
    const { api, user } = this.state;
    if (!user) {
      return;
    }
    user.syncEngine.stop();
    this.setState({
      api: createApiClient(this.dependencies),
      user: null,
      signOutReason: reason,
    });
    await removeSession(this.dependencies.secureStorage);

    if (reason === 'accountDeleted') {
      eraseUserStorage(user.storage);
    } else {
      user.storage.sync.clearSyncedRecords();
      clearHealthImports(user.storage.database);
    }
    if (reason === 'requested') {
      // Signing out has to work offline, and the only copy of the token is already deleted.
      await Promise.allSettled([revokeSession(api)]);
    }
  }

  private async startSession(session: Session): Promise<void> {
    const storage = await openUserStorage(this.dependencies, session.userId);
    const api = createApiClient(this.dependencies, {
      token: session.token,
      onUnauthorized: serverEpoch =>
        void this.endRefusedSession(session, serverEpoch),
    });
    const syncEngine = new SyncEngine(
      storage,
      (request, signal) => postSync(api, request, signal),
      this.dependencies,
    );
    this.state.user?.syncEngine.stop();
    this.setState({ api, user: { session, storage, syncEngine } });
    syncEngine.start();
  }

  private async endRefusedSession(
    session: Session,
    serverEpoch: string | undefined,
  ): Promise<void> {
    const { user } = this.state;
    // A late 401 for an earlier session must not end the current one.
    if (user?.session !== session) {
      return;
    }
    // The session is newer than the server's backup, so this phone may hold the only copy of its synced records.
    if (serverEpoch && user.storage.sync.isNewEpoch(serverEpoch)) {
      user.storage.sync.restartSync(serverEpoch);
      await saveRestoredAccount(this.dependencies, session);
    }
    await this.signOut('unauthorized');
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.stateChanges.emit();
  }
}
