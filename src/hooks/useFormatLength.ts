import { formatLength } from '@woolgather/domain/yarn/length';
import { useCallback } from 'react';
import { usePreferences } from './usePreferences';

/** Returns a function that formats yards in the member's unit, such as "1,134 m". */
export function useFormatLength(): (yards: number) => string {
  const { lengthUnit } = usePreferences();
  return useCallback(yards => formatLength(yards, lengthUnit), [lengthUnit]);
}
