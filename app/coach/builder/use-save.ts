import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { isPassing, problemIn } from '@/domain/problem';
import { checkDraft, keptWorkouts, placeOf, type PlanDraft } from '@/domain/training/building/draft';
import type { PlanEdit } from '@/domain/training/building/live';
import type { TemplateDetails } from '@/domain/training/template';
import type { FormStatus } from '@/hooks/use-form';
import { useUnits } from '@/hooks/use-history';
import { describeProblem } from '@/locales/describe-problem';
import { memberKey } from '@/store/stay-fresh';
import { useOpenTemplate } from '../templates/use-open-template';
import { useTemplateWrites } from '../templates/use-template-writes';
import type { Editor } from './use-editor';
import { describeInPlan } from './wording';

export interface Saving {
  submit(): void;
  /** The plan as the server would take it. Otherwise it shows what is wrong, and where. */
  checked(): TemplateDetails | undefined;
  busy: boolean;
  tried: boolean;
  failure: FormStatus | undefined;
}

export function useSave(editor: Editor): Saving {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const navigation = useNavigation();
  const exercises = useExercises();
  const units = useUnits();
  const toast = useToast();
  const templates = useTemplateWrites();
  const openTemplate = useOpenTemplate();
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<FormStatus & { draft: PlanDraft }>();
  const { draft, saveAs, keeping } = editor;
  const { member, live } = editor.source;

  function checked(): TemplateDetails | undefined {
    const result = checkDraft(draft, exercises);
    if (result.ok) return result.value;
    const [problem] = result.problems;
    const { workout } = placeOf(problem, draft);
    if (workout) editor.select(workout.dayIndex);
    setFailed({ draft, canRetry: false, text: describeInPlan(problem, editor, exercises, units) });
    return undefined;
  }

  async function save(details: TemplateDetails): Promise<void> {
    if (member && live) {
      const edit: PlanEdit = { ...details, workouts: keptWorkouts(draft) };
      await api.request('PUT', `/members/${member.id}/plans/${live.planId}`, edit);
      await queries.invalidateQueries({ queryKey: memberKey(member.id) });
    } else {
      await templates.put(saveAs, details);
    }
    await keeping.finish();
    toast({ text: t(live ? 'builder.planSaved' : 'builder.templateSaved') });
    if (!navigation.isFocused()) return;
    if (live) navigation.goBack();
    else if (member)
      navigation.dispatch(StackActions.replace('Assign', { memberId: member.id, templateId: saveAs }));
    else openTemplate(saveAs);
  }

  function submit(): void {
    const details = busy ? undefined : checked();
    if (!details) return;
    setBusy(true);
    setFailed(undefined);
    save(details).catch((error: unknown) => {
      const problem = problemIn(error);
      setBusy(false);
      setFailed({
        draft,
        canRetry: isPassing(problem),
        text: t('builder.saveFailed', { reason: describeProblem(problem, units) }),
      });
    });
  }

  // The next edit may have mended it. Errors beside the fields stay for as long as they hold.
  return {
    submit,
    checked,
    busy,
    tried: Boolean(failed),
    failure: failed?.draft === draft ? failed : undefined,
  };
}
