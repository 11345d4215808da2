import type { ComponentType, ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import type { Entry } from '../../navigation/route-table';
import { SHARED_SCREENS } from '../../shared/shared-screens';
import { MemberRecords } from './member-records';

interface Props {
  route: { params: { memberId: string } };
}

function aboutMember({ path, component }: Entry): Entry {
  const Shared = component as ComponentType<Props>;
  return {
    path: `members/:memberId/${path}`,
    component: ({ route }: Props): ReactNode => (
      <MemberRecords memberId={route.params.memberId}>
        {(untilDailyLogs) =>
          untilDailyLogs ? <Screen centered>{untilDailyLogs}</Screen> : <Shared route={route} />
        }
      </MemberRecords>
    ),
  };
}

/** The member's own screens, as her coach opens them. */
export const MEMBER_SCREENS = Object.fromEntries(
  Object.entries(SHARED_SCREENS).map(([name, entry]) => [name, aboutMember(entry)]),
);
