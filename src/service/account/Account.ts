import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { deleteCurrentUser, revokeSession } from '../api/auth.service';
import type { CameraService } from '../api/camera.service';
import { HttpClient } from '../api/HttpClient';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../device/types';
import { PhotoImporter } from '../photos/PhotoImporter';
import { SyncEngine } from '../sync/SyncEngine';
import { deleteCachedData, getCacheDirectory } from './cacheDirectory';
import { CacheRefresher } from './CacheRefresher';
import { createQueryClient } from './createQueryClient';
import { LocalAlertNotifier } from './LocalAlertNotifier';
import { MediaCache } from './MediaCache';
import { QueryCacheFile } from './QueryCacheFile';
import type { StoredSession } from './sessionStorage';

interface AccountCallbacks {
  onSessionEnd: () => Promise<void>;
  onError: (error: unknown) => void;
}

/** Everything that belongs to the signed-in user, from sign-in until the session ends. */
export class Account {
  readonly http: HttpClient;
  readonly sync: SyncEngine;
  readonly photoImporter: PhotoImporter;
  readonly cameraService: CameraService;
  readonly queryClient: QueryClient;
  readonly queryCacheFile: QueryCacheFile;
  readonly mediaCache: MediaCache;
  readonly alertNotifier: LocalAlertNotifier;
  private readonly refresher: CacheRefresher;
  private sessionEnd: Promise<void> | undefined;

  constructor(
    private readonly services: AppServices,
    { token, userId }: StoredSession,
    private readonly callbacks: AccountCallbacks,
  ) {
    const cacheDirectory = getCacheDirectory(userId);
    this.http = new HttpClient(services.apiUrl, {
      token,
      onUnauthorized: () => void this.endSession(),
    });
    this.sync = new SyncEngine(services, this.http, userId);
    this.photoImporter = new PhotoImporter(services, this.sync.outbox);
    this.cameraService = services.createCameraService(this.http);
    this.queryClient = createQueryClient(callbacks.onError);
    this.refresher = new CacheRefresher(this.sync.queue, this.queryClient);
    this.queryCacheFile = new QueryCacheFile(
      services.documentStore,
      `${cacheDirectory}/queries.json`,
    );
    this.mediaCache = new MediaCache(services, this.http, `${cacheDirectory}/media`);
    this.alertNotifier = new LocalAlertNotifier(services, `${cacheDirectory}/seen-alerts.json`);
  }

  /** Sends the queue while the phone is online, and at once on reconnection or foregrounding. */
  startSync(): Unsubscribe {
    const { queue, outbox, processor } = this.sync;
    let isStopped = false;
    const recovery = outbox.recoverOrphanedFiles().catch(this.callbacks.onError);

    function updateProcessor(): void {
      void recovery.then(() =>
        onlineManager.isOnline() && !isStopped
          ? processor.resumeSending()
          : processor.pauseSending(),
      );
    }

    const subscriptions = [
      queue.subscribe(() => void this.refresher.refreshAfterCompletions()),
      onlineManager.subscribe(updateProcessor),
      focusManager.subscribe((isForeground) => {
        if (isForeground) updateProcessor();
        // Listing thousands of files blocks JavaScript, so it waits until the app is out of view.
        else void this.mediaCache.evictOldFiles();
      }),
    ];
    updateProcessor();
    return () => {
      isStopped = true;
      this.refresher.cancelScheduledRefetch();
      processor.pauseSending();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  readonly refreshServerData = (): Promise<void> => this.refresher.refetchServerData();

  /** Works offline too. Unsent changes stay for this user's next sign-in. */
  async signOut(): Promise<void> {
    await Promise.allSettled([revokeSession(this.http)]);
    await this.endSession();
  }

  async deleteAccount(): Promise<void> {
    await deleteCurrentUser(this.http);
    await this.sync.deleteUnsentData();
    await this.endSession();
  }

  /** Runs once, because a late 401 of this session must not end the next one. */
  private endSession(): Promise<void> {
    return (this.sessionEnd ??= this.clearSession());
  }

  private async clearSession(): Promise<void> {
    this.sync.processor.pauseSending();
    this.queryCacheFile.stopWriting();
    await Promise.allSettled([
      this.callbacks.onSessionEnd(),
      deleteCachedData(this.services),
      this.services.notifications.unregisterDevice(),
    ]);
  }
}
