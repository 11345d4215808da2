import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { useToast } from '@/context/toast';
import { REPORT_REASONS, reportInputSchema, type Post, type ReportReason } from '@/domain/community';
import { useForm } from '@/hooks/use-form';
import { usePostWrites } from './use-posts';

export function ReportDialog({ post, onClose }: { post: Post; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const send = usePostWrites(post);
  const form = useForm({
    initialValues: { reason: undefined as ReportReason | undefined },
    schema: reportInputSchema,
    async onSubmit(report) {
      await send('POST', `/posts/${post.id}/reports`, report);
      toast({ text: t('communities.thanks') });
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('communities.reportTitle')}
      form={form}
      submitTitle={t('communities.report')}
      onClose={onClose}
    >
      <ChooseOne
        {...form.field('reason')}
        label={t('fields.reason')}
        hint={t('communities.reportText')}
        options={REPORT_REASONS.map((value) => ({ value, title: t(`communities.reason.${value}`) }))}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
