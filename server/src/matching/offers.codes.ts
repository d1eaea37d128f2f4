import { z } from 'zod';

export const offerSourceSchema = z
  .enum(['best_match', 'chosen', 'staff'])
  .meta({ id: 'OfferSource' });
export type OfferSource = z.output<typeof offerSourceSchema>;

export const offerStatusSchema = z
  .enum([
    'open',
    'accepted',
    'declined',
    // The carer accepted and later withdrew.
    'carer_withdrew',
    // Another carer accepted first.
    'taken',
    // The carer is no longer free or eligible.
    'unavailable',
    // The booking was cancelled, moved or matched differently.
    'cancelled',
  ])
  .meta({ id: 'OfferStatus' });
export type OfferStatus = z.output<typeof offerStatusSchema>;

export const REFUSED_OFFER_STATUSES: OfferStatus[] = ['declined', 'carer_withdrew'];
