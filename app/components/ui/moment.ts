import type { LocalDate } from '@astro/contract';
import type { LabelledProps } from './Field';

export interface MomentFieldProps extends LabelledProps {
  /** A `date` is `YYYY-MM-DD` and a `time` is `HH:MM`. */
  mode: 'date' | 'time';
  /** Empty until given. In a browser it can be half typed, so a schema must check it. */
  value: string;
  onChange: (value: string) => void;
  /** The range of the phone's date picker, and where it opens while the field is empty. */
  earliest?: LocalDate;
  latest?: LocalDate;
  opensAt?: LocalDate;
}
