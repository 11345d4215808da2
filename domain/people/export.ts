import type { IsoDate } from '../calendar';

export const exportFileName = (date: IsoDate): string => `weight-loss-coaching-${date}.zip`;
