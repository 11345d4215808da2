import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { problemIn, type Problem } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { Button } from './button';
import { IconDisc, type IconName } from './icon';
import { Column } from './stack';
import { Hint, Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: { title: string; onPress(): void };
}

export function EmptyState({ icon, title, text, action }: EmptyProps): ReactNode {
  return (
    <Column testID="empty" align="center" style={{ paddingVertical: space.xl, paddingHorizontal: space.sm }}>
      <IconDisc name={icon} size={56} />
      <Column gap="xs" style={{ maxWidth: 380 }}>
        <Text center variant="heading">
          {title}
        </Text>
        {text ? <Hint center>{text}</Hint> : null}
      </Column>
      {action && <Button {...action} compact />}
    </Column>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={{ padding: space.xxl }}
    />
  );
}

export function ErrorState({ problem, onRetry }: { problem: Problem; onRetry?(): void }): ReactNode {
  const { t } = useTranslation();
  const offline = problem.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={describeProblem(problem)}
      text={offline ? t('common.checkConnection') : undefined}
      action={
        onRetry && problem.code !== 'notFound' ? { title: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}

interface QueryProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows the last copy of a query's data where there is one, and otherwise why there is none. */
export function QueryState<Data>({ query, children }: QueryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingState />;
  return <ErrorState problem={problemIn(query.error)} onRetry={query.refetch} />;
}
