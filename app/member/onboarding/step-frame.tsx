import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { StepBars } from '@/components/ui/step-bars';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { ScreenChrome } from '@/context/screen-chrome';
import { SignOutButton } from '../../account/sign-out-button';

const STEPS = ['units', 'about', 'goal', 'permissions'] as const;

interface Props {
  step: (typeof STEPS)[number];
  form: ComponentProps<typeof FormProblem>['form'] & { busy: boolean };
  nextTitle?: string;
  children: ReactNode;
}

export function StepFrame({ step, form, nextTitle, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const number = STEPS.indexOf(step) + 1;
  const footer = (
    <>
      {number === 1 ? (
        <SignOutButton />
      ) : (
        <Button
          variant="secondary"
          icon="arrow-back"
          title={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Button grow title={nextTitle ?? t('common.next')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    // Back is at the foot here, so the usual arrow is left out.
    <ScreenChrome value={{}}>
      <Screen width="narrowColumn" footer={footer}>
        <Column gap="xxl" style={{ paddingTop: space.xxl }}>
          <StepBars step={number} total={STEPS.length} />
          <Column gap="sm">
            <Text variant="title" role="heading" aria-level={1}>
              {t(`onboarding.${step}.title`)}
            </Text>
            <Text color="secondary">{t(`onboarding.${step}.text`)}</Text>
          </Column>
        </Column>
        {children}
        <FormProblem form={form} />
      </Screen>
    </ScreenChrome>
  );
}
