import { api } from '../../../api/generated';
import type { ExportPaymentsApiArg } from '../../../api/generated';

const EXPORT_TIMEOUT_MS = 600_000;
const BYTE_ORDER_MARK = '\uFEFF';

/** The generated query would cache the file, and would time out on a large range. */
export const { useDownloadPaymentsMutation } = api.injectEndpoints({
  endpoints: build => ({
    downloadPayments: build.mutation<string, ExportPaymentsApiArg>({
      query: params => ({ url: '/staff-api/payments/export', params, timeout: EXPORT_TIMEOUT_MS }),
      // Decoding the response strips the BOM, without which Excel garbles Thai text.
      transformResponse: (csv: string) => BYTE_ORDER_MARK + csv,
    }),
  }),
});
