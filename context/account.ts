import { createContext } from 'react';
import { useSelector } from 'react-redux';
import type { Me } from '@/domain/people/account';
import type { Account } from '@/store/account';
import type { AccountState } from '@/store/state';
import { useRequired } from './required';

export const AccountContext = createContext<Account | undefined>(undefined);
export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in user's API, store and query cache. */
export const useAccount = (): Account => useRequired(AccountContext);
export const useMe = (): Me => useRequired(MeContext);

/** Reads the signed-in user's own store, even inside a coach's view of a member. */
export const useAccountState = useSelector.withTypes<AccountState>();
