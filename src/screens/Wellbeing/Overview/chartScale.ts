const STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100, 200, 250];
const MAX_STEP = 500;
const MAX_INTERVAL_COUNT = 4;

/** Returns round, evenly spaced axis values, highest first, that enclose `values`. */
export function calculateTicks(values: number[]): number[] {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  // The axis spans at least a twentieth of the value, so that a small change looks small.
  const margin = Math.max(0, highest / 20 - (highest - lowest)) / 2;
  const getBounds = (step: number): [number, number] => [
    Math.floor((lowest - margin) / step),
    Math.ceil((highest + margin) / step),
  ];
  const step =
    STEPS.find(candidate => {
      const [first, last] = getBounds(candidate);
      return last - first <= MAX_INTERVAL_COUNT;
    }) ?? MAX_STEP;
  const [first, last] = getBounds(step);
  return Array.from({ length: last - first + 1 }, (_, index) => (last - index) * step);
}

/** Returns where `value` lies from `start` (0) to `end` (1), or the middle if they are equal. */
export function calculateFraction(value: number, start: number, end: number): number {
  return start === end ? 0.5 : (value - start) / (end - start);
}
