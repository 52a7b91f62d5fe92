import { usePlatform } from '@/hooks/usePlatform';
import { toCalendarDate } from '@/lib/dates/calendarDates';
import { formatMediumDate } from '@/lib/dates/formatDates';
import type { ShareLink } from '@/lib/types/shareLink';

/** Returns, for example, "Works until Feb 6, 2027". */
export function useExpiryLabel({ expiresAt }: ShareLink): string {
  const { languageTag } = usePlatform().locale;
  if (expiresAt === null) return 'Works until you revoke it';
  return `Works until ${formatMediumDate(toCalendarDate(expiresAt), languageTag)}`;
}
