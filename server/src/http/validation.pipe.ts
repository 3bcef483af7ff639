import { Refused, malformed } from '@hourwell/core';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ZodError, type ZodType } from 'zod';

/** Many HTTP clients serialize an unset query parameter as `name=`. */
function omitEmptyParameters(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Checks an argument against the schema in its decorator, and refuses in core's words. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { type, schema, data: name }: ArgumentMetadata): unknown {
    if (!schema) return value;
    const input = type === 'query' ? omitEmptyParameters(value as object) : value;
    const { success, data, error } = (schema as ZodType).safeParse(input);
    if (success) return data;
    const named = error.issues.map((issue) => (name ? { ...issue, path: [name] } : issue));
    throw new Refused(malformed(new ZodError(named)));
  }
}
