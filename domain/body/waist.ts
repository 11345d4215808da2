import { EPSILON } from '../units/convert';

export type WaistBand = 'healthy' | 'raised' | 'high';

/** The band is chosen before the ratio is rounded, so 0.497 is healthy though it shows as 0.50. */
export function waistToHeight(waistCm: number, heightCm: number): { ratio: number; band: WaistBand } {
  const ratio = waistCm / heightCm;
  return { ratio, band: ratio >= 0.6 - EPSILON ? 'high' : ratio >= 0.5 - EPSILON ? 'raised' : 'healthy' };
}
