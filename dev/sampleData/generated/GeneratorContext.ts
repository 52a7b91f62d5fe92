import type { Faker } from '@faker-js/faker';

import { addDays } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';
import type { WriteContext } from '@/storage/WriteContext';

export type GeneratorContext = WriteContext & {
  faker: Faker;
  today: CalendarDate;
  personNames: string[];
};

/** Returns a date from `minDayOffset` to `maxDayOffset` days after today. */
export function generateDate(
  { faker, today }: GeneratorContext,
  minDayOffset: number,
  maxDayOffset: number,
): CalendarDate {
  return addDays(today, faker.number.int({ min: minDayOffset, max: maxDayOffset }));
}

export function generateNotes({ faker }: GeneratorContext): string | null {
  return faker.datatype.boolean(0.3) ? faker.lorem.sentences({ min: 1, max: 3 }) : null;
}
