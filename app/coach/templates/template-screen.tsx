import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutlinePreview } from '@/components/training/outline-preview';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useToast } from '@/context/toast';
import type { Template } from '@/domain/training/template';
import { useAction } from '@/hooks/use-action';
import { useTemplates } from '@/hooks/use-server-data';
import { outlineFacts } from '@/locales/fitting';
import { newId } from '@/services/ids';
import { ErrorState, QueryState } from '@/components/ui/states';
import { useOpenTemplate } from './use-open-template';
import { useTemplateWrites } from './use-template-writes';

function DeleteButton({ template: { id, title } }: { template: Template }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const open = useOpenTemplate();
  const templates = useTemplateWrites();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    // The dialog would cover the message about a failure.
    await templates.remove(id).finally(() => setAsking(false));
    toast({ text: t('builder.deleted') });
    open();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          destructive
          title={t('builder.deleteTitle', { title })}
          text={t('builder.deleteText')}
          confirmTitle={t('common.delete')}
          busy={busy}
          onConfirm={() => run(remove)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function TemplateDetail({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === templateId);
  if (!template) {
    return (
      <Screen centered>
        <QueryState query={query}>{() => <ErrorState problem={{ code: 'notFound' }} />}</QueryState>
      </Screen>
    );
  }

  const isOwn = template.coachId !== null;
  const copy = (): void => navigation.navigate('Builder', { templateId, draftId: newId() });
  const edit = (): void => navigation.navigate('Builder', { templateId });
  return (
    <Screen
      title={template.title}
      subtitle={outlineFacts(template)}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            title={t(isOwn ? 'common.edit' : 'builder.copyAndEdit')}
            onPress={isOwn ? edit : copy}
          />
          <Button
            grow
            title={t('builder.assign')}
            onPress={() => navigation.navigate('Assign', { templateId })}
          />
        </>
      }
    >
      <Column>
        <Row gap="none">
          <Column grow>
            <Chips>
              {!isOwn && <Chip tone="accent" text={t('builder.starter')} />}
              <Chip text={t(`training.level.${template.level}`)} />
              <Chip text={t(`builder.focus.${template.focus}`)} />
              {template.gentle && <Chip tone="success" text={t('builder.gentle')} />}
            </Chips>
          </Column>
          {isOwn && (
            <>
              <IconButton
                icon="copy-outline"
                color="secondary"
                label={t('builder.copyAndEdit')}
                onPress={copy}
              />
              <DeleteButton template={template} />
            </>
          )}
        </Row>
        {template.description ? <Text color="secondary">{template.description}</Text> : null}
      </Column>
      <OutlinePreview outline={template} />
    </Screen>
  );
}

export const TemplateScreen = ({ route }: ScreenProps<'Template'>): ReactNode => (
  <TemplateDetail templateId={route.params.templateId} />
);
