import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Dialog } from '@/components/ui/dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Hint } from '@/components/ui/text';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { photoDetailsSchema, POSES, type Pose } from '@/domain/body/photo';
import { refuseFuture } from '@/domain/records/definition';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';
import { pickPhoto, type PhotoSource } from '@/services/photo-picker';
import { CameraDenied } from './camera-denied';

const ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

export function AddPhotoDialog({
  pose,
  onAdded,
  onClose,
}: {
  pose: Pose;
  onAdded(pose: Pose): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { photos } = useAccount();
  const today = useToday();
  const [source, setSource] = useState<PhotoSource>('library');
  const [denied, setDenied] = useState(false);

  const form = useForm({
    initialValues: { pose, date: today },
    schema: photoDetailsSchema,
    rules: ({ date }) => refuseFuture(date, { today }),
    async onSubmit(details) {
      const picked = await pickPhoto(source);
      setDenied(picked === 'denied');
      if (!picked || picked === 'denied') return;
      await photos.add(details, picked.uri);
      toast({ text: t('photos.added') });
      onAdded(details.pose);
    },
  });

  const footer = (['library', 'camera'] as const).map((from) => (
    <Button
      grow
      key={from}
      variant={from === 'camera' ? 'primary' : 'secondary'}
      icon={ICONS[from]}
      title={t(`photos.${from}`)}
      busy={form.busy && source === from}
      onPress={() => {
        setSource(from);
        form.submit();
      }}
    />
  ));
  return (
    <Dialog title={t('photos.add')} onClose={onClose} footer={footer}>
      <ChooseOne
        {...form.field('pose')}
        look="pills"
        label={t('fields.pose')}
        options={POSES.map((value) => ({ value, title: t(`photos.pose.${value}`) }))}
      />
      <DateField {...form.field('date')} label={t('fields.date')} max={today} />
      {denied ? <CameraDenied /> : <Hint>{t('photos.tip')}</Hint>}
      <FormProblem form={form} />
    </Dialog>
  );
}
