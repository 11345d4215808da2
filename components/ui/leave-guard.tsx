import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { LeaveDialog } from './leave-dialog';

/** Given by a view that swaps a form away without leaving its screen, and so has to ask by itself. */
export const ReportUnsaved = createContext<((unsaved: boolean) => void) | undefined>(undefined);

/** Asks before she leaves a screen with unsaved answers. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const report = use(ReportUnsaved);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    report?.(unsaved);
    return () => report?.(false);
  }, [report, unsaved]);
  return (
    leaving && (
      <LeaveDialog onLeave={() => navigation.dispatch(leaving)} onStay={() => setLeaving(undefined)} />
    )
  );
}
