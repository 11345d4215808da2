import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FitReport } from '@/components/training/fit-report';
import { OutlinePreview } from '@/components/training/outline-preview';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FormProblem } from '@/components/ui/form-problem';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { ErrorState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { isoDate } from '@/domain/fields';
import { planFor, planStartSchema } from '@/domain/training/assignment';
import type { Template } from '@/domain/training/template';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { outlineFacts } from '@/locales/fitting';
import { newId } from '@/services/ids';
import { IntakeNotice } from './no-plan';
import { useSuggestions } from './use-suggestions';

function StartPlan({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { api, store } = useAccount();
  const today = useToday();
  const [intake] = useRecords('intake');
  const [requestId] = useState(newId);
  const form = useForm({
    initialValues: { startDate: today },
    schema: planStartSchema,
    prepare: (input) => ({ ...input, requestId, templateId: template.id }),
    async onSubmit(body) {
      // The server fits the plan to her answers, so they must reach it first.
      await store.sync();
      await api.request('POST', '/me/plans', body);
      await store.sync();
      toast({ text: t('plans.started', { title: template.title }) });
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    },
  });
  const startDate = isoDate.safeParse(form.values.startDate).data ?? today;
  const fitted = planFor(template, intake, startDate, useExercises());

  const footer = (
    <Column grow>
      <FormProblem form={form} />
      <Button title={t('plans.startPlan')} busy={form.busy} onPress={form.submit} />
    </Column>
  );
  return (
    <Screen title={template.title} subtitle={outlineFacts(fitted.outline)} footer={footer}>
      <Text color="secondary">{template.description}</Text>
      <IntakeNotice />
      <DateField {...form.field('startDate')} label={t('fields.startDate')} min={today} />
      {intake && (
        <Section
          title={t('plans.fittedToYou')}
          action={{ title: t('intake.change'), onPress: () => navigation.navigate('Intake') }}
        >
          <FitReport fitted={fitted} />
        </Section>
      )}
      <Section title={t('plans.whatYouWillDo')}>
        <OutlinePreview outline={fitted.outline} startDate={startDate} />
      </Section>
    </Screen>
  );
}

export function SuggestionScreen({ route }: ScreenProps<'Suggestion'>): ReactNode {
  const query = useSuggestions();
  const template = query.data?.find(
    (suggestion) => suggestion.template.id === route.params.templateId,
  )?.template;
  if (template) return <StartPlan template={template} />;
  return (
    <Screen>
      <IntakeNotice />
      <QueryState query={query}>{() => <ErrorState problem={{ code: 'notFound' }} />}</QueryState>
    </Screen>
  );
}
