import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { commentInputSchema } from '@/domain/community';
import { useForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-send';
import { newId } from '@/services/ids';

function OneComment({ postId, id, onSent }: { postId: string; id: string; onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const send = useSend(`posts/${postId}`);
  const form = useForm({
    initialValues: { body: '' },
    schema: commentInputSchema,
    prepare: (input) => ({ ...input, id }),
    onSubmit: (comment) => send('POST', `/posts/${postId}/comments`, comment).then(onSent),
  });
  const label = t('communities.addComment');
  return (
    <Column grow>
      <FormProblem form={form} />
      <Row gap="sm" align="flex-start">
        <TextField
          {...form.text('body')}
          grow
          hideLabel
          label={label}
          placeholder={label}
          enterKeyHint="send"
        />
        <Button title={t('communities.send')} busy={form.busy} onPress={form.submit} />
      </Row>
      <LeaveGuard unsaved={form.dirty} />
    </Column>
  );
}

/** A comment keeps its id until it is sent, so that trying again cannot add it twice. */
export function CommentForm({ postId }: { postId: string }): ReactNode {
  const [id, setId] = useState(newId);
  return <OneComment key={id} postId={postId} id={id} onSent={() => setId(newId())} />;
}
