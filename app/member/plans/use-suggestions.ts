import type { UseQueryResult } from '@tanstack/react-query';
import { useExercises } from '@/context/catalogues';
import { suggestPlans, type Suggestion } from '@/domain/training/suggest';
import { useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useTemplates } from '@/hooks/use-server-data';

type Query = Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> & { data: Suggestion[] | undefined };

export function useSuggestions(): Query {
  const { data: templates, error, isFetching, refetch } = useTemplates();
  const exercises = useExercises();
  const [intake] = useRecords('intake');
  const finished = useSchedule().flatMap(({ state, plan }) => (state === 'finished' ? plan : []));
  return {
    data: templates && suggestPlans(templates, intake, exercises, finished),
    error,
    isFetching,
    refetch,
  };
}
