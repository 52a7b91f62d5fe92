import { DISPOSITIONS } from '@/lib/types/tailoring';

/** Returns the disposition that an answer or a wish names, or undefined if it names none. */
export function parseDisposition(
  value: string | undefined,
): (typeof DISPOSITIONS)[number] | undefined {
  return DISPOSITIONS.find((disposition) => disposition === value);
}
