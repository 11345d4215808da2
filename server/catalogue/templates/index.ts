import type { Template } from '@/domain/training/template';
import { bands } from './bands';
import { barbell } from './barbell';
import { bodyweight } from './bodyweight';
import { chairStrength } from './chair-strength';
import { dumbbellSupersets } from './dumbbell-supersets';
import { firstMonth } from './first-month';
import { gymFullBody } from './gym-full-body';
import { homeDumbbells } from './home-dumbbells';
import { lowImpact } from './low-impact';
import { menopause } from './menopause';
import { walking } from './walking';

export const starterTemplates: Template[] = [
  firstMonth,
  chairStrength,
  lowImpact,
  walking,
  bodyweight,
  bands,
  homeDumbbells,
  menopause,
  gymFullBody,
  dumbbellSupersets,
  barbell,
];
