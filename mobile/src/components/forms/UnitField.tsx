import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { UnitSelector, type UnitLimits } from '../units/UnitSelector';
import { useField, type FieldProps } from './field';

/** A form's rule for a place field. */
export const requiredUnit = (message: string): z.ZodType<UnitRef, UnitRef | null> =>
  z.custom<UnitRef | null>().pipe(z.custom<UnitRef>(Boolean, message));

export function UnitField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & UnitLimits,
): ReactNode {
  return <UnitSelector {...props} {...useField<UnitRef | null, Values, Output>(props)} />;
}
