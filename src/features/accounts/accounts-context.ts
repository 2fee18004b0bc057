import { useStore } from 'zustand';
import { createRequiredContext } from '../../ui/create-required-context';
import type { AccountManager, AccountState } from './account-manager';

export const [AccountsContext, useAccounts] =
  createRequiredContext<AccountManager>('AccountsContext');

export function useAccountState<Selected>(select: (state: AccountState) => Selected): Selected {
  return useStore(useAccounts().store, select);
}
