import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { findBookingRow } from '../bookings/booking-actions.service.js';
import { COMPLETED_STATUSES } from '../bookings/bookings.codes.js';
import { bookings } from '../bookings/bookings.tables.js';
import { calculateSchedule } from '../bookings/schedule.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { ApiError } from '../http/api-error.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import {
  findCandidate,
  listCandidates,
  loadCriteria,
  type Candidate,
  type Criteria,
} from './candidates.service.js';
import { listCarerProfiles } from './carer-profiles.service.js';
import type { CarerMatch, CarerMatchPage, CarerSearch } from './carer-search.schemas.js';
import { REFUSED_OFFER_STATUSES } from './offers.codes.js';
import { listOfferedCarerIds } from './offers.service.js';
import { listSuggestions } from './suggestions.service.js';

const offsetCursorSchema = z.tuple([z.int().min(0).max(100_000)]);

interface MatchRequest extends PageQuery {
  elderId: string;
  criteria: Criteria;
  excludedIds?: string[];
  preferredCarerId?: string;
}

const getVisitorsQuery = definePreparedQuery(database =>
  database
    .select({ carerId: bookings.carerId })
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, sql.placeholder('elderId')),
        inArray(bookings.status, COMPLETED_STATUSES),
      ),
    )
    .prepare('list_elder_visitors'),
);

async function describeCandidates(
  context: Context,
  elderId: string,
  candidates: Candidate[],
  bestMatchId: string | undefined,
): Promise<CarerMatch[]> {
  const [profiles, visits] = await Promise.all([
    listCarerProfiles(
      context,
      candidates.map(candidate => candidate.id),
    ),
    getVisitorsQuery(context.database).execute({ elderId }),
  ]);
  return candidates.flatMap(({ id, distanceKm }) => {
    const profile = profiles.find(carer => carer.id === id);
    if (!profile) return [];
    return {
      ...profile,
      distanceKm: distanceKm === null ? null : Math.round(distanceKm * 10) / 10,
      hasVisitedBefore: visits.some(visit => visit.carerId === id),
      isBestMatch: id === bestMatchId,
    };
  });
}

/** Counting stops at `carerCountLimit`, so the work does not grow with the number of carers. */
export async function listCarerMatches(
  context: Context,
  { elderId, criteria, excludedIds = [], preferredCarerId, cursor, limit }: MatchRequest,
): Promise<Page<CarerMatch> & { totalCount: number; isCountCapped: boolean }> {
  const { carerCountLimit } = context.config.rules;
  const [offset] = decodeCursor(cursor, offsetCursorSchema) ?? [0];
  const rowLimit = Math.max(carerCountLimit, offset + limit) + 1;
  const ranked = await listCandidates(context, criteria, { limit: rowLimit, excludedIds });
  const preferred =
    preferredCarerId && !excludedIds.includes(preferredCarerId)
      ? await findCandidate(context, criteria, preferredCarerId)
      : undefined;
  const candidates = preferred
    ? [preferred, ...ranked.filter(({ id }) => id !== preferred.id)]
    : ranked;

  const page = buildPage(candidates.slice(offset), limit, () => [offset + limit]);
  return {
    items: await describeCandidates(context, elderId, page.items, ranked[0]?.id),
    nextCursor: page.nextCursor,
    totalCount: Math.min(candidates.length, carerCountLimit),
    isCountCapped: candidates.length > carerCountLimit,
  };
}

async function listRefusedCarerIds(
  context: Context,
  { bookingId, elderId }: CarerSearch,
): Promise<string[]> {
  if (!bookingId) return [];
  const booking = await findBookingRow(context, bookingId);
  if (booking?.elderId !== elderId) {
    throw new ApiError('forbidden', `Booking ${bookingId} is not a booking of elder ${elderId}`);
  }
  return listOfferedCarerIds(context, booking, REFUSED_OFFER_STATUSES);
}

export async function searchCarers(context: Context, search: CarerSearch): Promise<CarerMatchPage> {
  const schedule = calculateSchedule(context.config.rules, search);
  const criteria = await loadCriteria(context, { ...search, ...schedule });
  const excludedIds = await listRefusedCarerIds(context, search);
  const page = await listCarerMatches(context, { ...search, criteria, excludedIds });
  const suggestions =
    page.totalCount === 0 ? await listSuggestions(context, search, criteria, excludedIds) : [];
  return { ...page, suggestions };
}
