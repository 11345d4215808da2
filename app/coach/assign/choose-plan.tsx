import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionCard } from '@/components/training/suggestion-card';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useExercises } from '@/context/catalogues';
import type { RosterEntry } from '@/domain/training/assignment';
import { suggestPlans } from '@/domain/training/suggest';
import type { Template } from '@/domain/training/template';
import { outlineFacts } from '@/locales/fitting';
import { HealthFlagNotice } from '../members/intake-answers';

const MOST_SUGGESTED = 4;

export function ChoosePlan({ member, templates }: { member: RosterEntry; templates: Template[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: memberId, intake, finishedTemplateIds } = member;
  const finished = finishedTemplateIds.map((templateId) => ({ templateId }));
  const suggestions = suggestPlans(templates, intake ?? undefined, useExercises(), finished).slice(
    0,
    MOST_SUGGESTED,
  );
  const others = templates
    .filter((template) => !suggestions.some((suggestion) => suggestion.template === template))
    .sort((a, b) => a.title.localeCompare(b.title));
  const review = (templateId: string): void =>
    navigation.dispatch(StackActions.push('Assign', { memberId, templateId }));

  const section = (title: string, list: Template[]): ReactNode =>
    list.length > 0 && (
      <Section title={title}>
        <ListCard>
          {list.map((template) => (
            <ListRow
              key={template.id}
              title={template.title}
              detail={outlineFacts(template)}
              onPress={() => review(template.id)}
            />
          ))}
        </ListCard>
      </Section>
    );

  return (
    <Screen title={t('coach.choosePlan')} subtitle={member.name}>
      <HealthFlagNotice intake={intake} />
      {!intake && <Notice text={t('coach.noIntake')} />}
      <Button
        variant="add"
        title={t('coach.buildNew')}
        onPress={() => navigation.navigate('Builder', { memberId })}
      />
      <Section title={t('coach.suggested')}>
        {suggestions.map((suggestion, index) => (
          <SuggestionCard
            key={suggestion.template.id}
            isBest={index === 0}
            suggestion={suggestion}
            onPress={() => review(suggestion.template.id)}
          />
        ))}
      </Section>
      {section(
        t('coach.yourTemplates'),
        others.filter(({ coachId }) => coachId),
      )}
      {section(
        t('coach.otherStarters'),
        others.filter(({ coachId }) => !coachId),
      )}
    </Screen>
  );
}
