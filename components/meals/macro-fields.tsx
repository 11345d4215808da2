import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fromKeys } from '@/domain/collections';
import { MACROS, type Macro } from '@/domain/nutrition/food';
import type { Form } from '@/hooks/use-form';
import { FieldError } from '../ui/field';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { Input } from '../ui/text-field';

type Typed = Record<Macro, string>;

export const typeMacros = (held?: Partial<Record<Macro, number | null>>): Typed =>
  fromKeys(MACROS, (macro) => String(held?.[macro] ?? ''));

/** Three narrow boxes, so an error goes under the whole row. */
export function MacroFields({ form, hint }: { form: Pick<Form<Typed>, 'text'>; hint: string }): ReactNode {
  const { t } = useTranslation();
  const firstError = MACROS.map((macro) => form.text(macro).error).find(Boolean);
  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-end">
        {MACROS.map((macro) => {
          const { error, ...input } = form.text(macro);
          return (
            <Column key={macro} grow gap="sm">
              <Text bold variant="small">
                {t(`fields.${macro}`)}
              </Text>
              <Input
                {...input}
                label={t(`fields.${macro}`)}
                invalid={Boolean(error)}
                suffix={t('units.symbol.g')}
                inputMode="decimal"
                selectTextOnFocus
              />
            </Column>
          );
        })}
      </Row>
      {firstError ? <FieldError text={firstError} /> : <Hint>{hint}</Hint>}
    </Column>
  );
}
