import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { useSubject, useSubjectState } from '@/context/subject';
import { newestFirst } from '@/domain/body/photo';
import { MINUTE_MS } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { useRecords } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { queuedPhotos, type Photo } from '@/store/photo-queue';
import { sameValues } from '@/store/selectors';

/** Newest first, with those that are still in the queue. */
export function usePhotos(): Photo[] {
  const queued = useSubjectState(({ drafts }) => queuedPhotos(drafts), sameValues);
  const saved = useRecords('progressPhoto');
  return [...byId<Photo>([...saved, ...queued]).values()].sort(newestFirst);
}

export function usePhotoUri(photo: Photo): UseQueryResult<string> {
  const { photos } = useAccount();
  const { isOwn } = useSubject();
  return useQuery({
    queryKey: ['photo', photo.id],
    queryFn: () => photos.open(photo, { isOwn }),
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
}

export const nameOf = ({ pose, date }: Photo): string =>
  t('photos.name', { pose: t(`photos.pose.${pose}`), date: formatDate(date, 'withYear') });
