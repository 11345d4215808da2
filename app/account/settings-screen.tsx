import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card, ListCard } from '@/components/ui/card';
import { FormDialog } from '@/components/ui/form-dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useMe } from '@/context/account';
import { THEME_CHOICES, useTheme } from '@/context/theme';
import { useAction } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-history';
import { ProfileDialog } from './profile-dialog';
import { SignOutButton } from './sign-out-button';
import { StaffFields, useStaffForm } from './staff-form';
import { UnitSettings } from './unit-settings';
import { YourData } from './your-data';

function StaffProfileDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useStaffForm(onClose);
  return (
    <FormDialog title={t('account.profile')} form={form} onClose={onClose}>
      <StaffFields form={form} />
    </FormDialog>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, email, coach, hasPassword, specialty } = useMe();
  const { name } = useProfile();
  const theme = useTheme();
  const { run } = useAction();
  const [editing, setEditing] = useState(false);
  const EditProfile = role === 'member' ? ProfileDialog : StaffProfileDialog;

  return (
    <Screen title={t('account.settings')}>
      <Card>
        <Row gap="lg">
          <Avatar filled name={name} size={64} />
          <Column grow gap="none">
            <Text variant="heading">{name}</Text>
            <Hint>{email}</Hint>
          </Column>
        </Row>
      </Card>

      <ListCard>
        {role === 'member' && (
          <ListRow
            leading={<Icon name="people-outline" />}
            title={
              coach
                ? t('people.yourCoachIs', { name: coach.name ?? t('people.unnamedCoach') })
                : t('people.noCoach')
            }
            detail={
              coach
                ? coach.specialty
                  ? t(`people.specialty.${coach.specialty}`)
                  : undefined
                : t('people.noCoachText')
            }
          />
        )}
        {role === 'member' && (
          <ListRow
            leading={<Icon name="person-outline" />}
            title={t('account.profile')}
            detail={t('account.profileHint')}
            onPress={() => setEditing(true)}
          />
        )}
        {role !== 'admin' && (
          <ListRow
            leading={<Icon name="notifications-outline" />}
            title={t('common.reminders')}
            detail={t('reminders.summary', { context: role })}
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
        {role === 'member' ? (
          <ListRow
            leading={<Icon name="barbell-outline" />}
            title={t('intake.title')}
            detail={t('intake.summaryHint')}
            onPress={() => navigation.navigate('Intake')}
          />
        ) : (
          <ListRow
            leading={<Icon name="person-outline" />}
            title={t('account.profile')}
            detail={specialty ? t(`people.specialty.${specialty}`) : undefined}
            onPress={() => setEditing(true)}
          />
        )}
        {role === 'member' && (
          <ListRow
            leading={<Icon name="watch-outline" />}
            title={t('devices.title')}
            detail={t('devices.hint')}
            onPress={() => navigation.navigate('Devices')}
          />
        )}
        <ListRow
          leading={<Icon name="key-outline" />}
          title={t(hasPassword ? 'account.changePassword' : 'account.choosePassword')}
          onPress={() => navigation.navigate('Password')}
        />
      </ListCard>

      {role !== 'admin' && <UnitSettings />}

      <Section title={t('account.appearance')}>
        <Segmented
          label={t('account.appearance')}
          options={THEME_CHOICES.map((value) => ({ value, title: t(`account.theme.${value}`) }))}
          value={theme.choice}
          onChange={(choice) => run(() => theme.choose(choice))}
        />
      </Section>

      <SignOutButton />
      <YourData />
      {editing && <EditProfile onClose={() => setEditing(false)} />}
    </Screen>
  );
}
