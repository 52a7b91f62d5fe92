import type { WishField, WishGroup, WishValues } from './wishTypes';

export type AnsweredWishGroup = { title: string; answers: { label: string; text: string }[] };

/** Returns the filled-in fields as display text. A group with none is omitted. */
export function getAnsweredWishGroups(
  groups: WishGroup[],
  values: WishValues,
  serviceDateText: string | null,
): AnsweredWishGroup[] {
  function getAnswerText(field: WishField): string {
    if (field.type === 'service_date') return serviceDateText ?? '';
    const value = values[field.key] ?? '';
    if (field.type === 'text') return value;
    return field.options.find((option) => option.value === value)?.label ?? '';
  }

  return groups
    .map(({ title, fields }) => ({
      title,
      answers: fields
        .map((field) => ({ label: field.label, text: getAnswerText(field) }))
        .filter(({ text }) => text !== ''),
    }))
    .filter(({ answers }) => answers.length > 0);
}
