import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Hint } from '@/components/ui/text';
import { MAX_FILE_MB, type FileReport } from '@/domain/imports/files';
import { isPassing } from '@/domain/problem';
import { useRun } from '@/hooks/use-action';
import { describeProblem } from '@/locales/describe-problem';
import { FileQuestion } from './file-question';
import { FileReportView } from './file-report';
import { UndoImportButton } from './undo-import-button';
import { useFileImport, type FileImportFlow } from './use-file-import';

const KINDS = [
  ['workoutLog', 'barbell-outline'],
  ['measurement', 'scale-outline'],
  ['mealEntry', 'restaurant-outline'],
] as const;

const changesAnything = ({ added, updated }: FileReport): boolean => added + updated > 0;

function Formats(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        {KINDS.map(([type, icon]) => (
          <ListRow
            key={type}
            leading={<IconDisc name={icon} />}
            title={t(`devices.formats.${type}.title`)}
            detail={t(`devices.formats.${type}.from`)}
          />
        ))}
      </ListCard>
      <Hint>{t('devices.chooseText', { max: MAX_FILE_MB })}</Hint>
    </>
  );
}

function Body({ step, send }: FileImportFlow): ReactNode {
  const { t } = useTranslation();
  switch (step.name) {
    case 'choosing':
      return <Formats />;
    case 'sending': {
      const label = t(step.preview ? 'devices.reading' : 'devices.importing');
      return (
        <Card>
          <Hint tabular>{t('library.progress', { label, percent: Math.floor(step.fraction * 100) })}</Hint>
          <ProgressBar label={label} percent={step.fraction * 100} />
        </Card>
      );
    }
    case 'asking':
      return (
        <FileQuestion
          question={step.question}
          onAnswer={(answer) => send({ ...step, answers: { ...step.answers, ...answer } })}
        />
      );
    case 'failed': {
      const retry = isPassing(step.problem)
        ? { title: t('common.retry'), onPress: () => send(step) }
        : undefined;
      return (
        <>
          <Notice tone="danger" text={describeProblem(step.problem)} action={retry} />
          {!retry && <Formats />}
        </>
      );
    }
    case 'reported':
      return (
        <>
          {!changesAnything(step.report) && <Notice text={t('devices.nothingNew')} />}
          {step.report.importId && <Notice tone="success" text={t('devices.imported')} />}
          <FileReportView report={step.report} preview={step.preview} />
        </>
      );
  }
}

function Footer({ step, choose, send, reset }: FileImportFlow): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const cancel = <Button grow variant="secondary" title={t('common.cancel')} onPress={reset} />;

  if (step.name === 'sending' || step.name === 'asking') return cancel;
  if (step.name !== 'reported' || !changesAnything(step.report)) {
    const title = t(step.name === 'choosing' ? 'devices.chooseFile' : 'devices.chooseAnother');
    return <Button grow title={title} onPress={() => run(choose)} />;
  }
  const { importId, format } = step.report;
  return importId ? (
    <>
      <UndoImportButton importId={importId} format={format} onUndone={reset} />
      <Button
        grow
        title={t('common.done')}
        onPress={() => navigation.dispatch(StackActions.popTo('Devices'))}
      />
    </>
  ) : (
    <>
      {cancel}
      <Button grow title={t('devices.import')} onPress={() => send({ ...step, preview: false })} />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useFileImport();
  const { step } = flow;
  // Once the server has the file, there is only Undo.
  const isSaving = step.name === 'sending' && !step.preview;
  return (
    <Screen
      title={t('devices.importFile')}
      subtitle={step.name === 'choosing' ? undefined : step.file.name}
      scrollKey={step.name}
      footer={!isSaving && <Footer {...flow} />}
    >
      <Body {...flow} />
    </Screen>
  );
}
