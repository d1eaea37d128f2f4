import { baseApi as api } from "./baseApi";
export const addTagTypes = ["Health", "Auth", "Me", "Files"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me"],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ["Me"],
      }),
      getFile: build.query<GetFileApiResponse, GetFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${encodeURIComponent(String(queryArg.fileId))}`,
        }),
        providesTags: ["Files"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type RequestSignInCodeApiResponse = /** status 200 OK */ {
  phone: string;
  expiresAt: string;
  resendAt: string;
};
export type RequestSignInCodeApiArg = {
  body: {
    phone: string;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ {
  token: string;
  user: User | null;
};
export type VerifySignInCodeApiArg = {
  body: {
    phone: string;
    code: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CreateUserApiResponse = /** status 200 OK */ User;
export type CreateUserApiArg = {
  body: {
    role: "relative" | "elder";
    displayName: string;
    language: Language;
  };
};
export type GetCurrentUserApiResponse = /** status 200 OK */ User;
export type GetCurrentUserApiArg = void;
export type GetFileApiResponse = /** status 200 OK */ Blob;
export type GetFileApiArg = {
  fileId: string;
};
export type ErrorCode =
  | "invalid_input"
  | "malformed_request"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "id_conflict"
  | "request_too_large"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "phone_invalid"
  | "phone_not_mobile"
  | "phone_not_thai"
  | "code_incorrect"
  | "code_expired"
  | "code_resend_too_soon"
  | "phone_locked"
  | "sms_unavailable"
  | "booking_state_changed"
  | "file_missing"
  | "file_too_large"
  | "image_not_jpeg"
  | "image_corrupt"
  | "image_too_many_pixels"
  | "payment_closed"
  | "payment_already_approved"
  | "payment_deadline_passed"
  | "slip_replaced"
  | "slip_withdrawn"
  | "slip_already_decided"
  | "refund_already_settled"
  | "refund_amount_too_large"
  | "date_range_reversed";
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  fields?: {
    [key: string]: string;
  };
  details?: {
    [key: string]: string | number;
  };
};
export type Role = "relative" | "elder" | "carer" | "staff";
export type Language = "th" | "en";
export type User = {
  id: string;
  phone: string;
  role: Role;
  displayName: string;
  language: Language;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useCreateUserMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useGetFileQuery,
  useLazyGetFileQuery,
} = injectedRtkApi;
