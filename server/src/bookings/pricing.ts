import type { Service, Slot } from '../codes/booking.codes.js';
import type { CarerKind } from '../codes/carer.codes.js';
import type { Rules } from '../config/rules.js';

const RATE_RULES = {
  carer: 'carerRateBaht',
  nursing_assistant: 'nursingAssistantRateBaht',
  nurse: 'nurseRateBaht',
} as const satisfies Record<CarerKind, keyof Rules>;

interface PricedService {
  service: Service;
  slot?: Slot | null;
}

interface Price {
  rate: number;
  blockCount: number;
  travelFee: number;
  price: number;
  deposit: number;
  balance: number;
}

export function getBlockCount(rules: Rules, { service, slot }: PricedService): number {
  if (service === 'escort') return rules.escortBlockCount;
  return slot === 'full_day' ? rules.fullDayBlockCount : 1;
}

export function calculatePrice(rules: Rules, job: PricedService & { carerKind: CarerKind }): Price {
  const rate = rules[RATE_RULES[job.carerKind]];
  const blockCount = getBlockCount(rules, job);
  const travelFee = job.service === 'escort' ? rules.escortTravelFeeBaht : 0;
  // Rounding to satang first keeps floating-point error (100 × 2.2) from adding a baht.
  const price = Math.ceil(Math.round(rate * blockCount * 100) / 100) + travelFee;
  const deposit = Math.ceil((price * rules.depositPercent) / 100);
  return { rate, blockCount, travelFee, price, deposit, balance: price - deposit };
}
