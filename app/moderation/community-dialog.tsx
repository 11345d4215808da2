import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { communityInputSchema, type Community } from '@/domain/community';
import { useForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-send';
import { newId } from '@/services/ids';

export function CommunityDialog({
  community,
  onClose,
}: {
  community?: Community;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const send = useSend('communities', 'moderation');
  const [path] = useState(() => `/communities/${community?.id ?? newId()}`);
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    initialValues: { name: community?.name ?? '', description: community?.description ?? '' },
    schema: communityInputSchema,
    onSubmit: (input) => send('PUT', path, input).then(onClose),
  });
  return (
    <FormDialog title={t(community ? 'moderation.edit' : 'moderation.add')} form={form} onClose={onClose}>
      <TextField {...form.text('name')} label={t('fields.name')} autoFocus={!community} />
      <TextField
        {...form.text('description')}
        multiline
        label={t('fields.description')}
        onSubmitEditing={undefined}
      />
      <FormProblem form={form} />
      {community && (
        <Button compact variant="danger" title={t('moderation.delete')} onPress={() => setDeleting(true)} />
      )}
      {community && deleting && (
        <ConfirmAction
          destructive
          title={t('moderation.deleteTitle', { name: community.name })}
          text={t('moderation.deleteText')}
          confirmTitle={t('common.delete')}
          task={() => send('DELETE', path).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormDialog>
  );
}
