import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VIDEO_MB, MAX_VIDEO_MINUTES } from '@/domain/media';
import type { Exercise } from '@/domain/training/exercise';
import { formatDuration } from '@/locales/amounts';
import { formatBytes } from '@/locales/library';
import { facts } from '@/locales/prescription';
import { useSaveExercise } from './use-save-exercise';
import { VideoUploader } from './video-uploader';

export function VideoTools({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const { id, videoUrl, videoBytes, durationSec } = exercise;
  const save = useSaveExercise();
  return (
    <VideoUploader
      purpose="exerciseVideo"
      hasVideo={videoUrl !== null}
      summary={
        videoUrl
          ? facts(t('library.video'), formatDuration(durationSec ?? 0), formatBytes(videoBytes ?? 0))
          : t('library.noVideo')
      }
      limits={{ megabytes: MAX_VIDEO_MB, minutes: MAX_VIDEO_MINUTES }}
      uploadedText={t('library.uploaded')}
      removalText={t('library.removeVideoText')}
      setKey={(key) => save('PUT', `/${id}/video`, { key })}
    />
  );
}
