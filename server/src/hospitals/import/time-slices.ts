import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

/** Iterates over `items`, and yields to the event loop after each `SLICE_MS` of the loop's work. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    yield item;
    if (performance.now() >= sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
}
