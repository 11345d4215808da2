import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { classStatusAt, type ClassStatus, type LiveClass } from '@/domain/meetings/live-class';
import { spanOf } from '@/domain/meetings/meeting';
import { useItem } from '@/hooks/use-server-data';
import { formatZone } from '@/locales/meetings';
import { ClassCard } from './class-card';
import { Replay } from './replay';
import { useClock } from './use-meetings';

interface Props extends ScreenProps<'Class'> {
  tools?(liveClass: LiveClass, status: ClassStatus): ReactNode;
}

export function ClassScreen({ route, tools }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, zone } = useClock();
  const query = useItem<LiveClass>(`/classes/${route.params.classId}`);
  return (
    <Screen title={query.data?.title ?? t('classes.kind.class')}>
      <QueryState query={query}>
        {(liveClass) => {
          const status = classStatusAt({ ...liveClass, ...spanOf(liveClass) }, now);
          const { replayUrl } = liveClass;
          return (
            <>
              <ClassCard liveClass={liveClass} />
              {status === 'ended' && (
                <Section title={t('classes.replay')}>
                  {replayUrl ? (
                    <Replay key={replayUrl} url={replayUrl} />
                  ) : (
                    !tools && <Hint>{t('classes.noReplay')}</Hint>
                  )}
                </Section>
              )}
              {tools?.(liveClass, status)}
              {status === 'scheduled' && !tools && (
                <Hint>{`${t('classes.firstToJoin')} ${formatZone(zone)}`}</Hint>
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
