import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Medal } from '@/components/badges/medal';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useAccount } from '@/context/account';
import type { Tier } from '@/domain/badges/badge';
import type { Reach } from '@/domain/badges/editing';
import type { Measure, Rule } from '@/domain/badges/rule';
import { problemIn } from '@/domain/problem';
import { useUnits } from '@/hooks/use-history';
import { describeRule } from '@/locales/badges';
import { describeProblem } from '@/locales/describe-problem';

function WouldEarn({ rule: { measure, atLeast } }: { rule: Rule }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { data, error } = useQuery({
    queryKey: ['admin', 'badge-reach', measure, atLeast],
    queryFn: () => api.request<Reach>('GET', `/admin/badge-reach?measure=${measure}&atLeast=${atLeast}`),
    gcTime: 0,
  });
  if (!data) return error ? describeProblem(problemIn(error)) : t('badges.admin.counting');
  return t('badges.admin.wouldEarn', {
    wouldEarn: data.wouldEarn,
    members: t('badges.admin.members', { count: data.members }),
  });
}

interface Props {
  title: string;
  tier: Tier;
  measure: Measure;
  /** Undefined while what is typed is not a valid rule. */
  rule: Rule | undefined;
  /** Given once the rule is fixed, when a forecast has no use. */
  holders?: number;
}

export function BadgePreview({ title, tier, measure, rule, holders }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Card>
      <Row gap="lg">
        <Medal badge={{ tier, rule: { measure } }} size={88} />
        <Column grow gap="xs">
          <Text variant="heading" color={title ? 'text' : 'secondary'}>
            {title || t('badges.admin.untitled')}
          </Text>
          <Hint>{rule ? describeRule(rule, units) : t('badges.admin.needsRule')}</Hint>
          <Text bold variant="small" color="accentText" role="status">
            {holders === undefined
              ? rule && <WouldEarn rule={rule} />
              : t('badges.admin.holders', { count: holders })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
