import { z } from 'zod';
import { existing } from '../access/guards';
import type { RuleContext } from '../commands/rule';
import { courseReminders, type Practitioner } from '../rows/tables';

export const defaultSettings = {
  biometricEnabled: false,
  summaryTime: '08:00',
  courseReminder: 'weekly',
  notifyRequests: true,
  notifyEvents: true,
} as const satisfies Partial<Practitioner>;

export const changeSettingsSchema = z
  .object({
    biometricEnabled: z.boolean(),
    summaryTime: z.iso.time({ precision: -1, error: 'Use a time like 08:00' }),
    courseReminder: z.enum(courseReminders),
    notifyRequests: z.boolean(),
    notifyEvents: z.boolean(),
  })
  .partial();

export function changeSettings(
  { rows, actor }: RuleContext,
  input: z.output<typeof changeSettingsSchema>,
): void {
  const sent = Object.entries(input).filter(([, value]) => value !== undefined);
  rows.put('practitioners', {
    ...existing(rows, 'practitioners', actor.id),
    ...Object.fromEntries(sent),
  });
}
