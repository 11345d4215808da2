import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { plain } from '@/domain/plain-text';
import type { Template } from '@/domain/training/template';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTemplates } from '@/hooks/use-server-data';
import { outlineFacts } from '@/locales/fitting';
import { newId } from '@/services/ids';
import { DraftList } from './draft-list';
import { TemplateDetail } from './template-screen';
import { useOpenTemplate } from './use-open-template';

function TemplateList({
  templates,
  wanted,
  selected,
}: {
  templates: Template[];
  wanted: string;
  selected?: string;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpenTemplate();
  const found = templates
    .filter(({ title }) => plain(title).includes(wanted))
    .sort((a, b) => a.title.localeCompare(b.title));
  if (found.length === 0) return <EmptyState icon="search" title={t('builder.noMatch')} />;

  return (['yours', 'starters'] as const).map((group) => {
    const shown = found.filter(({ coachId }) => (coachId ? 'yours' : 'starters') === group);
    if (wanted && shown.length === 0) return null;
    return (
      <Section key={group} title={t(`builder.${group}`)}>
        {shown.length === 0 ? (
          <Hint>{t('builder.noneYet')}</Hint>
        ) : (
          <ListCard>
            {shown.map((template) => (
              <ListRow
                key={template.id}
                title={template.title}
                detail={outlineFacts(template)}
                selected={template.id === selected}
                onPress={() => open(template.id)}
              />
            ))}
          </ListCard>
        )}
      </Section>
    );
  });
}

export function TemplatesScreen({ route }: ScreenProps<'Templates'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplates();
  const selected = useIsWide() ? route.params?.selected : undefined;
  const [search, setSearch] = useState('');
  const wanted = plain(search.trim());

  const list = (
    <Screen
      title={t('tabs.Templates')}
      actions={
        <Button
          compact
          icon="add"
          title={t('builder.newPlan')}
          onPress={() => navigation.navigate('Builder', { draftId: newId() })}
        />
      }
      pinned={
        <Input
          icon="search"
          label={t('builder.searchPlans')}
          placeholder={t('builder.searchPlans')}
          value={search}
          onChangeText={setSearch}
          autoCapitalize="none"
        />
      }
    >
      {!wanted && <DraftList />}
      <QueryState query={query}>
        {(templates) => <TemplateList {...{ templates, wanted, selected }} />}
      </QueryState>
    </Screen>
  );
  return (
    <ListAndDetail
      list={list}
      selected={route.params?.selected}
      detail={(id) => <TemplateDetail templateId={id} />}
      placeholder={
        <EmptyState
          icon="barbell-outline"
          title={t('builder.choosePlan')}
          text={t('builder.choosePlanText')}
        />
      }
    />
  );
}
