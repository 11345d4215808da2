import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon, IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { onboardingSchema } from '@/domain/people/onboarding';
import { hasProblem } from '@/domain/problem';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { deviceTimeZone } from '@/services/device-zone';
import { healthSource } from '@/services/health-source';
import { notifier } from '@/services/notifier';
import type { Permission } from '@/services/notifier-types';
import { StepFrame } from './step-frame';
import { useAnswers } from './use-answers';

interface RowProps {
  name: 'notifications' | 'health';
  icon: IconName;
  ask(): Promise<Permission>;
  onAnswered(): void;
}

function PermissionRow({ name, icon, ask, onAnswered }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const [answer, setAnswer] = useState<Permission>();
  const title = t(`onboarding.permissions.${name}.title`);
  const allow = (): void => run(() => ask().then(setAnswer).then(onAnswered));
  return (
    <ListRow
      leading={<IconDisc name={icon} />}
      title={title}
      detail={t(`onboarding.permissions.${name}.${answer ?? 'why'}`)}
      trailing={answer === 'granted' && <Icon name="checkmark-circle" size={24} color="success" />}
      action={
        !answer && (
          <Button
            compact
            variant="secondary"
            title={t('onboarding.permissions.allow')}
            label={t('onboarding.permissions.allowNamed', { title })}
            busy={busy}
            onPress={allow}
            style={{ marginRight: space.sm }}
          />
        )
      }
    />
  );
}

export function PermissionsStep(): ReactNode {
  const { t } = useTranslation();
  const { api, store, queries } = useAccount();
  const { answers, units } = useAnswers();
  const [answered, setAnswered] = useState(false);
  const form = useForm({
    initialValues: {},
    schema: onboardingSchema,
    units,
    prepare: () => ({ ...answers, timeZone: deviceTimeZone() }),
    async onSubmit(body) {
      await api.request('POST', '/me/onboarding', body).catch((error: unknown) => {
        // An earlier try got through, though its reply did not.
        if (!hasProblem(error, 'alreadyOnboarded')) throw error;
      });
      await store.sync();
      await queries.refetchQueries({ queryKey: ['me'] }, { throwOnError: true });
      await store.changeDraft('onboarding', () => undefined);
    },
  });

  return (
    <StepFrame
      step="permissions"
      form={form}
      nextTitle={t(answered ? 'onboarding.finish' : 'onboarding.skipAndFinish')}
    >
      <ListCard>
        <PermissionRow
          name="notifications"
          icon="notifications"
          ask={notifier.register}
          onAnswered={() => setAnswered(true)}
        />
        <PermissionRow
          name="health"
          icon="heart"
          ask={healthSource.requestAccess}
          onAnswered={() => setAnswered(true)}
        />
      </ListCard>
      <Notice icon="medkit" title={t('onboarding.doctorTitle')} text={t('onboarding.doctorText')} />
    </StepFrame>
  );
}
