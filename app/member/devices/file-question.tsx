import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Hint } from '@/components/ui/text';
import { DATE_ORDERS, type FileAnswers } from '@/domain/imports/files';
import { LOAD_UNITS } from '@/domain/units/convert';
import type { Question } from './use-file-import';

const CHOICES = { unit: LOAD_UNITS, dateOrder: DATE_ORDERS };

/** Nothing is chosen for her, since a wrong guess would be misread in silence. */
export function FileQuestion({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: FileAnswers): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t(`devices.${question}.question`)}>
      <Hint>{t(`devices.${question}.hint`)}</Hint>
      <ListCard>
        {CHOICES[question].map((choice) => (
          <ListRow
            key={choice}
            title={t(`devices.answer.${choice}`)}
            detail={t(`devices.answer.${choice}Detail`)}
            onPress={() => onAnswer({ [question]: choice })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
