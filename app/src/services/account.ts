import type { Profile } from '@cuebird/domain/accounts/profile';
import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient, type Credentials } from '@/data/apiClient';
import { openQueryClient } from '@/data/queryClient';
import { getAccountPrefix, loadAccountStores, type AccountStores } from '@/storage/accountStores';

import type { AppServices } from './appServices';
import { subscribeToReconnect } from './connectivity';
import { createDownloadManager } from './listen/downloadManager';
import { EVENT_TYPES } from './sync/eventTypes';
import { Outbox } from './sync/outbox';
import { readEvents } from './sync/outboxStorage';
import { createTransferQueue } from './uploads/transferQueue';

/** Runs outside React for as long as its account is signed in. */
export interface AccountService {
  stop(): void;
}

/** Everything on the device that belongs to the signed-in account. */
export interface Account {
  id: string;
  /** The profile when the account was opened; useProfile has the current one. */
  initialProfile: Profile;
  /** The FileStore path below which the account keeps its files. */
  directory: string;
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  getStore: AccountStores['getStore'];
  /** Returns the one instance of a service, which createService makes on the first call. */
  getService<Service extends AccountService>(createService: (account: Account) => Service): Service;
  close(): void;
}

export async function openAccount(
  services: AppServices,
  profile: Profile,
  credentials: Credentials,
): Promise<Account> {
  const [stores, queryCache, storedEvents] = await Promise.all([
    loadAccountStores(profile.id),
    openQueryClient(`${getAccountPrefix(profile.id)}/queries`),
    readEvents(profile.id, EVENT_TYPES),
  ]);
  const outbox = new Outbox(profile.id, EVENT_TYPES, storedEvents);
  const unsubscribeFromReconnect = subscribeToReconnect(() => outbox.retryPendingEvents());
  const runningServices = new Map<unknown, AccountService>();

  const account: Account = {
    id: profile.id,
    initialProfile: profile,
    directory: getAccountPrefix(profile.id),
    services,
    api: createApiClient(services, credentials),
    queryClient: queryCache.queryClient,
    outbox,
    getStore: stores.getStore,
    getService<Service extends AccountService>(createService: (account: Account) => Service) {
      if (!runningServices.has(createService))
        runningServices.set(createService, createService(account));
      return runningServices.get(createService) as Service;
    },
    close() {
      unsubscribeFromReconnect();
      outbox.stopDelivery();
      runningServices.forEach((service) => service.stop());
      stores.stopWrites();
      queryCache.close();
    },
  };
  outbox.startDelivery(account);
  // These resume the uploads and downloads that a restart interrupted.
  account.getService(createTransferQueue);
  account.getService(createDownloadManager);
  return account;
}
