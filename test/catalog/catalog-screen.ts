import type { Phone } from '../browser/support/phone.ts';

export type Step = (phone: Phone) => Promise<unknown>;

/** A screen, a sheet or a state of either. It must not depend on the entries before it. */
export interface CatalogScreen {
  name: string;
  /** Absent for a screen that replaces the navigator. */
  route?: string;
  /** Where `steps` start, if they lead to `route` from another one. */
  startRoute?: string;
  /** The parameters of the route that opens first. */
  params?: object;
  steps?: Step[];
}

export function pressButton(name: string | RegExp): Step {
  return phone => phone.getButton(name).first().click();
}

export function selectRadio(name: string | RegExp): Step {
  return ({ page }) => page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(name: string, value: string): Step {
  return phone => phone.getField(name).fill(value);
}

export function pickFile(
  buttonName: string,
  file: Parameters<Phone['pickFiles']>[1],
): Step {
  return phone => phone.pickFiles(phone.getButton(buttonName), file);
}
