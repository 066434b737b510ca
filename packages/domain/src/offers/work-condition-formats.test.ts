import { expect, it } from 'vitest';
import { formatWorkConditions } from './work-condition-formats.ts';
import { workConditionsSchema } from './work-conditions.ts';

it('formats only the stated conditions', () => {
  const conditions = workConditionsSchema.parse({ weeklyHours: 38.5, accommodation: 'none' });

  expect(formatWorkConditions(conditions, 'de')).toEqual([
    { name: 'weeklyHours', label: 'Wochenstunden', value: '38,5' },
    { name: 'accommodation', label: 'Unterkunft', value: 'Nicht gestellt' },
  ]);
});
