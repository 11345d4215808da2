import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { commentInputSchema } from '@/domain/training/workout-comment';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { memberKey } from '@/store/stay-fresh';

function CommentDialog({
  logId,
  body,
  onClose,
}: {
  logId: string;
  body: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { api, queries } = useAccount();
  const { userId } = useSubject();
  const form = useForm({
    initialValues: { body },
    schema: commentInputSchema,
    async onSubmit(comment) {
      await api.request('PUT', `/members/${userId}/workouts/${logId}/comment`, comment);
      await queries.invalidateQueries({ queryKey: memberKey(userId) });
      onClose();
    },
  });
  return (
    <FormDialog title={t('history.commentTitle')} form={form} onClose={onClose}>
      <TextField
        {...form.text('body')}
        onSubmitEditing={undefined}
        autoFocus
        multiline
        label={t('fields.body')}
        hint={t(body ? 'history.clearToRemove' : 'history.commentHint')}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}

/** The member reads it, and her coach writes it. */
export function CoachComment({ logId }: { logId: string }): ReactNode {
  const { t } = useTranslation();
  const { isOwn } = useSubject();
  const comment = useRecords('workoutComment').find(({ workoutLogId }) => workoutLogId === logId);
  const [writing, setWriting] = useState(false);
  const write = (): void => setWriting(true);
  return (
    <>
      {comment && (
        <Notice
          tone="accent"
          icon="chatbubble-ellipses"
          title={comment.authorName}
          text={comment.body}
          action={isOwn ? undefined : { title: t('common.edit'), onPress: write }}
        />
      )}
      {!comment && !isOwn && <Button variant="add" title={t('history.addComment')} onPress={write} />}
      {writing && (
        <CommentDialog logId={logId} body={comment?.body ?? ''} onClose={() => setWriting(false)} />
      )}
    </>
  );
}
