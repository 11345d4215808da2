import { useSyncExternalStore } from 'react';
import { session, type Session } from '@/store/session';

export const useSession = (): Session => useSyncExternalStore(session.subscribe, session.get);
