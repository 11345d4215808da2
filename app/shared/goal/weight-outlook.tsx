import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyChartCard } from '@/components/body/body-chart-card';
import { WeightNotes } from '@/components/goals/weight-notes';
import { Card, ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Hint, Text } from '@/components/ui/text';
import { dateOfDay } from '@/domain/calendar';
import { milestonesOf } from '@/domain/goals/milestones';
import { outlookOf, type Outlook } from '@/domain/goals/outlook';
import { MAINTENANCE_BAND_KG } from '@/domain/goals/progress';
import { GOAL_EVIDENCE, readingsFor } from '@/domain/goals/readings';
import { useDailyWeights, type TrackedGoal } from '@/hooks/use-goals';
import { useHistory, useUnits, useVoice } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatChange, formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';

function ForecastCard({
  goal,
  outlook: { pace, forecast, standing },
}: {
  goal: TrackedGoal;
  outlook: Outlook;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const voice = useVoice();
  const [soonest = 0, , latest = 0] = forecast?.weeks.map((weeks) => Math.max(1, Math.round(weeks))) ?? [];

  function answer(): [headline: string, detail: string] {
    if (!pace.fit) {
      const words = { count: pace.weighInsNeeded, date: formatDate(pace.notBefore, 'short') };
      return [
        t('goals.tooEarly'),
        t(pace.notBefore > today ? 'goals.needsMoreBy' : 'goals.needsMore', words),
      ];
    }
    if (!forecast) return [t('goals.noForecast'), t('goals.noForecastText')];
    const dates = {
      from: formatDate(forecast.earliest, 'withYear'),
      to: formatDate(forecast.latest, 'withYear'),
    };
    return [
      t(soonest === latest ? 'goals.inAbout' : 'goals.inWeeks', { soonest, count: latest }),
      t('goals.forecastText', dates),
    ];
  }

  const [headline, detail] = answer();
  return (
    <Card gap="sm">
      <Column gap="xs">
        <Text bold variant="small" color="accentText">
          {t('goals.when', voice)}
        </Text>
        <Text variant="figure">{headline}</Text>
        <Hint>{detail}</Hint>
      </Column>
      {goal.deadline && (
        <Row wrap gap="sm">
          {standing && (
            <Chip
              tone={standing === 'ahead' || standing === 'on' ? 'success' : 'neutral'}
              text={t(`goals.standing.${standing}`)}
            />
          )}
          <Hint>{t('goals.deadlineOn', { date: formatDate(goal.deadline, 'full') })}</Hint>
        </Row>
      )}
    </Card>
  );
}

function Milestones({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const weighIns = readingsFor(goal, useHistory(GOAL_EVIDENCE), useToday()).past.filter(
    ({ date }) => date >= goal.startDate,
  );
  const milestones = milestonesOf(goal, units.body, weighIns);
  const next = goal.status === 'active' ? milestones.find(({ reachedOn }) => !reachedOn) : undefined;
  return (
    <Section title={t('goals.milestones')}>
      {next && (
        <Card current gap="none">
          <Hint>{t('goals.nextMilestone')}</Hint>
          <Row justify="space-between">
            <Text variant="title">{formatWeight(next.kg, units)}</Text>
            <Text bold color="accentText">
              {t('goals.toGo', { amount: formatWeight(Math.abs(next.kg - goal.current), units) })}
            </Text>
          </Row>
        </Card>
      )}
      <ListCard>
        {milestones.map(({ kg, reachedOn }) => (
          <ListRow
            key={kg}
            leading={
              <Icon
                name={reachedOn ? 'checkmark-circle' : 'flag-outline'}
                size={24}
                color={reachedOn ? 'success' : 'outline'}
              />
            }
            title={formatWeight(kg, units)}
            trailing={
              reachedOn && <Hint>{t('goals.reachedOn', { date: formatDate(reachedOn, 'short') })}</Hint>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Is it working, and when will she get there? */
export function WeightOutlook({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const weights = useDailyWeights();
  const outlook = outlookOf(goal, weights, useToday());
  const { trendKg, pace, forecast } = outlook;
  const isActive = goal.status === 'active';
  const latest = weights.at(-1);
  const change = pace.fit && formatChange(pace.fit.kgAWeek, (kg) => formatWeight(kg, units));
  const isSteady = change === t('history.same');
  const ahead = isActive && pace.fit && forecast ? { fit: pace.fit, weeks: forecast.weeks[1] } : undefined;

  return (
    <>
      {isActive && <WeightNotes />}
      {isActive && !goal.maintains && <ForecastCard goal={goal} outlook={outlook} />}
      <BodyChartCard
        kind="weight"
        target={goal.target}
        band={goal.maintains ? MAINTENANCE_BAND_KG : undefined}
        forecast={ahead}
      />
      {isActive && latest && trendKg !== undefined && (
        <StatTiles>
          <StatTile
            label={t('body.onTheScale')}
            value={formatWeight(latest.kg, units)}
            detail={formatDate(dateOfDay(latest.day), 'short')}
          />
          <StatTile
            edge="coral"
            label={t('body.trend')}
            value={formatWeight(trendKg, units)}
            detail={t('body.trendHint')}
          />
          <StatTile
            edge="teal"
            label={t('goals.pace')}
            value={isSteady ? t('goals.steady') : (change ?? t('common.none'))}
            detail={t(!change ? 'goals.noPaceYet' : isSteady ? 'goals.lastFourWeeks' : 'history.aWeek')}
          />
        </StatTiles>
      )}
      {!goal.maintains && <Milestones goal={goal} />}
    </>
  );
}
