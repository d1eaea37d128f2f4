import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Bookings",
  "Payments",
  "Elders",
  "Doses",
  "Notifications",
  "Health",
  "Auth",
  "Me",
  "Files",
  "Hospitals",
  "Attention",
  "Carers",
  "Refunds",
  "Audit",
  "Links",
  "Medications",
  "MedicationWarnings",
  "Reports",
  "Availability",
  "Assistant",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
        }),
        providesTags: ["Bookings"],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            elderId: queryArg.elderId,
          },
        }),
        providesTags: ["Bookings"],
      }),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings`,
          method: "POST",
          body: queryArg.newBooking,
        }),
        invalidatesTags: ["Bookings"],
      }),
      getBookingOptions: build.query<
        GetBookingOptionsApiResponse,
        GetBookingOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-options`,
          params: {
            elderId: queryArg.elderId,
            date: queryArg.date,
            bookingId: queryArg.bookingId,
          },
        }),
        providesTags: ["Bookings"],
      }),
      getBookingQuote: build.query<
        GetBookingQuoteApiResponse,
        GetBookingQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/booking-quote`,
          params: {
            elderId: queryArg.elderId,
            service: queryArg.service,
            date: queryArg.date,
            slot: queryArg.slot,
            appointmentTime: queryArg.appointmentTime,
            carerKind: queryArg.carerKind,
          },
        }),
        providesTags: [],
      }),
      changeBookingMatching: build.mutation<
        ChangeBookingMatchingApiResponse,
        ChangeBookingMatchingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/matching`,
          method: "PUT",
          body: queryArg.matchingChange,
        }),
        invalidatesTags: ["Bookings"],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings", "Payments"],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: (queryArg) => ({
          url: `/home`,
          params: {
            elderId: queryArg.elderId,
          },
        }),
        providesTags: [
          "Elders",
          "Bookings",
          "Payments",
          "Doses",
          "Notifications",
        ],
      }),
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
      updateCurrentUser: build.mutation<
        UpdateCurrentUserApiResponse,
        UpdateCurrentUserApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me", "Notifications"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
            language: queryArg.language,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["Notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "POST" }),
        invalidatesTags: ["Notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notifications"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ["Me"],
      }),
      setCategoryMuted: build.mutation<
        SetCategoryMutedApiResponse,
        SetCategoryMutedApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings/${encodeURIComponent(String(queryArg.category))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Auth"],
      }),
      getFile: build.query<GetFileApiResponse, GetFileApiArg>({
        query: (queryArg) => ({
          url: `/files/${encodeURIComponent(String(queryArg.fileId))}`,
        }),
        providesTags: ["Files"],
      }),
      listHospitals: build.query<ListHospitalsApiResponse, ListHospitalsApiArg>(
        {
          query: (queryArg) => ({
            url: `/hospitals`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              search: queryArg.search,
              nearProvince: queryArg.nearProvince,
            },
          }),
          providesTags: ["Hospitals"],
        },
      ),
      listStaffHospitals: build.query<
        ListStaffHospitalsApiResponse,
        ListStaffHospitalsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/hospitals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            nearProvince: queryArg.nearProvince,
            status: queryArg.status,
          },
        }),
        providesTags: ["Hospitals"],
      }),
      getStaffHospital: build.query<
        GetStaffHospitalApiResponse,
        GetStaffHospitalApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/hospitals/${encodeURIComponent(String(queryArg.hospitalId))}`,
        }),
        providesTags: ["Hospitals", "Bookings"],
      }),
      saveHospital: build.mutation<SaveHospitalApiResponse, SaveHospitalApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/hospitals/${encodeURIComponent(String(queryArg.hospitalId))}`,
            method: "PUT",
            body: queryArg.hospitalInput,
          }),
          invalidatesTags: ["Hospitals"],
        },
      ),
      setHospitalActive: build.mutation<
        SetHospitalActiveApiResponse,
        SetHospitalActiveApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/hospitals/${encodeURIComponent(String(queryArg.hospitalId))}/active`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Hospitals", "Attention"],
      }),
      previewHospitalImport: build.mutation<
        PreviewHospitalImportApiResponse,
        PreviewHospitalImportApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/hospitals/import-preview`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Hospitals"],
      }),
      importHospitals: build.mutation<
        ImportHospitalsApiResponse,
        ImportHospitalsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/hospitals/import`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Hospitals"],
      }),
      listStaffCarers: build.query<
        ListStaffCarersApiResponse,
        ListStaffCarersApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/carers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["Carers"],
      }),
      createCarer: build.mutation<CreateCarerApiResponse, CreateCarerApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/carers`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Carers", "Attention"],
      }),
      getStaffCarer: build.query<GetStaffCarerApiResponse, GetStaffCarerApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}`,
          }),
          providesTags: ["Carers"],
        },
      ),
      updateCarer: build.mutation<UpdateCarerApiResponse, UpdateCarerApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}`,
          method: "PUT",
          body: queryArg.carerEdit,
        }),
        invalidatesTags: ["Carers", "Attention"],
      }),
      replaceCarerPhoto: build.mutation<
        ReplaceCarerPhotoApiResponse,
        ReplaceCarerPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}/photo`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Carers"],
      }),
      recordCarerChecks: build.mutation<
        RecordCarerChecksApiResponse,
        RecordCarerChecksApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}/checks`,
          method: "PUT",
          body: queryArg.carerChecks,
        }),
        invalidatesTags: ["Carers", "Attention"],
      }),
      verifyCarer: build.mutation<VerifyCarerApiResponse, VerifyCarerApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}/verify`,
          method: "POST",
        }),
        invalidatesTags: ["Carers", "Attention"],
      }),
      rejectCarer: build.mutation<RejectCarerApiResponse, RejectCarerApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}/reject`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Carers", "Attention"],
      }),
      suspendCarer: build.mutation<SuspendCarerApiResponse, SuspendCarerApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/carers/${encodeURIComponent(String(queryArg.carerId))}/suspend`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Carers", "Bookings", "Attention"],
        },
      ),
      listAttentionItems: build.query<
        ListAttentionItemsApiResponse,
        ListAttentionItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/attention`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Attention", "Bookings", "Payments"],
      }),
      getQueueCounts: build.query<
        GetQueueCountsApiResponse,
        GetQueueCountsApiArg
      >({
        query: () => ({ url: `/staff-api/queue-counts` }),
        providesTags: ["Attention", "Bookings", "Payments", "Refunds"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            action: queryArg.action,
            actor: queryArg.actor,
            bookingId: queryArg.bookingId,
            carerId: queryArg.carerId,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: [
          "Audit",
          "Attention",
          "Carers",
          "Hospitals",
          "Payments",
          "Refunds",
        ],
      }),
      listElders: build.query<ListEldersApiResponse, ListEldersApiArg>({
        query: () => ({ url: `/elders` }),
        providesTags: ["Elders"],
      }),
      createElder: build.mutation<CreateElderApiResponse, CreateElderApiArg>({
        query: (queryArg) => ({
          url: `/elders`,
          method: "POST",
          body: queryArg.newElder,
        }),
        invalidatesTags: ["Elders"],
      }),
      getElder: build.query<GetElderApiResponse, GetElderApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}`,
        }),
        providesTags: ["Elders"],
      }),
      updateElder: build.mutation<UpdateElderApiResponse, UpdateElderApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}`,
          method: "PUT",
          body: queryArg.elderEdit,
        }),
        invalidatesTags: ["Elders"],
      }),
      deleteElder: build.mutation<DeleteElderApiResponse, DeleteElderApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Elders", "Bookings", "Payments"],
      }),
      withdrawConsent: build.mutation<
        WithdrawConsentApiResponse,
        WithdrawConsentApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/consent`,
          method: "DELETE",
        }),
        invalidatesTags: ["Elders"],
      }),
      listProfileViews: build.query<
        ListProfileViewsApiResponse,
        ListProfileViewsApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/views`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Audit"],
      }),
      getFamily: build.query<GetFamilyApiResponse, GetFamilyApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/links`,
        }),
        providesTags: ["Links"],
      }),
      unlinkRelative: build.mutation<
        UnlinkRelativeApiResponse,
        UnlinkRelativeApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/links/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Links", "Elders"],
      }),
      issueLinkCode: build.mutation<
        IssueLinkCodeApiResponse,
        IssueLinkCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/link-codes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Links"],
      }),
      previewLinkCode: build.mutation<
        PreviewLinkCodeApiResponse,
        PreviewLinkCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/links/preview`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Links"],
      }),
      redeemLinkCode: build.mutation<
        RedeemLinkCodeApiResponse,
        RedeemLinkCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/links/redeem`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Links", "Elders", "Bookings", "Payments"],
      }),
      searchCarers: build.query<SearchCarersApiResponse, SearchCarersApiArg>({
        query: (queryArg) => ({
          url: `/carers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            elderId: queryArg.elderId,
            service: queryArg.service,
            date: queryArg.date,
            slot: queryArg.slot,
            appointmentTime: queryArg.appointmentTime,
            carerKind: queryArg.carerKind,
            traits: queryArg.traits,
            languages: queryArg.languages,
            preferredCarerId: queryArg.preferredCarerId,
            bookingId: queryArg.bookingId,
          },
        }),
        providesTags: ["Carers"],
      }),
      getCarerProfile: build.query<
        GetCarerProfileApiResponse,
        GetCarerProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/carers/${encodeURIComponent(String(queryArg.carerId))}`,
        }),
        providesTags: ["Carers"],
      }),
      listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
        query: (queryArg) => ({
          url: `/offers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Bookings"],
      }),
      acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>(
        {
          query: (queryArg) => ({
            url: `/offers/${encodeURIComponent(String(queryArg.offerId))}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["Bookings"],
        },
      ),
      withdrawFromJob: build.mutation<
        WithdrawFromJobApiResponse,
        WithdrawFromJobApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/withdraw`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings"],
      }),
      listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
        query: (queryArg) => ({
          url: `/jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["Bookings"],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}`,
        }),
        providesTags: ["Bookings"],
      }),
      recordStep: build.mutation<RecordStepApiResponse, RecordStepApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/steps`,
          method: "POST",
          body: queryArg.newStep,
        }),
        invalidatesTags: ["Bookings", "Doses"],
      }),
      requestReschedule: build.mutation<
        RequestRescheduleApiResponse,
        RequestRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/reschedules`,
          method: "POST",
          body: queryArg.newReschedule,
        }),
        invalidatesTags: ["Bookings", "Payments"],
      }),
      dismissReschedule: build.mutation<
        DismissRescheduleApiResponse,
        DismissRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/reschedules/${encodeURIComponent(String(queryArg.rescheduleId))}/dismiss`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      rematchReschedule: build.mutation<
        RematchRescheduleApiResponse,
        RematchRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/reschedules/${encodeURIComponent(String(queryArg.rescheduleId))}/rematch`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      acceptReschedule: build.mutation<
        AcceptRescheduleApiResponse,
        AcceptRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/reschedules/${encodeURIComponent(String(queryArg.rescheduleId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      declineReschedule: build.mutation<
        DeclineRescheduleApiResponse,
        DeclineRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/reschedules/${encodeURIComponent(String(queryArg.rescheduleId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/review`,
            method: "POST",
            body: queryArg.newReview,
          }),
          invalidatesTags: ["Bookings", "Carers"],
        },
      ),
      listCarerReviews: build.query<
        ListCarerReviewsApiResponse,
        ListCarerReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/carers/${encodeURIComponent(String(queryArg.carerId))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Carers"],
      }),
      listStaffBookings: build.query<
        ListStaffBookingsApiResponse,
        ListStaffBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["Bookings"],
      }),
      getStaffBooking: build.query<
        GetStaffBookingApiResponse,
        GetStaffBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
        }),
        providesTags: ["Bookings"],
      }),
      listEligibleCarers: build.query<
        ListEligibleCarersApiResponse,
        ListEligibleCarersApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/eligible-carers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Bookings", "Carers"],
      }),
      directBooking: build.mutation<
        DirectBookingApiResponse,
        DirectBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/direct`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Attention", "Audit"],
      }),
      cancelStaffBooking: build.mutation<
        CancelStaffBookingApiResponse,
        CancelStaffBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "Bookings",
          "Payments",
          "Refunds",
          "Attention",
          "Audit",
        ],
      }),
      endJob: build.mutation<EndJobApiResponse, EndJobApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/end`,
          method: "POST",
          body: queryArg.jobEnd,
        }),
        invalidatesTags: ["Bookings", "Payments", "Attention", "Audit"],
      }),
      writeOffBalance: build.mutation<
        WriteOffBalanceApiResponse,
        WriteOffBalanceApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/bookings/${encodeURIComponent(String(queryArg.bookingId))}/write-off`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Payments", "Attention", "Audit"],
      }),
      exportAccount: build.mutation<
        ExportAccountApiResponse,
        ExportAccountApiArg
      >({
        query: () => ({ url: `/me/export`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      getBookingPayments: build.query<
        GetBookingPaymentsApiResponse,
        GetBookingPaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/payments`,
        }),
        providesTags: ["Payments"],
      }),
      listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Payments"],
      }),
      uploadSlip: build.mutation<UploadSlipApiResponse, UploadSlipApiArg>({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/slips`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Payments", "Bookings"],
      }),
      cancelPayment: build.mutation<
        CancelPaymentApiResponse,
        CancelPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Payments", "Bookings"],
      }),
      listSlipQueue: build.query<ListSlipQueueApiResponse, ListSlipQueueApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/slips`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Payments"],
        },
      ),
      getSlipReview: build.query<GetSlipReviewApiResponse, GetSlipReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/slips/${encodeURIComponent(String(queryArg.slipId))}`,
          }),
          providesTags: ["Payments"],
        },
      ),
      approveSlip: build.mutation<ApproveSlipApiResponse, ApproveSlipApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/slips/${encodeURIComponent(String(queryArg.slipId))}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["Payments", "Bookings", "Attention"],
      }),
      rejectSlip: build.mutation<RejectSlipApiResponse, RejectSlipApiArg>({
        query: (queryArg) => ({
          url: `/staff-api/slips/${encodeURIComponent(String(queryArg.slipId))}/reject`,
          method: "POST",
          body: queryArg.slipRejection,
        }),
        invalidatesTags: ["Payments", "Bookings", "Attention"],
      }),
      listRefundCases: build.query<
        ListRefundCasesApiResponse,
        ListRefundCasesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/refunds`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
          },
        }),
        providesTags: ["Refunds"],
      }),
      getRefundCase: build.query<GetRefundCaseApiResponse, GetRefundCaseApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/refunds/${encodeURIComponent(String(queryArg.refundId))}`,
          }),
          providesTags: ["Refunds"],
        },
      ),
      settleRefund: build.mutation<SettleRefundApiResponse, SettleRefundApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff-api/refunds/${encodeURIComponent(String(queryArg.refundId))}/settle`,
            method: "POST",
            body: queryArg.refundSettlement,
          }),
          invalidatesTags: ["Refunds", "Attention"],
        },
      ),
      exportPayments: build.query<
        ExportPaymentsApiResponse,
        ExportPaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/payments/export`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Files"],
      }),
      listMedications: build.query<
        ListMedicationsApiResponse,
        ListMedicationsApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications`,
        }),
        providesTags: ["Medications"],
      }),
      createMedication: build.mutation<
        CreateMedicationApiResponse,
        CreateMedicationApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications`,
          method: "POST",
          body: queryArg.newMedication,
        }),
        invalidatesTags: ["Medications", "Doses"],
      }),
      checkMedication: build.mutation<
        CheckMedicationApiResponse,
        CheckMedicationApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medication-warnings`,
          method: "POST",
          body: queryArg.medicationDraft,
        }),
        invalidatesTags: ["MedicationWarnings"],
      }),
      updateMedication: build.mutation<
        UpdateMedicationApiResponse,
        UpdateMedicationApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications/${encodeURIComponent(String(queryArg.medicationId))}`,
          method: "PUT",
          body: queryArg.medicationEdit,
        }),
        invalidatesTags: ["Medications", "Doses"],
      }),
      deleteMedication: build.mutation<
        DeleteMedicationApiResponse,
        DeleteMedicationApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications/${encodeURIComponent(String(queryArg.medicationId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Medications", "Doses"],
      }),
      uploadMedicationPhoto: build.mutation<
        UploadMedicationPhotoApiResponse,
        UploadMedicationPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications/${encodeURIComponent(String(queryArg.medicationId))}/photo`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Medications", "Doses"],
      }),
      deleteMedicationPhoto: build.mutation<
        DeleteMedicationPhotoApiResponse,
        DeleteMedicationPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/medications/${encodeURIComponent(String(queryArg.medicationId))}/photo`,
          method: "DELETE",
        }),
        invalidatesTags: ["Medications", "Doses"],
      }),
      getDoseCalendar: build.query<
        GetDoseCalendarApiResponse,
        GetDoseCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/dose-calendar`,
          params: {
            month: queryArg.month,
          },
        }),
        providesTags: ["Doses"],
      }),
      listDayDoses: build.query<ListDayDosesApiResponse, ListDayDosesApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/doses`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ["Doses"],
      }),
      confirmDoses: build.mutation<ConfirmDosesApiResponse, ConfirmDosesApiArg>(
        {
          query: (queryArg) => ({
            url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/doses/confirm`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Doses"],
        },
      ),
      undoDoses: build.mutation<UndoDosesApiResponse, UndoDosesApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/doses/undo`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Doses"],
      }),
      listVisitDoses: build.query<
        ListVisitDosesApiResponse,
        ListVisitDosesApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/doses`,
        }),
        providesTags: ["Doses", "Bookings"],
      }),
      getDoctorSummary: build.query<
        GetDoctorSummaryApiResponse,
        GetDoctorSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/doctor-summary`,
        }),
        providesTags: ["Doses", "Medications", "Elders"],
      }),
      listDoseReminders: build.query<
        ListDoseRemindersApiResponse,
        ListDoseRemindersApiArg
      >({
        query: () => ({ url: `/me/dose-reminders` }),
        providesTags: ["Doses", "Elders"],
      }),
      setDoseReminders: build.mutation<
        SetDoseRemindersApiResponse,
        SetDoseRemindersApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/dose-reminders`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Doses"],
      }),
      getJobReports: build.query<GetJobReportsApiResponse, GetJobReportsApiArg>(
        {
          query: (queryArg) => ({
            url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/reports`,
          }),
          providesTags: ["Reports", "Elders"],
        },
      ),
      submitReport: build.mutation<SubmitReportApiResponse, SubmitReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/report`,
            method: "PUT",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["Reports", "Bookings"],
        },
      ),
      uploadAppointmentCard: build.mutation<
        UploadAppointmentCardApiResponse,
        UploadAppointmentCardApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/appointment-card`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Reports"],
      }),
      deleteAppointmentCard: build.mutation<
        DeleteAppointmentCardApiResponse,
        DeleteAppointmentCardApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/appointment-card`,
          method: "DELETE",
        }),
        invalidatesTags: ["Reports"],
      }),
      getVisitReport: build.query<
        GetVisitReportApiResponse,
        GetVisitReportApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/report`,
        }),
        providesTags: ["Reports", "Bookings", "Doses"],
      }),
      setBookingReminder: build.mutation<
        SetBookingReminderApiResponse,
        SetBookingReminderApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/report/reminder`,
          method: "PUT",
        }),
        invalidatesTags: ["Reports"],
      }),
      cancelBookingReminder: build.mutation<
        CancelBookingReminderApiResponse,
        CancelBookingReminderApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/report/reminder`,
          method: "DELETE",
        }),
        invalidatesTags: ["Reports"],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Reports"],
      }),
      getWellbeing: build.query<GetWellbeingApiResponse, GetWellbeingApiArg>({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/wellbeing`,
        }),
        providesTags: ["Reports", "Doses"],
      }),
      getEmergencyCard: build.query<
        GetEmergencyCardApiResponse,
        GetEmergencyCardApiArg
      >({
        query: (queryArg) => ({
          url: `/elders/${encodeURIComponent(String(queryArg.elderId))}/emergency-card`,
        }),
        providesTags: ["Elders", "Links", "Medications"],
      }),
      listEmergencyCards: build.query<
        ListEmergencyCardsApiResponse,
        ListEmergencyCardsApiArg
      >({
        query: () => ({ url: `/me/emergency-cards` }),
        providesTags: ["Elders", "Links", "Medications"],
      }),
      reportIncident: build.mutation<
        ReportIncidentApiResponse,
        ReportIncidentApiArg
      >({
        query: (queryArg) => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.bookingId))}/incidents`,
          method: "POST",
          body: queryArg.newIncident,
        }),
        invalidatesTags: ["Bookings"],
      }),
      listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/incidents`,
          }),
          providesTags: ["Bookings"],
        },
      ),
      resolveIncident: build.mutation<
        ResolveIncidentApiResponse,
        ResolveIncidentApiArg
      >({
        query: (queryArg) => ({
          url: `/staff-api/incidents/${encodeURIComponent(String(queryArg.incidentId))}/resolve`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Attention", "Bookings", "Audit"],
      }),
      getCarerAccount: build.query<
        GetCarerAccountApiResponse,
        GetCarerAccountApiArg
      >({
        query: () => ({ url: `/me/carer` }),
        providesTags: ["Carers", "Me"],
      }),
      listAgendaDays: build.query<
        ListAgendaDaysApiResponse,
        ListAgendaDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/me/carer/agenda`,
          params: {
            startDate: queryArg.startDate,
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ["Bookings", "Availability"],
      }),
      listWorkMonths: build.query<
        ListWorkMonthsApiResponse,
        ListWorkMonthsApiArg
      >({
        query: () => ({ url: `/me/carer/months` }),
        providesTags: ["Bookings"],
      }),
      getAvailability: build.query<
        GetAvailabilityApiResponse,
        GetAvailabilityApiArg
      >({
        query: () => ({ url: `/me/carer/availability` }),
        providesTags: ["Availability", "Bookings"],
      }),
      setWorkingWeekdays: build.mutation<
        SetWorkingWeekdaysApiResponse,
        SetWorkingWeekdaysApiArg
      >({
        query: (queryArg) => ({
          url: `/me/carer/weekdays`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Availability"],
      }),
      addTimeOff: build.mutation<AddTimeOffApiResponse, AddTimeOffApiArg>({
        query: (queryArg) => ({
          url: `/me/carer/time-off`,
          method: "POST",
          body: queryArg.newTimeOff,
        }),
        invalidatesTags: ["Availability"],
      }),
      deleteTimeOff: build.mutation<
        DeleteTimeOffApiResponse,
        DeleteTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/me/carer/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Availability"],
      }),
      sendAssistantMessage: build.mutation<
        SendAssistantMessageApiResponse,
        SendAssistantMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/assistant/messages`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Assistant"],
      }),
      listAssistantMessages: build.query<
        ListAssistantMessagesApiResponse,
        ListAssistantMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/assistant/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Assistant"],
      }),
      clearAssistantMessages: build.mutation<
        ClearAssistantMessagesApiResponse,
        ClearAssistantMessagesApiArg
      >({
        query: () => ({ url: `/assistant/messages`, method: "DELETE" }),
        invalidatesTags: ["Assistant"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetBookingApiResponse = /** status 200 OK */ Booking;
export type GetBookingApiArg = {
  bookingId: string;
};
export type ListBookingsApiResponse = /** status 200 OK */ {
  items: BookingSummary[];
  nextCursor: string | null;
};
export type ListBookingsApiArg = {
  cursor?: string;
  limit?: number;
  scope: "upcoming" | "past";
  elderId?: string;
};
export type CreateBookingApiResponse = /** status 200 OK */ Booking;
export type CreateBookingApiArg = {
  newBooking: NewBooking;
};
export type GetBookingOptionsApiResponse = /** status 200 OK */ BookingOptions;
export type GetBookingOptionsApiArg = {
  elderId?: string;
  date?: string;
  bookingId?: string;
};
export type GetBookingQuoteApiResponse = /** status 200 OK */ Quote;
export type GetBookingQuoteApiArg = {
  elderId: string;
  service: Service;
  date: string;
  slot?: Slot;
  appointmentTime?: string;
  carerKind: CarerKind;
};
export type ChangeBookingMatchingApiResponse = /** status 200 OK */ Booking;
export type ChangeBookingMatchingApiArg = {
  bookingId: string;
  matchingChange: MatchingChange;
};
export type CancelBookingApiResponse = /** status 200 OK */ Booking;
export type CancelBookingApiArg = {
  bookingId: string;
};
export type GetHomeApiResponse = /** status 200 OK */ Home;
export type GetHomeApiArg = {
  elderId?: string;
};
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
export type UpdateCurrentUserApiResponse = /** status 200 OK */ User;
export type UpdateCurrentUserApiArg = {
  body: {
    displayName?: string;
    language?: Language;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListNotificationsApiResponse = /** status 200 OK */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
  filter?: "all" | "unread";
  language?: Language;
};
export type GetUnreadCountApiResponse = /** status 200 OK */ {
  unreadCount: number;
};
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type SetCategoryMutedApiResponse = unknown;
export type SetCategoryMutedApiArg = {
  category: MutableNotificationCategory;
  body: {
    isMuted: boolean;
  };
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  body: {
    token: string;
  };
};
export type GetFileApiResponse = /** status 200 OK */ Blob;
export type GetFileApiArg = {
  fileId: string;
};
export type ListHospitalsApiResponse = /** status 200 OK */ {
  items: Hospital[];
  nextCursor: string | null;
};
export type ListHospitalsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  nearProvince?: Province;
};
export type ListStaffHospitalsApiResponse = /** status 200 OK */ {
  items: Hospital[];
  nextCursor: string | null;
};
export type ListStaffHospitalsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  nearProvince?: Province;
  status?: "active" | "inactive";
};
export type GetStaffHospitalApiResponse = /** status 200 OK */ StaffHospital;
export type GetStaffHospitalApiArg = {
  hospitalId: string;
};
export type SaveHospitalApiResponse = /** status 200 OK */ StaffHospital;
export type SaveHospitalApiArg = {
  hospitalId: string;
  hospitalInput: HospitalInput;
};
export type SetHospitalActiveApiResponse = /** status 200 OK */ StaffHospital;
export type SetHospitalActiveApiArg = {
  hospitalId: string;
  body: {
    active: boolean;
  };
};
export type PreviewHospitalImportApiResponse =
  /** status 200 OK */ ImportReport;
export type PreviewHospitalImportApiArg = {
  body: {
    encoding?: ImportEncoding;
    file: Blob;
  };
};
export type ImportHospitalsApiResponse = /** status 200 OK */ ImportReport;
export type ImportHospitalsApiArg = {
  body: {
    encoding?: ImportEncoding;
    file: Blob;
  };
};
export type ListStaffCarersApiResponse = /** status 200 OK */ {
  items: StaffCarerSummary[];
  nextCursor: string | null;
};
export type ListStaffCarersApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  status?: CarerStatus;
};
export type CreateCarerApiResponse = /** status 200 OK */ StaffCarer;
export type CreateCarerApiArg = {
  body: {
    displayName: string;
    phone: string;
    kind: CarerKind;
    yearsExperience: number;
    specialties: Specialty[];
    traits: Trait[];
    languages: SpokenLanguage[];
    province: Province;
    pin: Pin;
    radiusKm?: number;
    id: string;
  };
};
export type GetStaffCarerApiResponse = /** status 200 OK */ StaffCarer;
export type GetStaffCarerApiArg = {
  carerId: string;
};
export type UpdateCarerApiResponse = /** status 200 OK */ StaffCarer;
export type UpdateCarerApiArg = {
  carerId: string;
  carerEdit: CarerEdit;
};
export type ReplaceCarerPhotoApiResponse = /** status 200 OK */ StaffCarer;
export type ReplaceCarerPhotoApiArg = {
  carerId: string;
  body: {
    file: Blob;
  };
};
export type RecordCarerChecksApiResponse = /** status 200 OK */ StaffCarer;
export type RecordCarerChecksApiArg = {
  carerId: string;
  carerChecks: CarerChecks;
};
export type VerifyCarerApiResponse = /** status 200 OK */ StaffCarer;
export type VerifyCarerApiArg = {
  carerId: string;
};
export type RejectCarerApiResponse = /** status 200 OK */ StaffCarer;
export type RejectCarerApiArg = {
  carerId: string;
  body: {
    reason: string;
  };
};
export type SuspendCarerApiResponse = /** status 200 OK */ StaffCarer;
export type SuspendCarerApiArg = {
  carerId: string;
  body: {
    reason: string;
  };
};
export type ListAttentionItemsApiResponse = /** status 200 OK */ {
  items: AttentionItem[];
  nextCursor: string | null;
};
export type ListAttentionItemsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetQueueCountsApiResponse = /** status 200 OK */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListAuditEntriesApiResponse = /** status 200 OK */ {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ListAuditEntriesApiArg = {
  cursor?: string;
  limit?: number;
  action?: AuditAction;
  actor?: string;
  bookingId?: string;
  carerId?: string;
  fromDate?: string;
  toDate?: string;
};
export type ListEldersApiResponse = /** status 200 OK */ {
  items: ElderSummary[];
};
export type ListEldersApiArg = void;
export type CreateElderApiResponse = /** status 200 OK */ Elder;
export type CreateElderApiArg = {
  newElder: NewElder;
};
export type GetElderApiResponse = /** status 200 OK */ Elder;
export type GetElderApiArg = {
  elderId: string;
};
export type UpdateElderApiResponse = /** status 200 OK */ Elder;
export type UpdateElderApiArg = {
  elderId: string;
  elderEdit: ElderEdit;
};
export type DeleteElderApiResponse = unknown;
export type DeleteElderApiArg = {
  elderId: string;
};
export type WithdrawConsentApiResponse = unknown;
export type WithdrawConsentApiArg = {
  elderId: string;
};
export type ListProfileViewsApiResponse = /** status 200 OK */ {
  items: ProfileView[];
  nextCursor: string | null;
};
export type ListProfileViewsApiArg = {
  elderId: string;
  cursor?: string;
  limit?: number;
};
export type GetFamilyApiResponse = /** status 200 OK */ Family;
export type GetFamilyApiArg = {
  elderId: string;
};
export type UnlinkRelativeApiResponse = unknown;
export type UnlinkRelativeApiArg = {
  elderId: string;
  userId: string;
};
export type IssueLinkCodeApiResponse = /** status 200 OK */ LinkCode;
export type IssueLinkCodeApiArg = {
  elderId: string;
  body: {
    kind: LinkCodeKind;
  };
};
export type PreviewLinkCodeApiResponse = /** status 200 OK */ {
  name: string;
};
export type PreviewLinkCodeApiArg = {
  body: {
    code: string;
  };
};
export type RedeemLinkCodeApiResponse = /** status 200 OK */ ElderSummary;
export type RedeemLinkCodeApiArg = {
  body: {
    code: string;
    consent?: NewConsent;
  };
};
export type SearchCarersApiResponse = /** status 200 OK */ CarerMatchPage;
export type SearchCarersApiArg = {
  cursor?: string;
  limit?: number;
  elderId: string;
  service: Service;
  date: string;
  slot?: Slot;
  appointmentTime?: string;
  carerKind: CarerKind;
  traits?: Trait[];
  languages?: SpokenLanguage[];
  preferredCarerId?: string;
  bookingId?: string;
};
export type GetCarerProfileApiResponse = /** status 200 OK */ CarerProfile;
export type GetCarerProfileApiArg = {
  carerId: string;
};
export type ListOffersApiResponse = /** status 200 OK */ {
  items: Offer[];
  nextCursor: string | null;
};
export type ListOffersApiArg = {
  cursor?: string;
  limit?: number;
};
export type AcceptOfferApiResponse = /** status 200 OK */ Job;
export type AcceptOfferApiArg = {
  offerId: string;
};
export type DeclineOfferApiResponse = unknown;
export type DeclineOfferApiArg = {
  offerId: string;
};
export type WithdrawFromJobApiResponse = unknown;
export type WithdrawFromJobApiArg = {
  bookingId: string;
  body: {
    reason: string;
  };
};
export type ListJobsApiResponse = /** status 200 OK */ {
  items: Job[];
  nextCursor: string | null;
};
export type ListJobsApiArg = {
  cursor?: string;
  limit?: number;
  scope: "upcoming" | "past";
};
export type GetJobApiResponse = /** status 200 OK */ Job;
export type GetJobApiArg = {
  bookingId: string;
};
export type RecordStepApiResponse = /** status 200 OK */ Job;
export type RecordStepApiArg = {
  bookingId: string;
  newStep: NewStep;
};
export type RequestRescheduleApiResponse = /** status 200 OK */ Booking;
export type RequestRescheduleApiArg = {
  bookingId: string;
  newReschedule: NewReschedule;
};
export type DismissRescheduleApiResponse = unknown;
export type DismissRescheduleApiArg = {
  bookingId: string;
  rescheduleId: string;
};
export type RematchRescheduleApiResponse = unknown;
export type RematchRescheduleApiArg = {
  bookingId: string;
  rescheduleId: string;
};
export type AcceptRescheduleApiResponse = unknown;
export type AcceptRescheduleApiArg = {
  bookingId: string;
  rescheduleId: string;
};
export type DeclineRescheduleApiResponse = unknown;
export type DeclineRescheduleApiArg = {
  bookingId: string;
  rescheduleId: string;
};
export type CreateReviewApiResponse = /** status 200 OK */ Booking;
export type CreateReviewApiArg = {
  bookingId: string;
  newReview: NewReview;
};
export type ListCarerReviewsApiResponse = /** status 200 OK */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListCarerReviewsApiArg = {
  carerId: string;
  cursor?: string;
  limit?: number;
};
export type ListStaffBookingsApiResponse = /** status 200 OK */ {
  items: BookingSummary[];
  nextCursor: string | null;
};
export type ListStaffBookingsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  status?: BookingStatus;
};
export type GetStaffBookingApiResponse = /** status 200 OK */ StaffBooking;
export type GetStaffBookingApiArg = {
  bookingId: string;
};
export type ListEligibleCarersApiResponse = /** status 200 OK */ {
  items: CarerMatch[];
  nextCursor: string | null;
};
export type ListEligibleCarersApiArg = {
  bookingId: string;
  cursor?: string;
  limit?: number;
};
export type DirectBookingApiResponse = unknown;
export type DirectBookingApiArg = {
  bookingId: string;
  body: {
    carerId: string;
  };
};
export type CancelStaffBookingApiResponse = unknown;
export type CancelStaffBookingApiArg = {
  bookingId: string;
  body: {
    reason: string;
  };
};
export type EndJobApiResponse = unknown;
export type EndJobApiArg = {
  bookingId: string;
  jobEnd: JobEnd;
};
export type WriteOffBalanceApiResponse = unknown;
export type WriteOffBalanceApiArg = {
  bookingId: string;
  body: {
    reason: string;
  };
};
export type ExportAccountApiResponse = /** status 200 OK */ DataExport;
export type ExportAccountApiArg = void;
export type GetBookingPaymentsApiResponse =
  /** status 200 OK */ BookingPayments;
export type GetBookingPaymentsApiArg = {
  bookingId: string;
};
export type ListPaymentsApiResponse = /** status 200 OK */ {
  items: PaymentHistoryItem[];
  nextCursor: string | null;
};
export type ListPaymentsApiArg = {
  cursor?: string;
  limit?: number;
};
export type UploadSlipApiResponse = /** status 200 OK */ BookingPayments;
export type UploadSlipApiArg = {
  paymentId: string;
  body: {
    id: string;
    file: Blob;
  };
};
export type CancelPaymentApiResponse = /** status 200 OK */ BookingPayments;
export type CancelPaymentApiArg = {
  paymentId: string;
};
export type ListSlipQueueApiResponse = /** status 200 OK */ {
  items: QueuedSlip[];
  nextCursor: string | null;
};
export type ListSlipQueueApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetSlipReviewApiResponse = /** status 200 OK */ SlipReview;
export type GetSlipReviewApiArg = {
  slipId: string;
};
export type ApproveSlipApiResponse = unknown;
export type ApproveSlipApiArg = {
  slipId: string;
};
export type RejectSlipApiResponse = unknown;
export type RejectSlipApiArg = {
  slipId: string;
  slipRejection: SlipRejection;
};
export type ListRefundCasesApiResponse = /** status 200 OK */ {
  items: RefundCase[];
  nextCursor: string | null;
};
export type ListRefundCasesApiArg = {
  cursor?: string;
  limit?: number;
  state?: "open" | "settled";
};
export type GetRefundCaseApiResponse = /** status 200 OK */ RefundCase;
export type GetRefundCaseApiArg = {
  refundId: string;
};
export type SettleRefundApiResponse = unknown;
export type SettleRefundApiArg = {
  refundId: string;
  refundSettlement: RefundSettlement;
};
export type ExportPaymentsApiResponse = /** status 200 OK */ Blob;
export type ExportPaymentsApiArg = {
  from: string;
  to: string;
};
export type ListMedicationsApiResponse = /** status 200 OK */ {
  items: Medication[];
};
export type ListMedicationsApiArg = {
  elderId: string;
};
export type CreateMedicationApiResponse = /** status 200 OK */ Medication;
export type CreateMedicationApiArg = {
  elderId: string;
  newMedication: NewMedication;
};
export type CheckMedicationApiResponse =
  /** status 200 OK */ MedicationWarnings;
export type CheckMedicationApiArg = {
  elderId: string;
  medicationDraft: MedicationDraft;
};
export type UpdateMedicationApiResponse = /** status 200 OK */ Medication;
export type UpdateMedicationApiArg = {
  elderId: string;
  medicationId: string;
  medicationEdit: MedicationEdit;
};
export type DeleteMedicationApiResponse = unknown;
export type DeleteMedicationApiArg = {
  elderId: string;
  medicationId: string;
};
export type UploadMedicationPhotoApiResponse = /** status 200 OK */ Medication;
export type UploadMedicationPhotoApiArg = {
  elderId: string;
  medicationId: string;
  body: {
    file: Blob;
  };
};
export type DeleteMedicationPhotoApiResponse = /** status 200 OK */ Medication;
export type DeleteMedicationPhotoApiArg = {
  elderId: string;
  medicationId: string;
};
export type GetDoseCalendarApiResponse = /** status 200 OK */ DoseCalendar;
export type GetDoseCalendarApiArg = {
  elderId: string;
  month: string;
};
export type ListDayDosesApiResponse = /** status 200 OK */ DayDoses;
export type ListDayDosesApiArg = {
  elderId: string;
  date: string;
};
export type ConfirmDosesApiResponse = /** status 200 OK */ {
  items: Dose[];
};
export type ConfirmDosesApiArg = {
  elderId: string;
  body: {
    doses: DoseKey[];
    outcome: DoseOutcome;
    note?: string;
  };
};
export type UndoDosesApiResponse = unknown;
export type UndoDosesApiArg = {
  elderId: string;
  body: {
    doses: DoseKey[];
  };
};
export type ListVisitDosesApiResponse = /** status 200 OK */ CarerVisitDoses;
export type ListVisitDosesApiArg = {
  bookingId: string;
};
export type GetDoctorSummaryApiResponse = /** status 200 OK */ DoctorSummary;
export type GetDoctorSummaryApiArg = {
  elderId: string;
};
export type ListDoseRemindersApiResponse = /** status 200 OK */ {
  items: ElderReminders[];
};
export type ListDoseRemindersApiArg = void;
export type SetDoseRemindersApiResponse = unknown;
export type SetDoseRemindersApiArg = {
  elderId: string;
  body: {
    isEnabled: boolean;
  };
};
export type GetJobReportsApiResponse = /** status 200 OK */ JobReports;
export type GetJobReportsApiArg = {
  bookingId: string;
};
export type SubmitReportApiResponse = unknown;
export type SubmitReportApiArg = {
  bookingId: string;
  reportInput: ReportInput;
};
export type UploadAppointmentCardApiResponse = unknown;
export type UploadAppointmentCardApiArg = {
  bookingId: string;
  body: {
    file: Blob;
  };
};
export type DeleteAppointmentCardApiResponse = unknown;
export type DeleteAppointmentCardApiArg = {
  bookingId: string;
};
export type GetVisitReportApiResponse = /** status 200 OK */ VisitReport;
export type GetVisitReportApiArg = {
  bookingId: string;
};
export type SetBookingReminderApiResponse = unknown;
export type SetBookingReminderApiArg = {
  bookingId: string;
};
export type CancelBookingReminderApiResponse = unknown;
export type CancelBookingReminderApiArg = {
  bookingId: string;
};
export type ListReportsApiResponse = /** status 200 OK */ {
  items: ReportSummary[];
  nextCursor: string | null;
};
export type ListReportsApiArg = {
  elderId: string;
  cursor?: string;
  limit?: number;
};
export type GetWellbeingApiResponse = /** status 200 OK */ Wellbeing;
export type GetWellbeingApiArg = {
  elderId: string;
};
export type GetEmergencyCardApiResponse = /** status 200 OK */ EmergencyCard;
export type GetEmergencyCardApiArg = {
  elderId: string;
};
export type ListEmergencyCardsApiResponse = /** status 200 OK */ {
  items: EmergencyCard[];
};
export type ListEmergencyCardsApiArg = void;
export type ReportIncidentApiResponse = unknown;
export type ReportIncidentApiArg = {
  bookingId: string;
  newIncident: NewIncident;
};
export type ListIncidentsApiResponse = /** status 200 OK */ IncidentList;
export type ListIncidentsApiArg = {
  bookingId: string;
};
export type ResolveIncidentApiResponse = unknown;
export type ResolveIncidentApiArg = {
  incidentId: string;
  body: {
    note: string;
  };
};
export type GetCarerAccountApiResponse = /** status 200 OK */ CarerAccount;
export type GetCarerAccountApiArg = void;
export type ListAgendaDaysApiResponse = /** status 200 OK */ {
  items: AgendaDay[];
};
export type ListAgendaDaysApiArg = {
  startDate: string;
  dayCount: number;
};
export type ListWorkMonthsApiResponse = /** status 200 OK */ {
  items: WorkMonth[];
};
export type ListWorkMonthsApiArg = void;
export type GetAvailabilityApiResponse = /** status 200 OK */ Availability;
export type GetAvailabilityApiArg = void;
export type SetWorkingWeekdaysApiResponse = unknown;
export type SetWorkingWeekdaysApiArg = {
  body: {
    weekdays: number[];
  };
};
export type AddTimeOffApiResponse = unknown;
export type AddTimeOffApiArg = {
  newTimeOff: NewTimeOff;
};
export type DeleteTimeOffApiResponse = unknown;
export type DeleteTimeOffApiArg = {
  timeOffId: string;
};
export type SendAssistantMessageApiResponse =
  /** status 200 OK */ AssistantMessage;
export type SendAssistantMessageApiArg = {
  body: {
    id: string;
    text: string;
  };
};
export type ListAssistantMessagesApiResponse = /** status 200 OK */ {
  items: AssistantMessage[];
  nextCursor: string | null;
};
export type ListAssistantMessagesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ClearAssistantMessagesApiResponse = unknown;
export type ClearAssistantMessagesApiArg = void;
export type BookingStatus =
  | "pending_match"
  | "matched"
  | "awaiting_deposit"
  | "confirmed"
  | "in_progress"
  | "completed"
  | "awaiting_balance"
  | "closed"
  | "cancelled";
export type Service = "home_care" | "escort";
export type Slot = "morning" | "afternoon" | "evening" | "full_day";
export type BookingHospital = {
  id: string;
  nameTh: string;
  nameEn: string | null;
  active: boolean;
};
export type Department =
  | "internal_medicine"
  | "cardiology"
  | "surgery"
  | "orthopedics"
  | "eye"
  | "ear_nose_throat"
  | "neurology"
  | "oncology"
  | "family_medicine"
  | "physiotherapy"
  | "dentistry"
  | "psychiatry"
  | "dialysis"
  | "other";
export type Step =
  | "departed"
  | "arrived"
  | "registered"
  | "seeing_doctor"
  | "medicine"
  | "returning"
  | "home"
  | "done";
export type CancelReason =
  "family" | "staff" | "no_match" | "deposit_unpaid" | "slip_unreviewed";
export type Reschedule = {
  id: string;
  status: "pending" | "declined";
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
};
export type NamedPerson = {
  id: string;
  name: string;
};
export type CarerKind = "carer" | "nursing_assistant" | "nurse";
export type BookingCarer = {
  id: string;
  name: string;
  kind: CarerKind;
  photoFileId: string | null;
  phone: string | null;
  ratingAverage: number;
  ratingCount: number;
};
export type ReturnReason =
  "carer_withdrew" | "carer_unavailable" | "rescheduled";
export type Matching = {
  state: "searching" | "offered" | "choice_needed";
  chosenCarer: NamedPerson | null;
  openOfferCount: number;
  nextOfferAt: string | null;
  isDelayed: boolean;
  cancelsAt: string;
  returnReason: ReturnReason | null;
};
export type PaymentPart = "deposit" | "balance";
export type PaymentStatus =
  "awaiting" | "slip_uploaded" | "approved" | "rejected" | "cancelled";
export type PaymentSummary = {
  id: string;
  part: PaymentPart;
  amount: number;
  status: PaymentStatus;
  dueAt: string | null;
  isOverdue: boolean;
  approvedAt: string | null;
};
export type BookingActions = {
  canCancel: boolean;
  canRematch: boolean;
  canReschedule: boolean;
  canPay: boolean;
  canReview: boolean;
};
export type Trait = "overnight" | "own_vehicle" | "pet_friendly" | "vaccinated";
export type SpokenLanguage =
  | "thai"
  | "english"
  | "isan"
  | "northern_thai"
  | "southern_thai"
  | "chinese"
  | "malay"
  | "burmese"
  | "khmer";
export type StepOutcome = "done" | "not_needed";
export type TimelineStep = {
  step: Step;
  outcome: StepOutcome | null;
  at: string | null;
  note: string | null;
};
export type RefundStatus = "open" | "refunded" | "declined";
export type RefundSummary = {
  id: string;
  status: RefundStatus;
  amount: number | null;
  transferReference: string | null;
  note: string | null;
  createdAt: string;
  settledAt: string | null;
};
export type ReviewTag =
  | "punctual"
  | "gentle"
  | "attentive"
  | "skilled"
  | "good_communication"
  | "friendly"
  | "clean"
  | "would_book_again";
export type Booking = {
  id: string;
  reference: string;
  status: BookingStatus;
  service: Service;
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  hospital: BookingHospital | null;
  department: Department | null;
  price: number;
  currentStep: Step | null;
  currentStepAt: string | null;
  recordedStepCount: number;
  stepCount: number;
  isLate: boolean;
  hasReport: boolean;
  cancelReason: CancelReason | null;
  reschedule: Reschedule | null;
  elder: NamedPerson;
  carerKind: CarerKind;
  carer: BookingCarer | null;
  matching: Matching | null;
  openPayment: PaymentSummary | null;
  actions: BookingActions;
  traits: Trait[];
  languages: SpokenLanguage[];
  deposit: number;
  adjustment: number;
  balance: number;
  endReason: string | null;
  steps: TimelineStep[];
  payments: PaymentSummary[];
  refund: RefundSummary | null;
  cancellationOpensRefund: boolean;
  review: {
    stars: number;
    text: string | null;
    tags: ReviewTag[];
  } | null;
  bookedByName: string;
  cancelledByName: string | null;
  createdAt: string;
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
  | "message_too_long"
  | "phone_invalid"
  | "phone_not_mobile"
  | "phone_not_thai"
  | "code_incorrect"
  | "code_expired"
  | "code_resend_too_soon"
  | "phone_locked"
  | "sms_unavailable"
  | "booking_state_changed"
  | "booking_too_soon"
  | "booking_too_far"
  | "booking_overlap"
  | "price_changed"
  | "hospital_inactive"
  | "carer_unavailable"
  | "offer_taken"
  | "offer_closed"
  | "carer_schedule_conflict"
  | "carer_not_eligible"
  | "step_out_of_order"
  | "step_not_skippable"
  | "departure_too_early"
  | "deposit_not_approved"
  | "reschedule_price_differs"
  | "reschedule_unchanged"
  | "reschedule_closed"
  | "review_not_allowed"
  | "review_exists"
  | "adjustment_too_low"
  | "time_off_in_past"
  | "time_off_order"
  | "time_off_too_far"
  | "time_off_overlap"
  | "time_off_has_jobs"
  | "carer_phone_in_use"
  | "carer_radius_too_large"
  | "carer_checks_incomplete"
  | "carer_license_expired"
  | "carer_status_changed"
  | "carer_edit_conflict"
  | "birth_date_in_future"
  | "pin_outside_thailand"
  | "consent_required"
  | "elder_edit_conflict"
  | "elder_profile_exists"
  | "elder_has_active_job"
  | "elder_limit_reached"
  | "family_limit_reached"
  | "link_code_malformed"
  | "link_code_incorrect"
  | "link_code_expired"
  | "link_code_for_elder"
  | "link_code_for_relative"
  | "link_locked"
  | "already_linked"
  | "last_family_member"
  | "account_has_active_job"
  | "carer_has_active_job"
  | "file_missing"
  | "file_too_large"
  | "image_not_jpeg"
  | "image_corrupt"
  | "image_too_many_pixels"
  | "hospital_code_in_use"
  | "hospital_name_in_use"
  | "hospital_edit_conflict"
  | "import_encoding_invalid"
  | "import_not_csv"
  | "import_header_missing"
  | "import_columns_ambiguous"
  | "import_quote_invalid"
  | "import_too_many_lines"
  | "import_line_too_long"
  | "import_file_empty"
  | "import_rows_invalid"
  | "dose_times_duplicated"
  | "end_date_before_start"
  | "end_date_in_past"
  | "medication_changed"
  | "medication_consent_required"
  | "medication_limit_reached"
  | "dose_not_scheduled"
  | "dose_too_early"
  | "dose_carer_present"
  | "dose_outside_visit"
  | "dose_undo_unavailable"
  | "doses_unresolved"
  | "payment_closed"
  | "payment_already_approved"
  | "payment_deadline_passed"
  | "balance_not_overdue"
  | "slip_replaced"
  | "slip_withdrawn"
  | "slip_already_decided"
  | "refund_already_settled"
  | "refund_amount_too_large"
  | "date_range_reversed"
  | "report_required"
  | "report_before_arrival"
  | "report_consent_required"
  | "reading_impossible"
  | "reading_unusual"
  | "appointment_not_in_future"
  | "reminder_not_needed";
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
export type BookingSummary = {
  id: string;
  reference: string;
  status: BookingStatus;
  service: Service;
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  hospital: BookingHospital | null;
  department: Department | null;
  price: number;
  currentStep: Step | null;
  currentStepAt: string | null;
  recordedStepCount: number;
  stepCount: number;
  isLate: boolean;
  hasReport: boolean;
  cancelReason: CancelReason | null;
  reschedule: Reschedule | null;
  elder: NamedPerson;
  carerKind: CarerKind;
  carer: BookingCarer | null;
  matching: Matching | null;
  openPayment: PaymentSummary | null;
  actions: BookingActions;
};
export type NewBooking = {
  id: string;
  elderId: string;
  service: Service;
  date: string;
  slot?: Slot;
  appointmentTime?: string;
  carerKind: CarerKind;
  hospitalId?: string;
  department?: Department;
  traits?: Trait[];
  languages?: SpokenLanguage[];
  carerId?: string;
  expectedPrice: number;
};
export type SlotOption = {
  slot: Slot;
  startTime: string;
  endTime: string;
  unavailableReason: ("too_soon" | "too_far" | "overlap") | null;
};
export type PriceOption = {
  service: Service;
  slot: Slot | null;
  carerKind: CarerKind;
  price: number;
  deposit: number;
};
export type BookingOptions = {
  minDate: string;
  maxDate: string;
  earliestAppointmentAt: string;
  latestAppointmentAt: string;
  slots: SlotOption[];
  prices: PriceOption[];
  minLeadHours: number;
  maxLeadDays: number;
  escortLeadHours: number;
  escortDurationHours: number;
  depositPercent: number;
  depositDueHours: number;
  reviewMaxCharacters: number;
};
export type Quote = {
  startsAt: string;
  endsAt: string;
  rate: number;
  blockCount: number;
  travelFee: number;
  price: number;
  deposit: number;
  balance: number;
};
export type MatchingChange = {
  carerId?: string;
  traits?: Trait[];
  languages?: SpokenLanguage[];
};
export type ElderSummary = {
  id: string;
  name: string;
};
export type MealTiming = "before_food" | "with_food" | "after_food";
export type DoseStatus = "pending" | "taken" | "taken_late" | "missed";
export type DoseLog = {
  confirmedByName: string;
  isOwn: boolean;
  confirmedAt: string;
  note: string | null;
};
export type Dose = {
  medicationId: string;
  scheduledAt: string;
  name: string;
  dose: string;
  mealTiming: MealTiming | null;
  notes: string;
  photoFileId: string | null;
  status: DoseStatus;
  log: DoseLog | null;
  opensAt: string;
  dueUntil: string;
  canConfirm: boolean;
  canMarkMissed: boolean;
  canUndo: boolean;
};
export type DayDoses = {
  date: string;
  doses: Dose[];
  refreshAt: string | null;
  presentCarerName: string | null;
};
export type ElderDay = {
  elder: ElderSummary;
  nextBooking: BookingSummary | null;
  dayDoses: DayDoses;
};
export type Home = {
  elders: ElderSummary[];
  selected: ElderDay | null;
  unreadCount: number;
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
export type NotificationCategory =
  "bookings" | "job_status" | "payments" | "doses" | "family" | "urgent";
export type ScreenName =
  | "home"
  | "bookings"
  | "newBooking"
  | "booking"
  | "payment"
  | "paymentHistory"
  | "review"
  | "visitReport"
  | "job"
  | "jobs"
  | "carerWeek"
  | "medication"
  | "doctorSummary"
  | "addElder"
  | "elderProfile"
  | "family"
  | "linkCode"
  | "scanLink"
  | "wellbeing"
  | "emergencyCard"
  | "notifications"
  | "settings"
  | "privacy"
  | "assistant"
  | "attention";
export type ScreenTarget = {
  screen: ScreenName;
  bookingId?: string;
  elderId?: string;
};
export type Notification = {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: ScreenTarget;
  createdAt: string;
  isRead: boolean;
};
export type NotificationSettings = {
  mutedCategories: NotificationCategory[];
};
export type MutableNotificationCategory =
  "bookings" | "job_status" | "payments" | "doses" | "family";
export type Province =
  | "TH-10"
  | "TH-11"
  | "TH-12"
  | "TH-13"
  | "TH-14"
  | "TH-15"
  | "TH-16"
  | "TH-17"
  | "TH-18"
  | "TH-19"
  | "TH-20"
  | "TH-21"
  | "TH-22"
  | "TH-23"
  | "TH-24"
  | "TH-25"
  | "TH-26"
  | "TH-27"
  | "TH-30"
  | "TH-31"
  | "TH-32"
  | "TH-33"
  | "TH-34"
  | "TH-35"
  | "TH-36"
  | "TH-37"
  | "TH-38"
  | "TH-39"
  | "TH-40"
  | "TH-41"
  | "TH-42"
  | "TH-43"
  | "TH-44"
  | "TH-45"
  | "TH-46"
  | "TH-47"
  | "TH-48"
  | "TH-49"
  | "TH-50"
  | "TH-51"
  | "TH-52"
  | "TH-53"
  | "TH-54"
  | "TH-55"
  | "TH-56"
  | "TH-57"
  | "TH-58"
  | "TH-60"
  | "TH-61"
  | "TH-62"
  | "TH-63"
  | "TH-64"
  | "TH-65"
  | "TH-66"
  | "TH-67"
  | "TH-70"
  | "TH-71"
  | "TH-72"
  | "TH-73"
  | "TH-74"
  | "TH-75"
  | "TH-76"
  | "TH-77"
  | "TH-80"
  | "TH-81"
  | "TH-82"
  | "TH-83"
  | "TH-84"
  | "TH-85"
  | "TH-86"
  | "TH-90"
  | "TH-91"
  | "TH-92"
  | "TH-93"
  | "TH-94"
  | "TH-95"
  | "TH-96";
export type Hospital = {
  id: string;
  code: string | null;
  nameTh: string;
  nameEn: string | null;
  province: Province;
  lat: number | null;
  lng: number | null;
  active: boolean;
};
export type StaffHospital = {
  id: string;
  code: string | null;
  nameTh: string;
  nameEn: string | null;
  province: Province;
  lat: number | null;
  lng: number | null;
  active: boolean;
  version: number;
  upcomingBookingCount: number;
};
export type Pin = {
  lat: number;
  lng: number;
};
export type HospitalInput = {
  code: string | null;
  nameTh: string;
  nameEn: string | null;
  province: Province;
  pin: Pin | null;
  version?: number;
};
export type ImportedHospital = {
  code: string | null;
  nameTh: string;
  nameEn: string | null;
  province: Province;
  lat: number | null;
  lng: number | null;
};
export type ImportField =
  "code" | "nameTh" | "nameEn" | "province" | "lat" | "lng";
export type ImportChange = {
  line: number;
  before: ImportedHospital | null;
  after: ImportedHospital;
  changedFields: ImportField[];
};
export type ImportProblem = {
  line: number;
  code:
    | "extra_cells"
    | "name_missing"
    | "name_too_long"
    | "name_garbled"
    | "province_missing"
    | "province_unknown"
    | "province_conflict"
    | "code_invalid"
    | "location_invalid"
    | "duplicate_row"
    | "match_ambiguous";
  value: string;
};
export type ImportReport = {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  problemCount: number;
  changes: ImportChange[];
  problems: ImportProblem[];
};
export type ImportEncoding = "utf-8" | "windows-874";
export type CarerStatus = "pending" | "verified" | "rejected" | "suspended";
export type StaffCarerSummary = {
  id: string;
  displayName: string;
  phone: string | null;
  photoFileId: string | null;
  kind: CarerKind;
  status: CarerStatus;
  province: Province;
  licenseState: ("missing" | "valid" | "expiring" | "expired") | null;
};
export type Specialty =
  | "dementia"
  | "stroke"
  | "diabetes"
  | "bedridden"
  | "post_surgery"
  | "wound_care"
  | "tube_feeding"
  | "physiotherapy"
  | "palliative"
  | "parkinsons"
  | "companionship";
export type StaffCarer = {
  id: string;
  displayName: string;
  phone: string | null;
  photoFileId: string | null;
  kind: CarerKind;
  status: CarerStatus;
  province: Province;
  licenseState: ("missing" | "valid" | "expiring" | "expired") | null;
  statusReason: string | null;
  yearsExperience: number;
  specialties: Specialty[];
  traits: Trait[];
  languages: SpokenLanguage[];
  lat: number;
  lng: number;
  radiusKm: number;
  ratingAverage: number;
  ratingCount: number;
  identityCheckedAt: string | null;
  backgroundCheckedAt: string | null;
  licenseNumber: string | null;
  licenseExpiresOn: string | null;
  version: number;
  createdAt: string;
  actions: ("verify" | "reject" | "suspend")[];
};
export type CarerEdit = {
  displayName: string;
  phone: string;
  kind: CarerKind;
  yearsExperience: number;
  specialties: Specialty[];
  traits: Trait[];
  languages: SpokenLanguage[];
  province: Province;
  pin: Pin;
  radiusKm?: number;
  version?: number;
};
export type CarerChecks = {
  isIdentityChecked: boolean;
  isBackgroundChecked: boolean;
  licenseNumber: string | null;
  licenseExpiresOn: string | null;
  version?: number;
};
export type AttentionKind =
  | "incident"
  | "late_arrival"
  | "overrun"
  | "carer_unverified"
  | "unmatched"
  | "returned"
  | "slip"
  | "inactive_hospital"
  | "overdue_balance"
  | "license";
export type AttentionItem = {
  kind: AttentionKind;
  id: string;
  urgency: "now" | "today" | "later";
  at: string;
  amount: number | null;
  booking: {
    id: string;
    reference: string;
    service: Service;
  } | null;
  elderName: string | null;
  carerName: string | null;
};
export type QueueCounts = {
  attention: number;
  slips: number;
  carers: number;
  refunds: number;
};
export type AuditAction =
  | "health_profile_viewed"
  | "slip_approved"
  | "slip_rejected"
  | "refund_settled"
  | "balance_written_off"
  | "payments_exported"
  | "booking_directed"
  | "booking_cancelled"
  | "booking_ended"
  | "incident_resolved"
  | "carer_created"
  | "carer_updated"
  | "carer_checks_recorded"
  | "carer_verified"
  | "carer_rejected"
  | "carer_suspended"
  | "hospital_created"
  | "hospital_updated"
  | "hospital_activated"
  | "hospital_deactivated"
  | "hospitals_imported"
  | "staff_created";
export type AuditEntry = {
  id: number;
  at: string;
  action: AuditAction;
  actor: {
    name: string;
    role: Role;
  } | null;
  booking: {
    id: string;
    reference: string;
  } | null;
  carer: {
    id: string;
    name: string;
  } | null;
  hospital: {
    id: string;
    nameTh: string;
    nameEn: string | null;
  } | null;
  elderName: string | null;
  details: {
    [key: string]: string | number;
  } | null;
};
export type Sex = "female" | "male" | "other";
export type Condition =
  | "diabetes"
  | "hypertension"
  | "high_cholesterol"
  | "heart_disease"
  | "stroke"
  | "kidney_disease"
  | "dementia"
  | "parkinsons"
  | "knee_osteoarthritis"
  | "osteoporosis"
  | "glaucoma"
  | "copd"
  | "paralysis"
  | "pressure_sore";
export type BloodGroup = "A" | "B" | "AB" | "O" | "unknown";
export type RhFactor = "positive" | "negative" | "unknown";
export type SelfCareLevel =
  "independent" | "partial" | "dependent" | "bedridden";
export type AssistiveDevice =
  | "cane"
  | "walker"
  | "crutches"
  | "wheelchair"
  | "hospital_bed"
  | "urinary_catheter"
  | "adult_diaper"
  | "hearing_aid"
  | "feeding_tube"
  | "oxygen_concentrator";
export type HealthProfile = {
  conditions: Condition[];
  otherConditions: string[];
  drugAllergies: string[];
  bloodGroup: BloodGroup;
  rhFactor: RhFactor;
  selfCareLevel: SelfCareLevel;
  devices: AssistiveDevice[];
  otherDevices: string[];
};
export type ConsentBasis = "self" | "elder_agreed" | "legal_guardian";
export type Consent = {
  basis: ConsentBasis;
  wordingVersion: string;
  givenByName: string;
  givenAt: string;
};
export type Elder = {
  id: string;
  name: string;
  birthDate: string;
  sex: Sex;
  address: string;
  province: Province;
  pin: Pin | null;
  health: HealthProfile | null;
  consent: Consent | null;
  version: number;
  updatedAt: string;
  updatedByName: string;
  isClaimed: boolean;
  canManage: boolean;
  offlineExpiresAt: string | null;
};
export type ConsentWordingVersion = "2027-01";
export type NewConsent = {
  basis: ConsentBasis;
  wordingVersion: ConsentWordingVersion;
};
export type NewElder = {
  name: string;
  birthDate: string;
  sex: Sex;
  address: string;
  province: Province;
  pin: Pin | null;
  health?: HealthProfile;
  consent?: NewConsent;
  id: string;
};
export type ElderEdit = {
  name: string;
  birthDate: string;
  sex: Sex;
  address: string;
  province: Province;
  pin: Pin | null;
  health?: HealthProfile;
  consent?: NewConsent;
  version: number;
};
export type ProfileView = {
  id: number;
  viewerName: string;
  viewerRole: Role;
  visitDate: string | null;
  viewCount: number;
  lastViewedAt: string;
};
export type FamilyMember = {
  userId: string;
  displayName: string;
  phone: string;
  role: Role;
  isManager: boolean;
  isSelf: boolean;
  linkedAt: string;
  canUnlink: boolean;
};
export type LinkCodeKind = "link" | "claim";
export type Family = {
  elderName: string;
  members: FamilyMember[];
  codeKinds: LinkCodeKind[];
};
export type LinkCode = {
  code: string;
  issuedAt: string;
  expiresAt: string;
};
export type CarerMatch = {
  id: string;
  name: string;
  photoFileId: string | null;
  kind: CarerKind;
  yearsExperience: number;
  specialties: Specialty[];
  traits: Trait[];
  languages: SpokenLanguage[];
  ratingAverage: number;
  ratingCount: number;
  distanceKm: number | null;
  hasVisitedBefore: boolean;
  isBestMatch: boolean;
};
export type SearchChange =
  | {
      type: "remove_trait";
      trait: Trait;
    }
  | {
      type: "add_language";
      language: SpokenLanguage;
    }
  | {
      type: "change_kind";
      carerKind: CarerKind;
    }
  | {
      type: "change_date";
      date: string;
    };
export type SearchSuggestion = {
  change: SearchChange;
  carerCount: number;
  isCountCapped: boolean;
};
export type CarerMatchPage = {
  items: CarerMatch[];
  nextCursor: string | null;
  totalCount: number;
  isCountCapped: boolean;
  suggestions: SearchSuggestion[];
};
export type CarerProfile = {
  id: string;
  name: string;
  photoFileId: string | null;
  kind: CarerKind;
  yearsExperience: number;
  specialties: Specialty[];
  traits: Trait[];
  languages: SpokenLanguage[];
  ratingAverage: number;
  ratingCount: number;
};
export type OfferSource = "best_match" | "chosen" | "staff";
export type Offer = {
  id: string;
  bookingId: string;
  source: OfferSource;
  service: Service;
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  hospital: BookingHospital | null;
  distanceKm: number | null;
  price: number;
  createdAt: string;
};
export type NextStep = {
  step: Step;
  isSkippable: boolean;
  blocker: ("deposit_not_approved" | "departure_too_early") | null;
};
export type Job = {
  id: string;
  reference: string;
  status: BookingStatus;
  service: Service;
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  hospital: BookingHospital | null;
  department: Department | null;
  price: number;
  currentStep: Step | null;
  currentStepAt: string | null;
  recordedStepCount: number;
  stepCount: number;
  isLate: boolean;
  hasReport: boolean;
  cancelReason: CancelReason | null;
  reschedule: Reschedule | null;
  elder: NamedPerson | null;
  steps: TimelineStep[];
  nextStep: NextStep | null;
  departureOpensAt: string;
  canWithdraw: boolean;
  offlineExpiresAt: string | null;
};
export type NewStep = {
  step: Step;
  outcome?: StepOutcome;
  note?: string;
};
export type NewReschedule = {
  id: string;
  date: string;
  slot?: Slot;
  appointmentTime?: string;
};
export type NewReview = {
  id: string;
  stars: number;
  text?: string;
  tags?: ReviewTag[];
};
export type Review = {
  id: string;
  authorName: string | null;
  stars: number;
  text: string | null;
  tags: ReviewTag[];
  createdAt: string;
};
export type BookingContact = {
  id: string;
  name: string;
  role: Role;
  phone: string | null;
};
export type BookingHistoryEntry = {
  status: BookingStatus;
  by: BookingContact | null;
  note: string | null;
  at: string;
};
export type OfferStatus =
  | "open"
  | "accepted"
  | "declined"
  | "carer_withdrew"
  | "taken"
  | "unavailable"
  | "cancelled";
export type BookingOfferEntry = {
  id: string;
  carer: BookingContact;
  source: OfferSource;
  status: OfferStatus;
  createdAt: string;
  closedAt: string | null;
};
export type BookingRescheduleEntry = {
  id: string;
  status: "pending" | "declined" | "applied" | "dismissed";
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  createdAt: string;
};
export type StaffBooking = {
  id: string;
  reference: string;
  status: BookingStatus;
  service: Service;
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
  startsAt: string;
  endsAt: string;
  hospital: BookingHospital | null;
  department: Department | null;
  price: number;
  currentStep: Step | null;
  currentStepAt: string | null;
  recordedStepCount: number;
  stepCount: number;
  isLate: boolean;
  hasReport: boolean;
  cancelReason: CancelReason | null;
  reschedule: Reschedule | null;
  elder: NamedPerson;
  carerKind: CarerKind;
  carer: BookingCarer | null;
  matching: Matching | null;
  openPayment: PaymentSummary | null;
  traits: Trait[];
  languages: SpokenLanguage[];
  deposit: number;
  adjustment: number;
  balance: number;
  endReason: string | null;
  steps: TimelineStep[];
  payments: PaymentSummary[];
  refund: RefundSummary | null;
  cancellationOpensRefund: boolean;
  review: {
    stars: number;
    text: string | null;
    tags: ReviewTag[];
  } | null;
  bookedByName: string;
  cancelledByName: string | null;
  createdAt: string;
  province: Province;
  family: BookingContact[];
  carerContact: BookingContact | null;
  history: BookingHistoryEntry[];
  offers: BookingOfferEntry[];
  reschedules: BookingRescheduleEntry[];
  isOverrun: boolean;
  minAdjustment: number;
  actions: {
    canDirect: boolean;
    canCancel: boolean;
    canEnd: boolean;
    canWriteOff: boolean;
  };
};
export type JobEnd = {
  reason: string;
  adjustment: number;
};
export type DataExport = {
  exportedAt: string;
  account: {
    [key: string]: {
      [key: string]: unknown;
    }[];
  };
  elders: {
    id: string;
    name: string;
    tables: {
      [key: string]: {
        [key: string]: unknown;
      }[];
    };
  }[];
};
export type PaymentBooking = {
  id: string;
  reference: string;
  status: BookingStatus;
  cancelReason: CancelReason | null;
  service: Service;
  slot: Slot | null;
  startsAt: string;
  elderId: string;
  elderName: string;
  price: number;
  deposit: number;
  adjustment: number;
};
export type SlipStatus =
  "pending" | "approved" | "rejected" | "replaced" | "cancelled";
export type SlipRejectReason =
  | "unreadable"
  | "wrong_amount"
  | "wrong_payee"
  | "already_used"
  | "transfer_not_found"
  | "other";
export type Slip = {
  id: string;
  fileId: string | null;
  status: SlipStatus;
  bankCode: string | null;
  transactionReference: string | null;
  rejectReason: SlipRejectReason | null;
  rejectNote: string | null;
  uploadedBy: string;
  uploaderName: string;
  uploadedAt: string;
  decidedAt: string | null;
};
export type Payment = {
  id: string;
  part: PaymentPart;
  amount: number;
  status: PaymentStatus;
  dueAt: string | null;
  isOverdue: boolean;
  approvedAt: string | null;
  qrPayload: string | null;
  receiptNumber: string | null;
  canUploadSlip: boolean;
  canCancel: boolean;
  slips: Slip[];
};
export type BookingPayments = {
  booking: PaymentBooking;
  balance: number;
  payeeName: string;
  supportPhone: string;
  payments: Payment[];
  refund: RefundSummary | null;
  canCancelBooking: boolean;
};
export type PaymentHistoryItem = {
  id: string;
  part: PaymentPart;
  amount: number;
  status: PaymentStatus;
  dueAt: string | null;
  isOverdue: boolean;
  approvedAt: string | null;
  createdAt: string;
  booking: PaymentBooking;
  refund: RefundSummary | null;
};
export type QueuedSlip = {
  id: string;
  part: PaymentPart;
  amount: number;
  booking: PaymentBooking;
};
export type SlipReuse = {
  slipId: string;
  slipStatus: SlipStatus;
  matchedBy: "reference" | "file";
  bookingId: string;
  bookingReference: string;
  part: PaymentPart;
  amount: number;
  uploadedAt: string;
};
export type SlipReview = {
  slip: Slip;
  part: PaymentPart;
  amount: number;
  booking: PaymentBooking;
  payeeName: string;
  deciderName: string | null;
  replacementSlipId: string | null;
  reuses: SlipReuse[];
};
export type SlipRejection = {
  reason: SlipRejectReason;
  note?: string;
};
export type RefundCase = {
  id: string;
  status: RefundStatus;
  amount: number | null;
  transferReference: string | null;
  note: string | null;
  createdAt: string;
  settledAt: string | null;
  booking: PaymentBooking;
  slip: Slip;
  payerPhone: string | null;
  depositAmount: number;
  maxAmount: number;
  settlerName: string | null;
};
export type RefundSettlement =
  | {
      status: "refunded";
      amount: number;
      transferReference: string;
      note?: string;
    }
  | {
      status: "declined";
      note: string;
    };
export type MedicationStatus = "upcoming" | "active" | "ended";
export type Medication = {
  id: string;
  version: number;
  status: MedicationStatus;
  name: string;
  dose: string;
  mealTiming: MealTiming | null;
  notes: string;
  photoFileId: string | null;
  times: string[];
  weekdays: number[];
  startDate: string;
  endDate: string | null;
  changeStartsAt: string | null;
  updatedByName: string;
  updatedAt: string;
};
export type NewMedication = {
  times: string[];
  weekdays: number[];
  startDate: string;
  endDate: string | null;
  name: string;
  dose: string;
  mealTiming: MealTiming | null;
  notes: string;
  id: string;
};
export type MedicationWarnings = {
  matchingAllergies: string[];
  matchingMedications: string[];
  repeatsDoseToday: boolean;
};
export type MedicationDraft = {
  name: string;
  medicationId?: string;
  schedule?: {
    times: string[];
    weekdays: number[];
    startDate: string;
    endDate: string | null;
  };
};
export type MedicationEdit = {
  times: string[];
  weekdays: number[];
  startDate: string;
  endDate: string | null;
  name: string;
  dose: string;
  mealTiming: MealTiming | null;
  notes: string;
  version: number;
  allowRepeatedDose?: boolean;
};
export type Adherence = {
  takenCount: number;
  lateCount: number;
  missedCount: number;
  percent: number | null;
};
export type DoseCalendar = {
  month: string;
  hasMedications: boolean;
  adherence: Adherence;
  days: {
    date: string;
    status: DoseStatus;
  }[];
  today: DayDoses;
};
export type DoseKey = {
  medicationId: string;
  scheduledAt: string;
};
export type DoseOutcome = "taken" | "missed";
export type CarerVisitDoses = {
  doses: Dose[];
  refreshAt: string | null;
  isCarerPresent: boolean;
  unresolvedCount: number;
  elderId: string;
  offlineExpiresAt: string | null;
};
export type DoctorSummary = {
  date: string;
  elderName: string;
  birthDate: string;
  health: {
    drugAllergies: string[];
    conditions: Condition[];
    otherConditions: string[];
  } | null;
  adherenceDayCount: number;
  adherence: Adherence;
  medications: {
    medication: Medication;
    adherence: Adherence;
  }[];
  offlineExpiresAt: string | null;
};
export type ElderReminders = {
  elderId: string;
  elderName: string;
  isEnabled: boolean;
  times: string[];
};
export type Mood =
  "cheerful" | "calm" | "tired" | "low" | "anxious" | "confused";
export type Meals =
  "ate_well" | "ate_some" | "ate_little" | "refused" | "no_meal";
export type Help =
  | "bathing"
  | "dressing"
  | "toileting"
  | "meals"
  | "mobility"
  | "exercise"
  | "medicine"
  | "wound_care"
  | "housework"
  | "company";
export type Readings = {
  systolic?: number;
  diastolic?: number;
  pulse?: number;
  temperature?: number;
  glucose?: number;
};
export type NextAppointment = {
  date: string;
  time: string | null;
  department: Department | null;
};
export type ReportContent = {
  mood: Mood;
  meals: Meals | null;
  help: Help[];
  readings: Readings;
  note: string;
  doctorInstructions: string;
  nextAppointment: NextAppointment | null;
};
export type ReportSummary = {
  bookingId: string;
  service: Service;
  carerName: string;
  submittedAt: string;
  content: ReportContent;
  appointmentCardFileId: string | null;
};
export type JobReports = {
  elderId: string;
  content: ReportContent | null;
  appointmentCardFileId: string | null;
  lastReport: ReportSummary | null;
  canRecordHealth: boolean;
  offlineExpiresAt: string | null;
};
export type ReportInput = {
  mood: Mood;
  meals?: Meals | null;
  help?: Help[];
  readings?: Readings;
  note?: string;
  doctorInstructions?: string;
  nextAppointment?: NextAppointment | null;
  areReadingsConfirmed?: boolean;
};
export type FollowUp = {
  status:
    "bookable" | "too_soon" | "too_far" | "reminder_set" | "booked" | "past";
  reminderDate: string | null;
  bookingId: string | null;
};
export type VisitReport = {
  bookingId: string;
  service: Service;
  carerName: string;
  submittedAt: string;
  content: ReportContent;
  appointmentCardFileId: string | null;
  elderId: string;
  doses: Dose[];
  followUp: FollowUp | null;
};
export type Measurement = {
  at: string;
  readings: Readings;
};
export type WeeklyAdherence = {
  takenCount: number;
  lateCount: number;
  missedCount: number;
  percent: number | null;
  weekStart: string;
};
export type Wellbeing = {
  elderName: string;
  measurements: Measurement[];
  weeks: WeeklyAdherence[];
};
export type EmergencyContact = {
  userId: string;
  name: string;
  phone: string;
  role: Role;
};
export type EmergencyCard = {
  name: string;
  birthDate: string;
  sex: Sex;
  address: string;
  province: Province;
  pin: Pin | null;
  health: HealthProfile | null;
  offlineExpiresAt: string | null;
  elderId: string;
  medications: Medication[];
  contacts: EmergencyContact[];
};
export type IncidentKind =
  "fall" | "illness" | "injury" | "medicine" | "no_answer" | "safety" | "other";
export type NewIncident = {
  id: string;
  kind: IncidentKind;
  note?: string;
};
export type Incident = {
  id: string;
  bookingId: string;
  kind: IncidentKind;
  note: string;
  reportedAt: string;
  resolvedAt: string | null;
  resolution: string | null;
};
export type IncidentList = {
  elderId: string;
  items: Incident[];
  offlineExpiresAt: string | null;
};
export type CarerAccount = {
  id: string;
  name: string;
  photoFileId: string | null;
  kind: CarerKind;
  yearsExperience: number;
  specialties: Specialty[];
  traits: Trait[];
  languages: SpokenLanguage[];
  ratingAverage: number;
  ratingCount: number;
  status: CarerStatus;
  statusReason: string | null;
  isIdentityChecked: boolean;
  isBackgroundChecked: boolean;
  licenseExpiresOn: string | null;
  province: Province;
  radiusKm: number;
  supportPhone: string;
};
export type AgendaDay = {
  date: string;
  availability: "working" | "day_off" | "time_off";
  jobs: Job[];
};
export type WorkMonth = {
  month: string;
  jobCount: number;
  totalAmount: number;
};
export type TimeOff = {
  id: string;
  startDate: string;
  endDate: string;
  jobCount: number;
};
export type Availability = {
  workingWeekdays: number[];
  timeOff: TimeOff[];
};
export type NewTimeOff = {
  id: string;
  startDate: string;
  endDate: string;
  areJobsAcknowledged?: boolean;
};
export type AssistantMessage = {
  kind: "answer" | "emergency" | "medical" | "unknown";
  text: string;
  phoneNumbers: string[];
  target: ScreenTarget | null;
  suggestions: string[];
  id: string;
  question: string;
  at: string;
};
export const {
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useGetBookingOptionsQuery,
  useLazyGetBookingOptionsQuery,
  useGetBookingQuoteQuery,
  useLazyGetBookingQuoteQuery,
  useChangeBookingMatchingMutation,
  useCancelBookingMutation,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useCreateUserMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useDeleteAccountMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useSetCategoryMutedMutation,
  useRegisterPushTokenMutation,
  useGetFileQuery,
  useLazyGetFileQuery,
  useListHospitalsQuery,
  useLazyListHospitalsQuery,
  useListStaffHospitalsQuery,
  useLazyListStaffHospitalsQuery,
  useGetStaffHospitalQuery,
  useLazyGetStaffHospitalQuery,
  useSaveHospitalMutation,
  useSetHospitalActiveMutation,
  usePreviewHospitalImportMutation,
  useImportHospitalsMutation,
  useListStaffCarersQuery,
  useLazyListStaffCarersQuery,
  useCreateCarerMutation,
  useGetStaffCarerQuery,
  useLazyGetStaffCarerQuery,
  useUpdateCarerMutation,
  useReplaceCarerPhotoMutation,
  useRecordCarerChecksMutation,
  useVerifyCarerMutation,
  useRejectCarerMutation,
  useSuspendCarerMutation,
  useListAttentionItemsQuery,
  useLazyListAttentionItemsQuery,
  useGetQueueCountsQuery,
  useLazyGetQueueCountsQuery,
  useListAuditEntriesQuery,
  useLazyListAuditEntriesQuery,
  useListEldersQuery,
  useLazyListEldersQuery,
  useCreateElderMutation,
  useGetElderQuery,
  useLazyGetElderQuery,
  useUpdateElderMutation,
  useDeleteElderMutation,
  useWithdrawConsentMutation,
  useListProfileViewsQuery,
  useLazyListProfileViewsQuery,
  useGetFamilyQuery,
  useLazyGetFamilyQuery,
  useUnlinkRelativeMutation,
  useIssueLinkCodeMutation,
  usePreviewLinkCodeMutation,
  useRedeemLinkCodeMutation,
  useSearchCarersQuery,
  useLazySearchCarersQuery,
  useGetCarerProfileQuery,
  useLazyGetCarerProfileQuery,
  useListOffersQuery,
  useLazyListOffersQuery,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawFromJobMutation,
  useListJobsQuery,
  useLazyListJobsQuery,
  useGetJobQuery,
  useLazyGetJobQuery,
  useRecordStepMutation,
  useRequestRescheduleMutation,
  useDismissRescheduleMutation,
  useRematchRescheduleMutation,
  useAcceptRescheduleMutation,
  useDeclineRescheduleMutation,
  useCreateReviewMutation,
  useListCarerReviewsQuery,
  useLazyListCarerReviewsQuery,
  useListStaffBookingsQuery,
  useLazyListStaffBookingsQuery,
  useGetStaffBookingQuery,
  useLazyGetStaffBookingQuery,
  useListEligibleCarersQuery,
  useLazyListEligibleCarersQuery,
  useDirectBookingMutation,
  useCancelStaffBookingMutation,
  useEndJobMutation,
  useWriteOffBalanceMutation,
  useExportAccountMutation,
  useGetBookingPaymentsQuery,
  useLazyGetBookingPaymentsQuery,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useUploadSlipMutation,
  useCancelPaymentMutation,
  useListSlipQueueQuery,
  useLazyListSlipQueueQuery,
  useGetSlipReviewQuery,
  useLazyGetSlipReviewQuery,
  useApproveSlipMutation,
  useRejectSlipMutation,
  useListRefundCasesQuery,
  useLazyListRefundCasesQuery,
  useGetRefundCaseQuery,
  useLazyGetRefundCaseQuery,
  useSettleRefundMutation,
  useExportPaymentsQuery,
  useLazyExportPaymentsQuery,
  useListMedicationsQuery,
  useLazyListMedicationsQuery,
  useCreateMedicationMutation,
  useCheckMedicationMutation,
  useUpdateMedicationMutation,
  useDeleteMedicationMutation,
  useUploadMedicationPhotoMutation,
  useDeleteMedicationPhotoMutation,
  useGetDoseCalendarQuery,
  useLazyGetDoseCalendarQuery,
  useListDayDosesQuery,
  useLazyListDayDosesQuery,
  useConfirmDosesMutation,
  useUndoDosesMutation,
  useListVisitDosesQuery,
  useLazyListVisitDosesQuery,
  useGetDoctorSummaryQuery,
  useLazyGetDoctorSummaryQuery,
  useListDoseRemindersQuery,
  useLazyListDoseRemindersQuery,
  useSetDoseRemindersMutation,
  useGetJobReportsQuery,
  useLazyGetJobReportsQuery,
  useSubmitReportMutation,
  useUploadAppointmentCardMutation,
  useDeleteAppointmentCardMutation,
  useGetVisitReportQuery,
  useLazyGetVisitReportQuery,
  useSetBookingReminderMutation,
  useCancelBookingReminderMutation,
  useListReportsQuery,
  useLazyListReportsQuery,
  useGetWellbeingQuery,
  useLazyGetWellbeingQuery,
  useGetEmergencyCardQuery,
  useLazyGetEmergencyCardQuery,
  useListEmergencyCardsQuery,
  useLazyListEmergencyCardsQuery,
  useReportIncidentMutation,
  useListIncidentsQuery,
  useLazyListIncidentsQuery,
  useResolveIncidentMutation,
  useGetCarerAccountQuery,
  useLazyGetCarerAccountQuery,
  useListAgendaDaysQuery,
  useLazyListAgendaDaysQuery,
  useListWorkMonthsQuery,
  useLazyListWorkMonthsQuery,
  useGetAvailabilityQuery,
  useLazyGetAvailabilityQuery,
  useSetWorkingWeekdaysMutation,
  useAddTimeOffMutation,
  useDeleteTimeOffMutation,
  useSendAssistantMessageMutation,
  useListAssistantMessagesQuery,
  useLazyListAssistantMessagesQuery,
  useClearAssistantMessagesMutation,
} = injectedRtkApi;
