import { MEGABYTE } from '@/domain/media';
import type { Exercise } from '@/domain/training/exercise';
import type { Clash } from '@/domain/training/suitability';
import { round } from '@/domain/units/convert';
import { t } from './i18n';

export const equipmentOf = ({ equipment }: Exercise): string =>
  equipment.map((piece) => t(`training.equipment.${piece}`)).join(', ') || t('training.noEquipment');

export const describeClash = (clash: Clash): string =>
  clash.type === 'joint'
    ? t('library.loadsJoint', { joint: t(`training.joint.${clash.joint}`).toLowerCase() })
    : t('library.needs', { equipment: t(`training.equipment.${clash.equipment}`).toLowerCase() });

/** Rounded up, so that a small file never reads as nothing. */
export function formatBytes(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  return t('library.megabytes', { value: round(megabytes, megabytes < 10 ? 1 : 0, 'up') });
}
