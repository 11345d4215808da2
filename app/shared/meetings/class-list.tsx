import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/context/account';
import type { LiveClass } from '@/domain/meetings/live-class';
import { ClassCard } from './class-card';
import { MeetingList } from './meeting-list';

export function ClassList({ header }: { header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = t(useMe().role === 'coach' ? 'classes.noneHostedText' : 'classes.noneText');
  return (
    <MeetingList<LiveClass>
      path="/classes"
      header={header}
      renderItem={(liveClass) => (
        <ClassCard
          liveClass={liveClass}
          onOpen={() => navigation.navigate('Class', { classId: liveClass.id })}
        />
      )}
      empty={{
        upcoming: <EmptyState icon="easel-outline" title={t('classes.none')} text={text} />,
        past: <EmptyState icon="easel-outline" title={t('classes.nonePast')} />,
      }}
    />
  );
}
