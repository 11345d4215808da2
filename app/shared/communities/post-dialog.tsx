import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { radius } from '@/constants/theme';
import { useAccount, useMe } from '@/context/account';
import { postTextSchema, refuseEmptyPost } from '@/domain/community';
import { useForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-send';
import { newId } from '@/services/ids';
import { uploadPickedPhoto } from '@/services/upload-picked-photo';
import { PhotoSourceDialog } from '../photos/photo-source-dialog';
import { feedPath } from './use-posts';

const PREVIEW = { height: 160, borderRadius: radius.card };

export function PostDialog({ communityId, onClose }: { communityId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isMember = useMe().role === 'member';
  const { api } = useAccount();
  const send = useSend(`communities/${communityId}`);
  const [id] = useState(newId);
  const [picking, setPicking] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();
  const form = useForm({
    initialValues: { body: '' },
    schema: postTextSchema,
    async onSubmit({ body }) {
      refuseEmptyPost(body, photoUri);
      const imageKey = photoUri && (await uploadPickedPhoto(api, photoUri, 'postImage')).key;
      await send('POST', feedPath(communityId), { id, body, imageKey });
      onClose();
    },
  });

  return (
    <FormDialog
      title={t('communities.write')}
      form={{ ...form, dirty: form.dirty || photoUri !== undefined }}
      submitTitle={t('communities.post')}
      onClose={onClose}
    >
      <TextField
        {...form.text('body')}
        multiline
        autoFocus
        label={t('communities.yourPost')}
        hint={isMember ? t('communities.privacy') : undefined}
        onSubmitEditing={undefined}
      />
      {photoUri ? (
        <>
          <Image
            source={{ uri: photoUri }}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t('communities.photo')}
            style={PREVIEW}
          />
          <Button
            variant="quiet"
            title={t('communities.removePhoto')}
            onPress={() => setPhotoUri(undefined)}
          />
        </>
      ) : (
        <Button variant="add" title={t('communities.addPhoto')} onPress={() => setPicking(true)} />
      )}
      <FormProblem form={form} />
      {picking && (
        <PhotoSourceDialog
          onPicked={(uri) => {
            setPhotoUri(uri);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </FormDialog>
  );
}
