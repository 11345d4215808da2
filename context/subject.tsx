import { createContext, type ReactNode } from 'react';
import { createSelectorHook, Provider, type ReactReduxContextValue } from 'react-redux';
import type { AccountState, ReduxStore } from '@/store/state';
import { useRequired } from './required';

/** Whose records are on show: the user's own, or for a coach one of her members'. */
export interface Subject {
  userId: string;
  isOwn: boolean;
}

const SubjectContext = createContext<Subject | undefined>(undefined);
const SubjectStore = createContext<ReactReduxContextValue | null>(null);

export function SubjectProvider({
  redux,
  children,
  userId,
  isOwn,
}: Subject & { redux: ReduxStore; children: ReactNode }): ReactNode {
  return (
    <SubjectContext value={{ userId, isOwn }}>
      <Provider store={redux} context={SubjectStore}>
        {children}
      </Provider>
    </SubjectContext>
  );
}

export const useSubject = (): Subject => useRequired(SubjectContext);
export const useSubjectState = createSelectorHook(SubjectStore).withTypes<AccountState>();
