import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import type { ServiceInfo } from '@/domain/people/account';
import { useAction } from '@/hooks/use-action';
import { useServiceInfo } from '@/hooks/use-server-data';
import { useSession } from '@/hooks/use-session';
import { http } from '@/services/api';
import { session } from '@/store/session';
import { AuthFrame } from './auth-frame';

const PROMISES = [
  { key: 'plan', icon: 'barbell' },
  { key: 'progress', icon: 'trending-down' },
  { key: 'offline', icon: 'cloud-done' },
] as const;

function DemoPeople({ password, people }: NonNullable<ServiceInfo['demo']>): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const enter = (email: string): void =>
    run(async () => session.signIn(await http('POST', '/auth/login', { email, password })));
  return (
    <Section title={t('auth.demoTitle')}>
      <ListCard>
        {people.map(({ email, name, story }) => (
          <ListRow
            key={email}
            leading={<Avatar name={name} />}
            title={name}
            detail={story}
            onPress={() => enter(email)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const demo = useServiceInfo()?.demo;
  const current = useSession();
  return (
    <AuthFrame title={t('auth.welcomeTitle')} text={t('auth.welcomeText')}>
      {current.status === 'signedOut' && current.reason && (
        <Notice tone="accent" text={t(`auth.${current.reason}`)} />
      )}
      {!demo && (
        <ListCard>
          {PROMISES.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconDisc name={icon} />}
              title={t(`auth.promise.${key}.title`)}
              detail={t(`auth.promise.${key}.text`)}
            />
          ))}
        </ListCard>
      )}
      <Column>
        <Button title={t('auth.getStarted')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="secondary"
          title={t('auth.haveAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
      {demo && <DemoPeople {...demo} />}
    </AuthFrame>
  );
}
