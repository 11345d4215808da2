import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { useAccount, useMe } from '@/context/account';
import { themedStyles } from '@/context/theme';
import { useRun } from '@/hooks/use-action';
import { describeProblem } from '@/locales/describe-problem';
import { SentPhoto } from '../photos/sent-photo';
import type { Line } from './lines';

const MARKS = {
  pending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const;

export function Bubble({ line: { id, body, image, status, problem, time } }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat } = useAccount();
  const run = useRun();
  const isMember = useMe().role === 'member';
  const ink = problem ? 'danger' : 'secondary';
  return (
    <Column gap="xs" align={status ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, status ? styles.own : styles.theirs, image && styles.withImage]}>
        {image && <SentPhoto isOwn={isMember} id={id} storageKey={image.storageKey} />}
        {body && (
          <Text selectable color={status ? 'onAccent' : 'text'} style={styles.body}>
            {body}
          </Text>
        )}
      </View>
      <Row gap="xs" style={styles.facts}>
        {time && (
          <Text variant="caption" color="secondary">
            {time}
          </Text>
        )}
        {status && <Icon name={MARKS[status]} size={14} color={status === 'read' ? 'accentText' : ink} />}
        {status && (
          <Text variant="caption" color={ink}>
            {t(`chat.status.${status}`)}
          </Text>
        )}
      </Row>
      {problem && (
        <Row wrap gap="none" justify="flex-end">
          <Text role="alert" variant="small" color="danger">
            {describeProblem(problem)}
          </Text>
          <Button
            compact
            variant="quiet"
            title={t('common.retry')}
            onPress={() => run(() => chat.retry(id))}
          />
          <Button
            compact
            variant="quiet"
            title={t('sync.discard')}
            onPress={() => run(() => chat.discard(id))}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: '84%', padding: space.xs, borderRadius: radius.large, borderWidth: 1 },
  own: { backgroundColor: colors.accent, borderColor: colors.accent, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colors.card,
    borderColor: colors.borderStrong,
    borderBottomLeftRadius: space.xs,
  },
  withImage: { width: 260 },
  body: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  facts: { paddingHorizontal: space.xs },
}));
