import { MEGABYTE } from '@/domain/media';
import type { Exercise } from '@/domain/training/exercise';
import { round } from '@/domain/units/convert';
import { t } from './i18n';

export const equipmentOf = ({ equipment }: Exercise): string =>
  equipment.map((piece) => t(`training.equipment.${piece}`)).join(', ') || t('training.noEquipment');

/** Rounded up, so that a small file never reads as nothing. */
export function formatBytes(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  return t('library.megabytes', { value: round(megabytes, megabytes < 10 ? 1 : 0, 'up') });
}
