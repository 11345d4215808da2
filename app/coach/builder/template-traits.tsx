import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { LEVELS } from '@/domain/training/exercise';
import { FOCUSES, type TemplateDetails } from '@/domain/training/template';
import { Toggle } from './toggle';

type Traits = Pick<TemplateDetails, 'level' | 'focus' | 'gentle'>;

/** What suggestions go by, when they match a template to a member. */
export function TemplateTraits({
  value,
  onChange,
}: {
  value: Traits;
  onChange(change: Partial<Traits>): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChooseOne
        look="pills"
        label={t('builder.level')}
        options={LEVELS.map((level) => ({ value: level, title: t(`training.level.${level}`) }))}
        value={value.level}
        onChange={(level) => onChange({ level })}
      />
      <ChooseOne
        look="pills"
        label={t('builder.focusLabel')}
        options={FOCUSES.map((focus) => ({ value: focus, title: t(`builder.focus.${focus}`) }))}
        value={value.focus}
        onChange={(focus) => onChange({ focus })}
      />
      <Toggle
        title={t('builder.gentle')}
        detail={t('builder.gentleText')}
        value={value.gentle}
        onChange={(gentle) => onChange({ gentle })}
      />
    </>
  );
}
