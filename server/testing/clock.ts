import { getInstant } from '../src/time/thai-time.js';

export function setThaiTime(server, date, time) {
  server.clock.set(getInstant(date, time));
}
