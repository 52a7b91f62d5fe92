import { addDays } from '@/lib/dates/calendarDates';
import { saveWishes } from '@/storage/wishes';

import { getSampleName, type SampleContext } from './SampleContext';

export function insertSampleWishes(context: SampleContext): void {
  saveWishes(context, {
    serviceDate: addDays(context.today, 9),
    values: {
      disposition: 'cremation',
      resting_place: 'Beside Mom, in the garden at Maple Grove',
      decision_maker: `${getSampleName(context, 'Maria')}, 555-0142`,
      service_kind: 'memorial',
      service_place: 'The boathouse at the lake, 2 PM',
      music: 'Moon River\nHere Comes the Sun',
      people_to_tell: 'Aunt Rosa, 555-0177\nThe Tuesday chess club',
      original_papers: 'The gray box in the hall closet',
      legal_name: getSampleName(context, 'Daniel José Alvarez'),
      birth_date: 'March 4, 1948',
      marital_status: 'widowed',
    },
  });
}
