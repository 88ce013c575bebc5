import type { UnitRef } from '@townbell/contract/places';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { PlaceSelector, type PlaceLimits } from '../places/PlaceSelector';
import { useField, type FieldProps } from './field';

/** A form's rule for a place field. */
export const chosenPlace = (message: string): z.ZodType<UnitRef, UnitRef | null> =>
  z.custom<UnitRef | null>().pipe(z.custom<UnitRef>(Boolean, message));

export function PlaceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & PlaceLimits,
): ReactNode {
  return <PlaceSelector {...props} {...useField<UnitRef | null, Values, Output>(props)} />;
}
