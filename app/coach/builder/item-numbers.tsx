import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/theme';
import type { DraftItem, ItemNumber } from '@/domain/training/building/draft';
import { AS_TYPED, readTyped, showNumber, type Reading } from '@/domain/training/building/numbers';
import type { Exercise } from '@/domain/training/exercise';
import { planItemSchema } from '@/domain/training/plan';
import { useUnits } from '@/hooks/use-history';
import { titleOf } from '@/locales/prescription';
import { NumberBox } from './number-box';
import { effortScales, loadScale, numbersFor, SECONDS, suitsLargeUnit, type NamedScale } from './scales';

interface Props {
  item: DraftItem;
  exercise: Exercise | undefined;
  invalid: (string | undefined)[];
  autoFocus: boolean;
  onRead(field: ItemNumber, reading: Reading): void;
  onEnter(): void;
}

function Cell({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  return (
    <Column grow gap="xs" justify="flex-end" style={{ maxWidth: 96 }}>
      <Text aria-hidden center variant="caption" color="secondary">
        {caption}
      </Text>
      {children}
    </Column>
  );
}

export function ItemNumbers({ item, exercise, invalid, autoFocus, onRead, onEnter }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [isLarge, setIsLarge] = useState(() => suitsLargeUnit(item));
  const title = titleOf(exercise);
  const symbolOf = ({ symbol }: NamedScale): string => t(`units.symbol.${symbol}`);

  /** The number stays and its meaning changes: 20 s becomes 20 min. */
  function unitSwitch(field: ItemNumber, scale: NamedScale, other: NamedScale): ReactNode {
    function onPress(): void {
      setIsLarge(!isLarge);
      onRead(
        field,
        readTyped(
          item.unread?.[field]?.text ?? showNumber(item[field], scale),
          planItemSchema.shape[field],
          other,
        ),
      );
    }
    const label = t('builder.switchUnit', { unit: symbolOf(scale), other: symbolOf(other) });
    return (
      <Cell caption={t('builder.box.unit')}>
        <Button
          compact
          variant="secondary"
          title={symbolOf(scale)}
          label={t('builder.ofItem', { label, title })}
          onPress={onPress}
        />
      </Cell>
    );
  }

  return (
    <Row gap="sm" align="stretch">
      {numbersFor(exercise).map((field) => {
        const pair = effortScales(field, units);
        const [effort, other] = (isLarge ? pair?.reverse() : pair) ?? [];
        const scale =
          effort ?? (field === 'loadKg' ? loadScale(units) : field === 'restSec' ? SECONDS : undefined);
        const unit = scale && symbolOf(scale);
        const name = t(`fields.${field}`);
        const isHelp = field === 'loadKg' && exercise?.kind === 'assisted';
        return (
          <Fragment key={field}>
            <Cell caption={t(`builder.box.${isHelp ? 'help' : field}`, { unit })}>
              <NumberBox
                key={unit}
                label={t('builder.ofItem', {
                  label: unit ? t('common.inUnit', { label: name, unit }) : name,
                  title,
                })}
                placeholder={t('common.none')}
                value={item[field]}
                unread={item.unread?.[field]}
                invalid={invalid.includes(field)}
                schema={planItemSchema.shape[field]}
                scale={scale ?? AS_TYPED}
                autoFocus={autoFocus && field === 'sets'}
                onRead={(reading) => onRead(field, reading)}
                onSubmitEditing={onEnter}
                boxStyle={{ minHeight: layout.touchTarget }}
              />
            </Cell>
            {effort && other && unitSwitch(field, effort, other)}
          </Fragment>
        );
      })}
    </Row>
  );
}
