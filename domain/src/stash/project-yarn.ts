import {
  MAX_YARN_NAME_LENGTH,
  type ProjectYarnInput,
} from '../projects/requests.ts';
import type { StashYarn } from './records.ts';

export type PickedProjectYarn = Omit<
  ProjectYarnInput,
  'yardsNeeded' | 'colorHex'
> & { colorHex?: string };

/** Copies the values, so that a later change to `yarn` leaves the project as it was. */
export function toProjectYarn(yarn: StashYarn): PickedProjectYarn {
  const name = `${yarn.brand} ${yarn.name}`.trim();
  return {
    stashYarnId: yarn.id,
    name: [...name].slice(0, MAX_YARN_NAME_LENGTH).join(''),
    weight: yarn.weight,
    colorHex: yarn.colorHex ?? undefined,
    colorName: yarn.colorName,
    fiber: yarn.fiber,
  };
}
