import type { Weighing } from './records.ts';
import { MAX_WEIGHINGS } from './requests.ts';

/** Below these, a kitchen scale's error or a guessed percentage would decide the result. */
export const MIN_FORECAST_PROGRESS = 10;
export const MIN_FORECAST_GRAMS = 5;

/** A surplus under this share of the yarn still needed is within the estimate's error. */
const CLOSE_MARGIN = 0.1;

export interface Forecast {
  verdict: 'enough' | 'close' | 'short';
  /** The weight expected to be left at 100 %. Negative for a shortage. */
  surplusGrams: number;
}

/** Weighing again at the same or a lower progress, as after ripping back, replaces what it contradicts. */
export function addWeighing(
  weighings: readonly Weighing[],
  weighing: Weighing,
): Weighing[] {
  const earlier = weighings.filter(
    ({ progress }) => progress < weighing.progress,
  );
  return [...earlier.slice(0, MAX_WEIGHINGS - 1), weighing];
}

/** Null until there is enough to go on. An interval in which the weight rose, as after a purchase, says nothing of the rate. */
export function getForecast(weighings: readonly Weighing[]): Forecast | null {
  let usedGrams = 0;
  let progressMade = 0;
  for (let index = 1; index < weighings.length; index++) {
    const [earlier, later] = [weighings[index - 1], weighings[index]];
    if (later.grams <= earlier.grams) {
      usedGrams += earlier.grams - later.grams;
      progressMade += later.progress - earlier.progress;
    }
  }
  if (progressMade < MIN_FORECAST_PROGRESS || usedGrams < MIN_FORECAST_GRAMS) {
    return null;
  }
  const latest = weighings[weighings.length - 1];
  const neededGrams = (usedGrams * (100 - latest.progress)) / progressMade;
  const surplusGrams = latest.grams - neededGrams;
  if (Math.round(surplusGrams) < 0) {
    return { verdict: 'short', surplusGrams };
  }
  const isClose = surplusGrams < neededGrams * CLOSE_MARGIN;
  return { verdict: isClose ? 'close' : 'enough', surplusGrams };
}
