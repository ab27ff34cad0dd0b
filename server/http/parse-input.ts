import type { z } from 'zod';

import { Refusal } from '../refusal';

/** Words for the faults that a schema has none of its own for. */
function plainly(issue: z.core.$ZodRawIssue): string | undefined {
  const subject = issue.path?.length ? `“${issue.path.join('.')}”` : 'The request';
  if (issue.input === undefined) return `${subject} is missing.`;
  switch (issue.code) {
    case 'invalid_type':
      return `${subject} must be ${issue.expected === 'int' ? 'a whole number' : `a JSON ${issue.expected}`}.`;
    case 'invalid_value':
      return `${subject} must be one of: ${issue.values.join(', ')}.`;
    case 'too_small':
      return `${subject} is too ${issue.origin === 'number' ? 'low' : 'short'}: the least is ${issue.minimum}.`;
    case 'too_big':
      return `${subject} is too ${issue.origin === 'number' ? 'high' : 'long'}: the most is ${issue.maximum}.`;
    case 'invalid_format':
      return issue.format === 'datetime'
        ? `${subject} must be a date and time with its offset, like 2027-06-01T09:00:00+01:00.`
        : `${subject} is not a valid ${issue.format}.`;
    default:
      return `${subject} is not valid.`;
  }
}

/** The input as the schema reads it, or a 422 that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: plainly });
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  throw new Refusal(422, { code: 'invalid_input', message, field: path.join('.') || undefined });
}
