import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseFilters } from '@/components/library/exercise-filters';
import { ExerciseList } from '@/components/library/exercise-list';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { measuredAlike } from '@/domain/imports/own-exercise';
import { problemIn, type Problem } from '@/domain/problem';
import type { Stored } from '@/domain/records/history';
import type { Exercise } from '@/domain/training/exercise';
import { useRecords } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { describeProblem } from '@/locales/describe-problem';

type Own = Stored<'ownExercise'>;

function MergeDialog({ own, onClose }: { own: Own; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useAccount();
  const toast = useToast();
  const [target, setTarget] = useState<Exercise>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const search = useExerciseSearch(
    useCallback(({ retired, kind }: Exercise) => !retired && measuredAlike(kind, own.kind), [own.kind]),
  );

  function merge({ id, title }: Exercise): void {
    setBusy(true);
    api
      .request('POST', `/me/exercises/${own.id}/merge`, { exerciseId: id })
      .then(store.sync)
      .then(() => {
        toast({ text: t('devices.own.merged', { title }) });
        onClose();
      })
      .catch((error: unknown) => {
        setProblem(problemIn(error));
        setTarget(undefined);
        setBusy(false);
      });
  }

  return (
    <Dialog tall title={t('devices.own.pick', { title: own.title })} onClose={onClose}>
      {problem && <Notice tone="danger" text={describeProblem(problem)} />}
      <ExerciseFilters search={search} onEnter={setTarget} />
      <ExerciseList search={search} onPress={setTarget} />
      {target && (
        <ConfirmDialog
          title={t('devices.own.confirmTitle')}
          text={t('devices.own.confirmText', { from: own.title, to: target.title })}
          confirmTitle={t('devices.own.merge')}
          busy={busy}
          onConfirm={() => merge(target)}
          onCancel={() => setTarget(undefined)}
        />
      )}
    </Dialog>
  );
}

export function OwnExercisesScreen(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const [merging, setMerging] = useState<Own>();
  const exercises = useRecords('ownExercise')
    .filter(({ mergedInto }) => !mergedInto)
    .sort((a, b) => a.title.localeCompare(b.title));
  const setCounts = new Map<string, number>();
  for (const { sets } of useRecords('workoutLog'))
    for (const { exerciseId } of sets) setCounts.set(exerciseId, (setCounts.get(exerciseId) ?? 0) + 1);

  return (
    <Screen title={t('devices.own.title')} scrolls={false}>
      <LongList
        items={exercises}
        header={exercises.length > 0 && <Hint>{t('devices.own.text')}</Hint>}
        empty={
          <EmptyState
            icon="git-merge-outline"
            title={t('devices.own.none')}
            text={t('devices.own.noneText')}
          />
        }
        renderItem={(own) => (
          <ListRow
            title={own.title}
            detail={t('devices.sets', { count: setCounts.get(own.id) ?? 0 })}
            onPress={() => open('ExerciseHistory', { exerciseId: own.id })}
            action={
              <Button
                compact
                variant="secondary"
                title={t('devices.own.merge')}
                label={t('devices.own.mergeNamed', { title: own.title })}
                onPress={() => setMerging(own)}
              />
            }
          />
        )}
      />
      {merging && <MergeDialog own={merging} onClose={() => setMerging(undefined)} />}
    </Screen>
  );
}
