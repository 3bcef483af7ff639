import { Refused, malformed } from '@hourwell/core';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ZodError, type ZodType } from 'zod';

/** Checks an argument against the schema in its decorator, and refuses in core's words. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data: name }: ArgumentMetadata): unknown {
    if (!schema) return value;
    const { success, data, error } = (schema as ZodType).safeParse(value);
    if (success) return data;
    const named = error.issues.map((issue) => (name ? { ...issue, path: [name] } : issue));
    throw new Refused(malformed(new ZodError(named)));
  }
}
