import { api, useGetHomeQuery, type ElderSummary, type Home } from '../api/generated';
import type { QueryStatus } from '../components';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { elderSelected } from '../store/preferencesSlice';
import type { RootState } from '../store/rootReducer';

type HomeQuery = QueryStatus & { currentData?: Home };

interface ElderSelection {
  /** Undefined while the elders load, and for an account that has none. */
  elder: ElderSummary | undefined;
  elders: ElderSummary[];
  selectElder: (elderId: string) => void;
  /** The read that the selection comes from, for its loading and error states. */
  query: HomeQuery;
}

/** Returns the newest cached home, of `elderId` if given. */
function selectNewestHome(state: RootState, elderId?: string): Home | undefined {
  const results = api.util
    .selectCachedArgsForQuery(state, 'getHome')
    .map(args => api.endpoints.getHome.select(args)(state))
    .filter(({ data }) => data && (!elderId || data.selected?.elder.id === elderId))
    .sort((left, right) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0));
  return results[0]?.data;
}

/** Returns the selected elder's home. Only the home screens refetch it on mount. */
export function useHomeQuery(refetchOnMountOrArgChange: boolean): HomeQuery {
  const elderId = useAppSelector(state => state.preferences.selectedElderId ?? undefined);
  const query = useGetHomeQuery({ elderId }, { refetchOnMountOrArgChange });
  // The first elder's home may be cached under the request that named no elder.
  const cachedHome = useAppSelector(state =>
    elderId ? selectNewestHome(state, elderId) : undefined,
  );
  return { ...query, currentData: query.currentData ?? cachedHome };
}

/** The elder that the family's screens show. The choice is remembered between launches. */
export function useSelectedElder(): ElderSelection {
  const dispatch = useAppDispatch();
  const selectedElderId = useAppSelector(state => state.preferences.selectedElderId);
  const newestHome = useAppSelector(selectNewestHome);
  const query = useHomeQuery(false);
  const elders = newestHome?.elders ?? [];

  return {
    elder: query.currentData?.selected?.elder ?? elders.find(({ id }) => id === selectedElderId),
    elders,
    selectElder: elderId => dispatch(elderSelected(elderId)),
    query: { ...query, currentData: query.currentData ?? newestHome },
  };
}
