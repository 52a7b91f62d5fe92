import type Ionicons from '@expo/vector-icons/Ionicons';

/** A day with no time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A point in time, as returned by `Date.prototype.toISOString`. Sorts as text. */
export type Instant = string;

export type IconName = keyof typeof Ionicons.glyphMap;

/** The result of parsing user input. `error` is shown to the user. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: string };

/** One choice of a chip group, radio group or picker. */
export type Option<Value> = { value: Value; label: string; icon?: IconName };
