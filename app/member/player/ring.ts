import { chime } from '@/services/chime';
import { haptics } from '@/services/haptics';

/** Tells her, without a look at the screen, that time is up. */
export function ring(): void {
  haptics.success();
  chime();
}
