import type { Exercise } from '@/domain/training/exercise';

const moves = new Map<string | null, unknown>();

export const hasDemonstration = ({ slug }: Pick<Exercise, 'slug'>): boolean => moves.has(slug);
