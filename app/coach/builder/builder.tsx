import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import type { TemplateDetails } from '@/domain/training/template';
import { facts } from '@/locales/prescription';
import { ClashList } from './clash-list';
import { PlanDetails } from './plan-details';
import { SaveAsTemplateDialog } from './save-as-template-dialog';
import type { Source } from './source';
import { TwoPanes } from './two-panes';
import { EditorContext, useNewEditor } from './use-editor';
import { useSave } from './use-save';
import { useShortcuts } from './use-shortcuts';
import { WeekCards } from './week-cards';

// The side bar, seven cells that a finger can hit, and a row of five boxes.
const TWO_PANES_FROM = 1160;

export function Builder({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  const hasTwoPanes = useWindowDimensions().width >= TWO_PANES_FROM;
  const editor = useNewEditor(source);
  const saving = useSave(editor);
  const [asTemplate, setAsTemplate] = useState<TemplateDetails>();
  const { member, live, ownTemplateId } = source;
  const { undo, redo, day, select, keeping, discardRestored } = editor;
  useShortcuts({
    undo,
    redo,
    save: saving.submit,
    nextDay: () => select(day + 1),
    previousDay: () => select(day - 1),
  });

  const save = (
    <Button
      compact={hasTwoPanes}
      grow={!hasTwoPanes}
      title={t(live ? 'builder.saveChanges' : member ? 'builder.saveAndAssign' : 'builder.saveTemplate')}
      busy={saving.busy}
      onPress={saving.submit}
    />
  );
  const saveAsTemplate = live && (
    <Button
      compact
      variant="secondary"
      title={t('builder.saveAsTemplate')}
      onPress={() => setAsTemplate(saving.checked())}
    />
  );
  const actions = (
    <Row gap={hasTwoPanes ? 'sm' : 'none'}>
      <IconButton icon="arrow-undo" label={t('common.undo')} disabled={!undo} onPress={() => undo?.()} />
      <IconButton icon="arrow-redo" label={t('builder.redo')} disabled={!redo} onPress={() => redo?.()} />
      {hasTwoPanes && saveAsTemplate}
      {hasTwoPanes && save}
    </Row>
  );
  const top = (
    <>
      {discardRestored && keeping.state === 'kept' && (
        <Notice
          tone="accent"
          text={t('builder.restored')}
          action={{ title: t('builder.discard'), onPress: discardRestored }}
        />
      )}
      <PlanDetails tried={saving.tried} autoFocus={hasTwoPanes} />
      <ClashList />
    </>
  );
  const alert = saving.failure ? (
    <FormProblem form={saving} />
  ) : (
    keeping.state === 'failed' && <Notice tone="danger" text={t('builder.draftNotKept')} />
  );

  return (
    // An edit made while the save is on its way would be in neither the plan nor the draft.
    <EditorContext value={saving.busy ? { ...editor, change: () => undefined } : editor}>
      <Screen
        title={t(live ? 'builder.editPlan' : ownTemplateId ? 'builder.editTemplate' : 'builder.newPlan')}
        subtitle={facts(
          member && t('builder.forMember', { name: member.name }),
          keeping.state === 'kept' && t('builder.draftKept'),
        )}
        width={hasTwoPanes ? 'wideColumn' : 'column'}
        scrolls={!hasTwoPanes}
        actions={actions}
        pinned={alert}
        footer={!hasTwoPanes && save}
      >
        {hasTwoPanes ? (
          <TwoPanes>{top}</TwoPanes>
        ) : (
          <>
            {top}
            <WeekCards failure={saving.failure} />
            {saveAsTemplate}
          </>
        )}
        {asTemplate && <SaveAsTemplateDialog details={asTemplate} onClose={() => setAsTemplate(undefined)} />}
      </Screen>
    </EditorContext>
  );
}
