import type { IsoDate } from '@/domain/calendar';
import type { FieldProps } from './field';

export interface DateFieldProps extends FieldProps {
  /** Blank while no whole date has been entered. */
  value: IsoDate;
  onChange(value: IsoDate): void;
  min?: IsoDate;
  max?: IsoDate;
}
