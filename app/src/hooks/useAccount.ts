import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Account } from '@/services/account';
import type { AccountStoreDefinition } from '@/storage/accountStores';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called below AccountContext');
  return account;
}

/** Selects from a store of the signed-in account. Results are compared shallowly. */
export function useAccountStore<State, Selection>(
  definition: AccountStoreDefinition<State>,
  select: (state: State) => Selection,
): Selection {
  return useStore(useAccount().getStore(definition), useShallow(select));
}
