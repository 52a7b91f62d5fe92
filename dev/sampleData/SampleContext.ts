import type { CalendarDate } from '@/lib/types/common';
import type { WriteContext } from '@/storage/WriteContext';

export type SampleContext = WriteContext & {
  today: CalendarDate;
  /** True for the sample with long names and the largest amounts. */
  isCrowded: boolean;
};

/** Returns `name`, lengthened in the crowded sample. */
export function getSampleName({ isCrowded }: SampleContext, name: string): string {
  return isCrowded
    ? `${name} Wolfeschlegelsteinhausen-Featherstonehaugh of the Upper Valley`
    : name;
}
