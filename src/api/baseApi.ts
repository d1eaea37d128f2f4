import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

/** The endpoints are injected by `generated.ts`. */
export const baseApi = createApi({
  baseQuery,
  // Cached reads outlive their screens and the process, so each is shown and then revalidated.
  refetchOnMountOrArgChange: true,
  // By default an invalidation waits for every running request, so one slow read delays all screens.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
