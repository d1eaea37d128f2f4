import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Schedule } from '../bookings/schedule.js';
import { carers } from '../carers/carers.tables.js';
import type { CarerKind, SpokenLanguage, Trait } from '../codes/carer.codes.js';
import type { Context } from '../context.js';
import type { Queryable } from '../database/connection.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { getOnlyRow } from '../database/rows.js';
import { elders, type ElderRow } from '../elders/elders.tables.js';
import {
  buildFreeCondition,
  buildWorkingCondition,
  buildLicenseCondition,
} from './availability.js';

const KM_PER_DEGREE = 111.2;

type Location = Pick<ElderRow, 'province' | 'lat' | 'lng'>;

export interface Criteria extends Pick<Schedule, 'date' | 'startsAt' | 'endsAt'> {
  location: Location;
  carerKind: CarerKind;
  traits: Trait[];
  languages: SpokenLanguage[];
}

interface CandidateOptions {
  limit: number;
  excludedIds?: string[];
}

export interface Candidate {
  id: string;
  /** Null when the elder has no pin. */
  distanceKm: number | null;
}

const { placeholder } = sql;

// An equirectangular approximation, within 0.2% of the great-circle distance up to 50 km.
const distanceToPin = sql<number>`sqrt(
  ((${carers.lat} - ${placeholder('lat')}) * ${KM_PER_DEGREE}::float8) ^ 2 +
  ((${carers.lng} - ${placeholder('lng')}) * ${placeholder('kmPerLngDegree')}) ^ 2)`;

const AREAS = {
  pin: {
    distance: distanceToPin,
    condition: sql`${carers.lat} BETWEEN ${placeholder('minLat')} AND ${placeholder('maxLat')}
      AND ${carers.lng} BETWEEN ${placeholder('minLng')} AND ${placeholder('maxLng')}
      AND ${distanceToPin} <= ${carers.radiusKm}`,
  },
  province: {
    distance: sql<null>`NULL::float8`,
    condition: eq(carers.province, placeholder('province')),
  },
};

/**
 * Ranks the carers who fit in a subquery, and checks availability last, only until `limit`. The
 * outer query keeps that order; an ORDER BY of its own would make PostgreSQL rank every carer.
 */
const selectCandidates = (database: Queryable, area: keyof typeof AREAS, idCondition: SQL) => {
  const job = {
    date: placeholder('date'),
    startsAt: placeholder('startsAt'),
    endsAt: placeholder('endsAt'),
  };
  const distanceKm = sql<number | null>`${AREAS[area].distance}`.as('distance_km');
  const ranked = database
    .select({ id: carers.userId, distanceKm })
    .from(carers)
    .where(
      and(
        sql`${carers.status} = 'verified'`,
        eq(carers.kind, placeholder('carerKind')),
        sql`${carers.traits} @> ${placeholder('traits')}`,
        sql`${carers.languages} && ${placeholder('languages')}`,
        AREAS[area].condition,
        idCondition,
      ),
    )
    .orderBy(desc(carers.ratingAverage), distanceKm, carers.userId)
    .as('ranked');
  return database
    .select({ id: ranked.id, distanceKm: ranked.distanceKm })
    .from(ranked)
    .where(buildAvailableCondition(ranked.id, job))
    .limit(placeholder('limit'));
};

function buildAvailableCondition(
  carerId: SQLWrapper,
  job: Parameters<typeof buildFreeCondition>[1],
): SQL {
  // A scalar subquery runs once for each ranked row, which a join or EXISTS would not guarantee.
  return sql`(SELECT ${and(buildLicenseCondition(job), buildWorkingCondition(job), buildFreeCondition(carers.userId, job))}
    FROM ${carers} WHERE ${carers.userId} = ${carerId})`;
}

// An unnamed statement is planned for each search. A dense area then reads the ranking index and
// stops early, and a sparse one reads the location index; one generic plan cannot serve both.
const getListQueries = definePreparedQuery(database => {
  const isIncluded = sql`${carers.userId} <> ALL (${placeholder('excludedIds')})`;
  return {
    pin: selectCandidates(database, 'pin', isIncluded).prepare(''),
    province: selectCandidates(database, 'province', isIncluded).prepare(''),
  };
});

function getArea({ lat, lng }: Location): keyof typeof AREAS {
  return lat === null || lng === null ? 'province' : 'pin';
}

function buildParameters({ config }: Context, criteria: Criteria): Record<string, unknown> {
  const { province, lat, lng } = criteria.location;
  if (lat === null || lng === null) return { ...criteria, province };

  const kmPerLngDegree = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const latRange = config.rules.maxRadiusKm / KM_PER_DEGREE;
  const lngRange = config.rules.maxRadiusKm / kmPerLngDegree;
  const box = {
    minLat: lat - latRange,
    maxLat: lat + latRange,
    minLng: lng - lngRange,
    maxLng: lng + lngRange,
  };
  return { ...criteria, lat, lng, kmPerLngDegree, ...box };
}

/** Returns the best candidates, ranked by rating and then by distance. */
export function listCandidates(
  context: Context,
  criteria: Criteria,
  { limit, excludedIds = [] }: CandidateOptions,
): Promise<Candidate[]> {
  const query = getListQueries(context.database)[getArea(criteria.location)];
  return query.execute({ ...buildParameters(context, criteria), limit, excludedIds });
}

/** Returns the carer if they are a candidate. */
export async function findCandidate(
  context: Context,
  criteria: Criteria,
  carerId: string,
): Promise<Candidate | undefined> {
  const query = selectCandidates(
    context.database,
    getArea(criteria.location),
    eq(carers.userId, carerId),
  );
  const [candidate] = await query.execute({ ...buildParameters(context, criteria), limit: 1 });
  return candidate;
}

const getLocationQuery = definePreparedQuery(database =>
  database
    .select({ province: elders.province, lat: elders.lat, lng: elders.lng })
    .from(elders)
    .where(eq(elders.id, placeholder('elderId')))
    .prepare('get_elder_location'),
);

/** Completes a booking, or a search for one, with its elder's location. */
export async function loadCriteria(
  context: Context,
  job: Omit<Criteria, 'location'> & { elderId: string },
): Promise<Criteria> {
  const { elderId, date, startsAt, endsAt, carerKind, traits, languages } = job;
  const location = getOnlyRow(await getLocationQuery(context.database).execute({ elderId }));
  return { location, date, startsAt, endsAt, carerKind, traits, languages };
}
