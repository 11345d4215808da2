import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionCard } from '@/components/training/suggestion-card';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { QueryState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { IntakeNotice } from './no-plan';
import { useSuggestions } from './use-suggestions';

export function SuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('plans.suggestions')}>
      <Hint>{t('plans.suggestionsText')}</Hint>
      <IntakeNotice />
      <QueryState query={useSuggestions()}>
        {(suggestions) => (
          <Column>
            {suggestions.map((suggestion, index) => (
              <SuggestionCard
                key={suggestion.template.id}
                isBest={index === 0}
                suggestion={suggestion}
                onPress={() => navigation.navigate('Suggestion', { templateId: suggestion.template.id })}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
