import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/context/toast';
import { templateDetailsSchema, type TemplateDetails } from '@/domain/training/template';
import { useForm } from '@/hooks/use-form';
import { newId } from '@/services/ids';
import { useTemplateWrites } from '../templates/use-template-writes';
import { TemplateTraits } from './template-traits';

const schema = templateDetailsSchema.pick({ title: true, level: true, focus: true, gentle: true });

/** Copies a member's plan, as it stands in the builder, and leaves hers as it is. */
export function SaveAsTemplateDialog({
  details,
  onClose,
}: {
  details: TemplateDetails;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const templates = useTemplateWrites();
  const [id] = useState(newId);
  const { title, level, focus, gentle } = details;
  const form = useForm({
    initialValues: { title, traits: { level, focus, gentle } },
    schema,
    prepare: (_input, values) => ({ title: values.title, ...values.traits }),
    async onSubmit(chosen) {
      await templates.put(id, { ...details, ...chosen });
      toast({ text: t('builder.templateSaved') });
      onClose();
    },
  });
  const { traits } = form.values;
  return (
    <FormDialog title={t('builder.saveAsTemplate')} form={form} onClose={onClose}>
      <TextField label={t('fields.title')} {...form.text('title')} />
      <TemplateTraits value={traits} onChange={(change) => form.set('traits', { ...traits, ...change })} />
      <FormProblem form={form} />
    </FormDialog>
  );
}
