import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Returns a resolver that reports the first issue of each field. It replaces
 * `@hookform/resolvers/valibot`, which Metro resolves to a CommonJS build that brings second copies
 * of valibot and react-hook-form into the bundle.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errorsByPath[v.getDotPath(issue) ?? ''] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
