import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Member",
  "Shift",
  "CorrectionRequest",
  "Delivery",
  "FinanceEntry",
  "Store",
  "Product",
  "Kiosk",
  "PayPeriod",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      setAccountLanguage: build.mutation<
        SetAccountLanguageApiResponse,
        SetAccountLanguageApiArg
      >({
        query: (queryArg) => ({
          url: `/me/language`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/me/memberships` }),
        providesTags: ["Member"],
      }),
      switchOrganisation: build.mutation<
        SwitchOrganisationApiResponse,
        SwitchOrganisationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/switch-organisation`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      refreshAuthSession: build.mutation<
        RefreshAuthSessionApiResponse,
        RefreshAuthSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/forgot`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      inspectEmailLink: build.query<
        InspectEmailLinkApiResponse,
        InspectEmailLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/inspect-link`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: [],
      }),
      setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/set-password`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getStationState: build.query<
        GetStationStateApiResponse,
        GetStationStateApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-sessions/${queryArg.store}/token`,
        }),
        providesTags: ["Shift"],
      }),
      submitScan: build.mutation<SubmitScanApiResponse, SubmitScanApiArg>({
        query: (queryArg) => ({
          url: `/clock/scan`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Shift"],
      }),
      listCorrectionRequests: build.query<
        ListCorrectionRequestsApiResponse,
        ListCorrectionRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests`,
          params: {
            status: queryArg.status,
            member: queryArg.member,
            shift: queryArg.shift,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["CorrectionRequest"],
      }),
      createCorrectionRequest: build.mutation<
        CreateCorrectionRequestApiResponse,
        CreateCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests`,
          method: "POST",
          body: queryArg.correctionRequestBody,
        }),
        invalidatesTags: ["CorrectionRequest"],
      }),
      getCorrectionRequest: build.query<
        GetCorrectionRequestApiResponse,
        GetCorrectionRequestApiArg
      >({
        query: (queryArg) => ({ url: `/correction-requests/${queryArg.id}` }),
        providesTags: ["CorrectionRequest", "Member", "Shift"],
      }),
      withdrawCorrectionRequest: build.mutation<
        WithdrawCorrectionRequestApiResponse,
        WithdrawCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["CorrectionRequest"],
      }),
      approveCorrectionRequest: build.mutation<
        ApproveCorrectionRequestApiResponse,
        ApproveCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests/${queryArg.id}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["CorrectionRequest", "Shift"],
      }),
      rejectCorrectionRequest: build.mutation<
        RejectCorrectionRequestApiResponse,
        RejectCorrectionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/correction-requests/${queryArg.id}/reject`,
          method: "POST",
          body: queryArg.rejectionBody,
        }),
        invalidatesTags: ["CorrectionRequest"],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: () => ({ url: `/dashboard` }),
        providesTags: ["Delivery", "FinanceEntry", "Member", "Shift", "Store"],
      }),
      listDeliveries: build.query<
        ListDeliveriesApiResponse,
        ListDeliveriesApiArg
      >({
        query: (queryArg) => ({
          url: `/deliveries`,
          params: {
            store: queryArg.store,
            member: queryArg.member,
            status: queryArg.status,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Delivery"],
      }),
      submitDelivery: build.mutation<
        SubmitDeliveryApiResponse,
        SubmitDeliveryApiArg
      >({
        query: (queryArg) => ({
          url: `/deliveries`,
          method: "POST",
          body: queryArg.deliverySubmission,
        }),
        invalidatesTags: ["Delivery", "Product"],
      }),
      getPendingDeliveryCount: build.query<
        GetPendingDeliveryCountApiResponse,
        GetPendingDeliveryCountApiArg
      >({
        query: () => ({ url: `/deliveries/pending-count` }),
        providesTags: ["Delivery"],
      }),
      getDelivery: build.query<GetDeliveryApiResponse, GetDeliveryApiArg>({
        query: (queryArg) => ({ url: `/deliveries/${queryArg.id}` }),
        providesTags: ["Delivery"],
      }),
      verifyDelivery: build.mutation<
        VerifyDeliveryApiResponse,
        VerifyDeliveryApiArg
      >({
        query: (queryArg) => ({
          url: `/deliveries/${queryArg.id}/verify`,
          method: "POST",
          body: queryArg.deliveryVerification,
        }),
        invalidatesTags: ["Delivery", "Product"],
      }),
      getFinanceSummary: build.query<
        GetFinanceSummaryApiResponse,
        GetFinanceSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/summary`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            store: queryArg.store,
          },
        }),
        providesTags: ["FinanceEntry", "Member", "Shift", "Store"],
      }),
      listFinanceEntries: build.query<
        ListFinanceEntriesApiResponse,
        ListFinanceEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/entries`,
          params: {
            store: queryArg.store,
            kind: queryArg.kind,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["FinanceEntry", "Store"],
      }),
      createFinanceEntry: build.mutation<
        CreateFinanceEntryApiResponse,
        CreateFinanceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/entries`,
          method: "POST",
          body: queryArg.newFinanceEntry,
        }),
        invalidatesTags: ["FinanceEntry"],
      }),
      createFinanceEntries: build.mutation<
        CreateFinanceEntriesApiResponse,
        CreateFinanceEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/entries/batch`,
          method: "POST",
          body: queryArg.financeEntryBatch,
        }),
        invalidatesTags: ["FinanceEntry"],
      }),
      getFinanceEntry: build.query<
        GetFinanceEntryApiResponse,
        GetFinanceEntryApiArg
      >({
        query: (queryArg) => ({ url: `/finance/entries/${queryArg.id}` }),
        providesTags: ["FinanceEntry"],
      }),
      editFinanceEntry: build.mutation<
        EditFinanceEntryApiResponse,
        EditFinanceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/entries/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.financeEntryChanges,
        }),
        invalidatesTags: ["FinanceEntry"],
      }),
      deleteFinanceEntry: build.mutation<
        DeleteFinanceEntryApiResponse,
        DeleteFinanceEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/entries/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["FinanceEntry"],
      }),
      listOverlappingFinanceEntries: build.query<
        ListOverlappingFinanceEntriesApiResponse,
        ListOverlappingFinanceEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/overlapping-entries`,
          params: {
            kind: queryArg.kind,
            period: queryArg.period,
            periodStart: queryArg.periodStart,
            category: queryArg.category,
            store: queryArg.store,
            excludeId: queryArg.excludeId,
          },
        }),
        providesTags: ["FinanceEntry"],
      }),
      listFinanceCategories: build.query<
        ListFinanceCategoriesApiResponse,
        ListFinanceCategoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/finance/categories`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["FinanceEntry"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listKiosks: build.query<ListKiosksApiResponse, ListKiosksApiArg>({
        query: (queryArg) => ({
          url: `/kiosks`,
          params: {
            store: queryArg.store,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Kiosk"],
      }),
      createKiosk: build.mutation<CreateKioskApiResponse, CreateKioskApiArg>({
        query: (queryArg) => ({
          url: `/kiosks`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      revokeKiosk: build.mutation<RevokeKioskApiResponse, RevokeKioskApiArg>({
        query: (queryArg) => ({
          url: `/kiosks/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Kiosk"],
      }),
      getKioskStationState: build.query<
        GetKioskStationStateApiResponse,
        GetKioskStationStateApiArg
      >({
        query: () => ({ url: `/kiosk/station` }),
        providesTags: [],
      }),
      exitKioskMode: build.mutation<
        ExitKioskModeApiResponse,
        ExitKioskModeApiArg
      >({
        query: () => ({ url: `/kiosk`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            search: queryArg.search,
            status: queryArg.status,
            role: queryArg.role,
            store: queryArg.store,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Member", "Shift"],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members`,
            method: "POST",
            body: queryArg.invitation,
          }),
          invalidatesTags: ["Member"],
        },
      ),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.id}` }),
        providesTags: ["Member", "Shift"],
      }),
      editMember: build.mutation<EditMemberApiResponse, EditMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.memberChanges,
        }),
        invalidatesTags: [
          "CorrectionRequest",
          "Delivery",
          "Kiosk",
          "Member",
          "Shift",
        ],
      }),
      deletePayRate: build.mutation<
        DeletePayRateApiResponse,
        DeletePayRateApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/pay-rates/${queryArg.effectiveFrom}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Member", "Shift"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/resend-invitation`,
          method: "POST",
        }),
        invalidatesTags: ["Member"],
      }),
      signOutMember: build.mutation<
        SignOutMemberApiResponse,
        SignOutMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/sign-out`,
          method: "POST",
        }),
        invalidatesTags: ["Member"],
      }),
      editOrganisation: build.mutation<
        EditOrganisationApiResponse,
        EditOrganisationApiArg
      >({
        query: (queryArg) => ({
          url: `/organisation`,
          method: "PATCH",
          body: queryArg.organisationChanges,
        }),
        invalidatesTags: ["Member"],
      }),
      listPayPeriods: build.query<
        ListPayPeriodsApiResponse,
        ListPayPeriodsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods`,
          params: {
            status: queryArg.status,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["PayPeriod"],
      }),
      closePayPeriod: build.mutation<
        ClosePayPeriodApiResponse,
        ClosePayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["PayPeriod"],
      }),
      getPayPeriodChecklist: build.query<
        GetPayPeriodChecklistApiResponse,
        GetPayPeriodChecklistApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/checklist`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["CorrectionRequest", "Member", "PayPeriod", "Shift"],
      }),
      reopenPayPeriod: build.mutation<
        ReopenPayPeriodApiResponse,
        ReopenPayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/${queryArg.id}/reopen`,
          method: "POST",
          body: queryArg.reasonBody,
        }),
        invalidatesTags: ["PayPeriod"],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            barcode: queryArg.barcode,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Product"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Member", "Shift"],
      }),
      getAttendanceReport: build.query<
        GetAttendanceReportApiResponse,
        GetAttendanceReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/attendance`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            store: queryArg.store,
            format: queryArg.format,
            delimiter: queryArg.delimiter,
            decimalSeparator: queryArg.decimalSeparator,
            limit: queryArg.limit,
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Shift"],
      }),
      getDeliveryReport: build.query<
        GetDeliveryReportApiResponse,
        GetDeliveryReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/deliveries`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            store: queryArg.store,
            format: queryArg.format,
            delimiter: queryArg.delimiter,
            decimalSeparator: queryArg.decimalSeparator,
            limit: queryArg.limit,
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Delivery"],
      }),
      getPayrollReport: build.query<
        GetPayrollReportApiResponse,
        GetPayrollReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/payroll`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            store: queryArg.store,
            format: queryArg.format,
            delimiter: queryArg.delimiter,
            decimalSeparator: queryArg.decimalSeparator,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Member", "Shift", "Store"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            store: queryArg.store,
            member: queryArg.member,
            status: queryArg.status,
            needsAttention: queryArg.needsAttention,
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Shift"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.newShiftBody,
        }),
        invalidatesTags: ["Shift"],
      }),
      getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
        query: (queryArg) => ({ url: `/shifts/${queryArg.id}` }),
        providesTags: ["Shift"],
      }),
      editShift: build.mutation<EditShiftApiResponse, EditShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.shiftEditBody,
        }),
        invalidatesTags: ["Shift"],
      }),
      forceClockOut: build.mutation<
        ForceClockOutApiResponse,
        ForceClockOutApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}/force-out`,
          method: "POST",
          body: queryArg.forceOutBody,
        }),
        invalidatesTags: ["Shift"],
      }),
      voidShift: build.mutation<VoidShiftApiResponse, VoidShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.id}/void`,
          method: "POST",
          body: queryArg.reasonBody,
        }),
        invalidatesTags: ["Shift"],
      }),
      confirmShift: build.mutation<ConfirmShiftApiResponse, ConfirmShiftApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts/${queryArg.id}/confirm`,
            method: "POST",
          }),
          invalidatesTags: ["Shift"],
        },
      ),
      confirmDay: build.mutation<ConfirmDayApiResponse, ConfirmDayApiArg>({
        query: (queryArg) => ({
          url: `/shifts/confirm-day`,
          method: "POST",
          body: queryArg.dayConfirmationBody,
        }),
        invalidatesTags: ["Shift"],
      }),
      confirmAttendance: build.mutation<
        ConfirmAttendanceApiResponse,
        ConfirmAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/stores/${queryArg.id}/attendance/confirm`,
          method: "POST",
        }),
        invalidatesTags: ["Shift"],
      }),
      getAttendance: build.query<GetAttendanceApiResponse, GetAttendanceApiArg>(
        {
          query: (queryArg) => ({ url: `/stores/${queryArg.id}/attendance` }),
          providesTags: ["Shift"],
        },
      ),
      listOwnWorkDays: build.query<
        ListOwnWorkDaysApiResponse,
        ListOwnWorkDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/me/work-days`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Shift"],
      }),
      listStores: build.query<ListStoresApiResponse, ListStoresApiArg>({
        query: (queryArg) => ({
          url: `/stores`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Store"],
      }),
      createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores`,
          method: "POST",
          body: queryArg.newStore,
        }),
        invalidatesTags: ["Store"],
      }),
      getStore: build.query<GetStoreApiResponse, GetStoreApiArg>({
        query: (queryArg) => ({ url: `/stores/${queryArg.id}` }),
        providesTags: ["Store"],
      }),
      editStore: build.mutation<EditStoreApiResponse, EditStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.storeChanges,
        }),
        invalidatesTags: [
          "CorrectionRequest",
          "Delivery",
          "Kiosk",
          "Member",
          "Shift",
          "Store",
        ],
      }),
      listTimezones: build.query<ListTimezonesApiResponse, ListTimezonesApiArg>(
        {
          query: () => ({ url: `/time-zones` }),
          providesTags: [],
        },
      ),
      openLiveSocket: build.query<
        OpenLiveSocketApiResponse,
        OpenLiveSocketApiArg
      >({
        query: () => ({ url: `/live` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  body: {
    currentPassword: string;
    newPassword: string;
  };
};
export type SetAccountLanguageApiResponse = unknown;
export type SetAccountLanguageApiArg = {
  body: {
    language: Language;
  };
};
export type ListMembershipsApiResponse = /** status 200 Success */ {
  memberships: Membership[];
};
export type ListMembershipsApiArg = void;
export type SwitchOrganisationApiResponse =
  /** status 200 Success */ AuthTokens;
export type SwitchOrganisationApiArg = {
  body: {
    orgId: string;
  };
};
export type SignInApiResponse = /** status 200 Success */ AuthTokens;
export type SignInApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type RefreshAuthSessionApiResponse =
  /** status 200 Success */ AuthTokens;
export type RefreshAuthSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  body: {
    refreshToken: string;
  };
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  body: {
    email: string;
  };
};
export type InspectEmailLinkApiResponse = /** status 200 Success */ EmailLink;
export type InspectEmailLinkApiArg = {
  body: {
    token: string;
  };
};
export type SetPasswordApiResponse = /** status 200 Success */ AuthTokens;
export type SetPasswordApiArg = {
  body: {
    token: string;
    password: string;
  };
};
export type GetStationStateApiResponse = /** status 200 Success */ StationState;
export type GetStationStateApiArg = {
  store: string;
};
export type SubmitScanApiResponse = /** status 200 Success */ ScanResult;
export type SubmitScanApiArg = {
  body: {
    /** The scanned text */
    token: string;
    /** Idempotency key: a repeat returns the first result */
    scanId?: string;
  };
};
export type ListCorrectionRequestsApiResponse =
  /** status 200 Success */ CorrectionRequestPage;
export type ListCorrectionRequestsApiArg = {
  status?: CorrectionRequestStatus;
  member?: string;
  shift?: string;
  /** Matches the requested work date or the shift's own */
  from?: string;
  to?: string;
  cursor?: string;
  limit?: number;
};
export type CreateCorrectionRequestApiResponse =
  /** status 201 Success */ CorrectionRequest;
export type CreateCorrectionRequestApiArg = {
  correctionRequestBody: CorrectionRequestBody;
};
export type GetCorrectionRequestApiResponse =
  /** status 200 Success */ CorrectionRequestDetail;
export type GetCorrectionRequestApiArg = {
  id: string;
};
export type WithdrawCorrectionRequestApiResponse = unknown;
export type WithdrawCorrectionRequestApiArg = {
  id: string;
};
export type ApproveCorrectionRequestApiResponse =
  /** status 200 Success */ CorrectionRequestDetail;
export type ApproveCorrectionRequestApiArg = {
  id: string;
};
export type RejectCorrectionRequestApiResponse =
  /** status 200 Success */ CorrectionRequestDetail;
export type RejectCorrectionRequestApiArg = {
  id: string;
  rejectionBody: RejectionBody;
};
export type GetDashboardApiResponse = /** status 200 Success */ Dashboard;
export type GetDashboardApiArg = void;
export type ListDeliveriesApiResponse = /** status 200 Success */ DeliveryPage;
export type ListDeliveriesApiArg = {
  store?: string;
  /** The member who created the delivery */
  member?: string;
  status?: DeliveryStatus;
  from?: string;
  to?: string;
  cursor?: string;
  limit?: number;
};
export type SubmitDeliveryApiResponse = /** status 201 Success */ Delivery;
export type SubmitDeliveryApiArg = {
  deliverySubmission: DeliverySubmission;
};
export type GetPendingDeliveryCountApiResponse =
  /** status 200 Success */ PendingDeliveryCount;
export type GetPendingDeliveryCountApiArg = void;
export type GetDeliveryApiResponse = /** status 200 Success */ Delivery;
export type GetDeliveryApiArg = {
  id: string;
};
export type VerifyDeliveryApiResponse = /** status 200 Success */ Delivery;
export type VerifyDeliveryApiArg = {
  id: string;
  deliveryVerification: DeliveryVerification;
};
export type GetFinanceSummaryApiResponse =
  /** status 200 Success */ FinanceSummary;
export type GetFinanceSummaryApiArg = {
  from: string;
  to: string;
  store?: string;
};
export type ListFinanceEntriesApiResponse =
  /** status 200 Success */ FinanceEntryPage;
export type ListFinanceEntriesApiArg = {
  store?: string;
  kind?: FinanceEntryKind;
  from?: string;
  to?: string;
  cursor?: string;
  limit?: number;
};
export type CreateFinanceEntryApiResponse =
  /** status 201 Success */ FinanceEntry;
export type CreateFinanceEntryApiArg = {
  newFinanceEntry: NewFinanceEntry;
};
export type CreateFinanceEntriesApiResponse =
  /** status 201 Success */ FinanceEntryList;
export type CreateFinanceEntriesApiArg = {
  financeEntryBatch: FinanceEntryBatch;
};
export type GetFinanceEntryApiResponse = /** status 200 Success */ FinanceEntry;
export type GetFinanceEntryApiArg = {
  id: string;
};
export type EditFinanceEntryApiResponse =
  /** status 200 Success */ FinanceEntry;
export type EditFinanceEntryApiArg = {
  id: string;
  financeEntryChanges: FinanceEntryChanges;
};
export type DeleteFinanceEntryApiResponse = unknown;
export type DeleteFinanceEntryApiArg = {
  id: string;
};
export type ListOverlappingFinanceEntriesApiResponse =
  /** status 200 Success */ FinanceEntryList;
export type ListOverlappingFinanceEntriesApiArg = {
  kind: FinanceEntryKind;
  period: FinanceEntryPeriod;
  periodStart: string;
  category: string;
  /** Omitted to check all stores */
  store?: string;
  /** The entry that is being edited */
  excludeId?: string;
};
export type ListFinanceCategoriesApiResponse = /** status 200 Success */ {
  categories: string[];
};
export type ListFinanceCategoriesApiArg = {
  kind: FinanceEntryKind;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type ListKiosksApiResponse = /** status 200 Success */ KioskPage;
export type ListKiosksApiArg = {
  store?: string;
  cursor?: string;
  limit?: number;
};
export type CreateKioskApiResponse = /** status 201 Success */ CreatedKiosk;
export type CreateKioskApiArg = {
  body: {
    storeId: string;
    name: string;
  };
};
export type RevokeKioskApiResponse = unknown;
export type RevokeKioskApiArg = {
  id: string;
};
export type GetKioskStationStateApiResponse =
  /** status 200 Success */ KioskStationState;
export type GetKioskStationStateApiArg = void;
export type ExitKioskModeApiResponse = unknown;
export type ExitKioskModeApiArg = void;
export type ListMembersApiResponse = /** status 200 Success */ MemberPage;
export type ListMembersApiArg = {
  /** Each word must occur in the name or the email address */
  search?: string;
  status?: MemberStatus;
  role?: Role;
  /** Matches the members who are assigned to the store */
  store?: string;
  cursor?: string;
  limit?: number;
};
export type InviteMemberApiResponse = /** status 201 Success */ MemberDetail;
export type InviteMemberApiArg = {
  invitation: Invitation;
};
export type GetMemberApiResponse = /** status 200 Success */ MemberDetail;
export type GetMemberApiArg = {
  id: string;
};
export type EditMemberApiResponse = /** status 200 Success */ MemberDetail;
export type EditMemberApiArg = {
  id: string;
  memberChanges: MemberChanges;
};
export type DeletePayRateApiResponse = /** status 200 Success */ MemberDetail;
export type DeletePayRateApiArg = {
  id: string;
  effectiveFrom: string;
};
export type ResendInvitationApiResponse =
  /** status 200 Success */ MemberDetail;
export type ResendInvitationApiArg = {
  id: string;
};
export type SignOutMemberApiResponse = /** status 200 Success */ MemberDetail;
export type SignOutMemberApiArg = {
  id: string;
};
export type EditOrganisationApiResponse =
  /** status 200 Success */ Organisation;
export type EditOrganisationApiArg = {
  organisationChanges: OrganisationChanges;
};
export type ListPayPeriodsApiResponse = /** status 200 Success */ PayPeriodPage;
export type ListPayPeriodsApiArg = {
  status?: PayPeriodStatus;
  /** Matches the periods that overlap the range */
  from?: string;
  to?: string;
  cursor?: string;
  limit?: number;
};
export type ClosePayPeriodApiResponse = /** status 201 Success */ PayPeriod;
export type ClosePayPeriodApiArg = {
  body: {
    from: string;
    to: string;
  };
};
export type GetPayPeriodChecklistApiResponse =
  /** status 200 Success */ PayPeriodChecklist;
export type GetPayPeriodChecklistApiArg = {
  from: string;
  to: string;
};
export type ReopenPayPeriodApiResponse = /** status 200 Success */ PayPeriod;
export type ReopenPayPeriodApiArg = {
  id: string;
  reasonBody: ReasonBody;
};
export type ListProductsApiResponse = /** status 200 Success */ ProductPage;
export type ListProductsApiArg = {
  /** The scanned or typed text, which the server normalizes */
  barcode?: string;
  cursor?: string;
  limit?: number;
};
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = void;
export type GetAttendanceReportApiResponse =
  /** status 200 Success */ AttendanceReport;
export type GetAttendanceReportApiArg = {
  from: string;
  to: string;
  store?: string;
  /** csv returns all rows as a file */
  format?: "json" | "csv";
  delimiter?: "comma" | "semicolon";
  decimalSeparator?: "point" | "comma";
  limit?: number;
  /** Restricts the rows, but not the totals */
  status?: "open" | "closed" | "confirmed" | "void";
  cursor?: string;
};
export type GetDeliveryReportApiResponse =
  /** status 200 Success */ DeliveryReport;
export type GetDeliveryReportApiArg = {
  from: string;
  to: string;
  store?: string;
  /** csv returns all rows as a file */
  format?: "json" | "csv";
  delimiter?: "comma" | "semicolon";
  decimalSeparator?: "point" | "comma";
  limit?: number;
  /** Restricts the rows, but not the totals */
  status?: "submitted" | "verified" | "discrepancy";
  cursor?: string;
};
export type GetPayrollReportApiResponse =
  /** status 200 Success */ PayrollReport;
export type GetPayrollReportApiArg = {
  from: string;
  to: string;
  store?: string;
  /** csv returns all rows as a file */
  format?: "json" | "csv";
  delimiter?: "comma" | "semicolon";
  decimalSeparator?: "point" | "comma";
  limit?: number;
  cursor?: string;
};
export type ListShiftsApiResponse = /** status 200 Success */ ShiftPage;
export type ListShiftsApiArg = {
  /** Matches the clock-in store or the clock-out store */
  store?: string;
  member?: string;
  status?: ShiftStatus;
  needsAttention?: boolean;
  from?: string;
  to?: string;
  cursor?: string;
  limit?: number;
};
export type CreateShiftApiResponse = /** status 201 Success */ Shift;
export type CreateShiftApiArg = {
  newShiftBody: NewShiftBody;
};
export type GetShiftApiResponse = /** status 200 Success */ ShiftDetail;
export type GetShiftApiArg = {
  id: string;
};
export type EditShiftApiResponse = /** status 200 Success */ Shift;
export type EditShiftApiArg = {
  id: string;
  shiftEditBody: ShiftEditBody;
};
export type ForceClockOutApiResponse = /** status 200 Success */ Shift;
export type ForceClockOutApiArg = {
  id: string;
  forceOutBody: ForceOutBody;
};
export type VoidShiftApiResponse = /** status 200 Success */ Shift;
export type VoidShiftApiArg = {
  id: string;
  reasonBody: ReasonBody;
};
export type ConfirmShiftApiResponse = /** status 200 Success */ Shift;
export type ConfirmShiftApiArg = {
  id: string;
};
export type ConfirmDayApiResponse =
  /** status 200 Success */ ConfirmationResult;
export type ConfirmDayApiArg = {
  dayConfirmationBody: DayConfirmationBody;
};
export type ConfirmAttendanceApiResponse =
  /** status 200 Success */ ConfirmationResult;
export type ConfirmAttendanceApiArg = {
  id: string;
};
export type GetAttendanceApiResponse = /** status 200 Success */ Attendance;
export type GetAttendanceApiArg = {
  id: string;
};
export type ListOwnWorkDaysApiResponse = /** status 200 Success */ {
  days: WorkDay[];
};
export type ListOwnWorkDaysApiArg = {
  from?: string;
  to?: string;
};
export type ListStoresApiResponse = /** status 200 Success */ StorePage;
export type ListStoresApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateStoreApiResponse = /** status 201 Success */ Store;
export type CreateStoreApiArg = {
  newStore: NewStore;
};
export type GetStoreApiResponse = /** status 200 Success */ Store;
export type GetStoreApiArg = {
  id: string;
};
export type EditStoreApiResponse = /** status 200 Success */ Store;
export type EditStoreApiArg = {
  id: string;
  storeChanges: StoreChanges;
};
export type ListTimezonesApiResponse = /** status 200 Success */ {
  timezones: Timezone[];
};
export type ListTimezonesApiArg = void;
export type OpenLiveSocketApiResponse = unknown;
export type OpenLiveSocketApiArg = void;
export type ErrorCode =
  | "VALIDATION_FAILED"
  | "FORBIDDEN"
  | "NOT_FOUND"
  | "REQUEST_TOO_LARGE"
  | "INTERNAL_ERROR"
  | "SERVICE_UNAVAILABLE"
  | "INVALID_CREDENTIALS"
  | "INVALID_TOKEN"
  | "INVALID_LINK"
  | "NO_BUSINESS_ACCOUNT"
  | "TOO_MANY_ATTEMPTS"
  | "WRONG_PASSWORD"
  | "SIGN_IN_REQUIRED"
  | "UNKNOWN_TIMEZONE"
  | "DUPLICATE_MEMBER"
  | "DUPLICATE_DEACTIVATED_MEMBER"
  | "INVITATION_ALREADY_ACCEPTED"
  | "MEMBER_DEACTIVATED"
  | "LAST_OWNER"
  | "LOCAL_TIME_SKIPPED"
  | "TIME_IN_FUTURE"
  | "CLOCK_OUT_NOT_AFTER_CLOCK_IN"
  | "SHIFT_TOO_LONG"
  | "SHIFT_OVERLAP"
  | "SHIFT_NOT_OPEN"
  | "SHIFT_NOT_CLOSED"
  | "SHIFT_VOID"
  | "OWN_SHIFT"
  | "SHIFT_NEEDS_ATTENTION"
  | "CORRECTION_UNCHANGED"
  | "CORRECTION_ALREADY_PENDING"
  | "CORRECTION_ALREADY_REVIEWED"
  | "PAY_PERIOD_CLOSED"
  | "PAY_PERIOD_NOT_CLOSED"
  | "PAY_PERIOD_NOT_ENDED"
  | "PAY_PERIOD_OVERLAP"
  | "PAY_PERIOD_UNRESOLVED"
  | "DELIVERY_CONFLICT"
  | "CORRECTED_DELIVERY_NOT_FOUND"
  | "OWN_DELIVERY"
  | "ALREADY_VERIFIED"
  | "LINE_NOT_COUNTED"
  | "UNKNOWN_LINE"
  | "DUPLICATE_LINE"
  | "PRODUCT_ALREADY_LISTED"
  | "TOO_MANY_LINES"
  | "FINANCE_ENTRY_CONFLICT"
  | "INVALID_KIOSK_CREDENTIAL"
  | "INVALID_CODE"
  | "WRONG_ORG"
  | "CODE_EXPIRED"
  | "DOUBLE_SCAN"
  | "STORE_ARCHIVED";
export type Problem = {
  type: string;
  title: string;
  status: number;
  detail: string;
  code: ErrorCode;
  errors?: {
    path: string;
    message: string;
  }[];
  details?: {
    [key: string]: string;
  };
};
export type Language = "en" | "es";
export type Role = "owner" | "manager" | "employee";
export type Membership = {
  orgId: string;
  organisationName: string;
  role: Role;
  /** The caller is signed in to this membership */
  current: boolean;
};
export type AuthTokens = {
  accessToken: string;
  refreshToken: string;
};
export type EmailLink = {
  email: string;
  /** The inviting organisation; null for a reset */
  organisationName: string | null;
  /** The invited account already has a password, and accepts with it */
  requiresCurrentPassword: boolean;
};
export type ClockAction = "clock_in" | "clock_out";
export type StationScan = {
  memberName: string;
  action: ClockAction;
  scannedAt: string;
} | null;
export type StationState = {
  /** storeId.window.hmac */
  token: string;
  /** Time until the server's next token window */
  refreshInMs: number;
  serverTime: string;
  lastScan: StationScan;
};
export type ShiftStatus = "open" | "closed" | "confirmed" | "void";
export type Shift = {
  id: string;
  memberId: string;
  memberName: string;
  storeId: string;
  storeName: string;
  /** Set if the member clocked out at another store */
  clockOutStoreId: string | null;
  clockOutStoreName: string | null;
  clockIn: string;
  clockOut: string | null;
  workDate: string;
  durationMinutes: number | null;
  source: "qr" | "manual";
  status: ShiftStatus;
  needsAttention: boolean;
  /** The caller may confirm the shift now */
  canConfirm: boolean;
  /** The member used a code from their own clock station */
  ownStation: boolean;
  edited: boolean;
  confirmedByName: string | null;
  confirmedAt: string | null;
};
export type ScanResult = {
  action: ClockAction;
  shift: Shift;
};
export type CorrectionRequestStatus = "pending" | "approved" | "rejected";
export type CorrectionRequest = {
  id: string;
  kind: "shift_edit" | "missed_shift";
  /** For a missed shift, null until it is approved */
  shiftId: string | null;
  memberId: string;
  memberName: string;
  storeId: string;
  storeName: string;
  clockIn: string;
  clockOut: string;
  workDate: string;
  durationMinutes: number;
  reason: string;
  status: CorrectionRequestStatus;
  createdAt: string;
  reviewedByName: string | null;
  reviewedAt: string | null;
  /** Set for a rejected request */
  reviewNote: string | null;
};
export type CorrectionRequestPage = {
  items: CorrectionRequest[];
  nextCursor: string | null;
};
export type CorrectionRequestBody = {
  /** Required unless dryRun is true */
  reason?: string;
  /** Returns the result or the error, and stores nothing */
  dryRun?: boolean;
  /** One of the caller's shifts. Omitted for a missed shift. */
  shiftId?: string;
  storeId: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockIn: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockOut: string;
};
export type CorrectionRequestDetail = {
  id: string;
  kind: "shift_edit" | "missed_shift";
  /** For a missed shift, null until it is approved */
  shiftId: string | null;
  memberId: string;
  memberName: string;
  storeId: string;
  storeName: string;
  clockIn: string;
  clockOut: string;
  workDate: string;
  durationMinutes: number;
  reason: string;
  status: CorrectionRequestStatus;
  createdAt: string;
  reviewedByName: string | null;
  reviewedAt: string | null;
  /** Set for a rejected request */
  reviewNote: string | null;
  /** The shift now or, once reviewed, before the review. Null for a missed shift. */
  before: {
    storeId: string;
    storeName: string;
    clockIn: string;
    clockOut: string | null;
    durationMinutes: number | null;
    status: ShiftStatus;
  } | null;
  /** Set for owners while the request is pending */
  wageChange: {
    before: string;
    after: string;
    difference: string;
  } | null;
};
export type RejectionBody = {
  note: string;
};
export type FinanceFigures = {
  sales: string;
  expenses: string;
  wages: string;
  cashFlow: string;
  profit: string;
};
export type DeliveryStatus = "submitted" | "verified" | "discrepancy";
export type DeliverySummary = {
  id: string;
  /** Consecutive within the organisation */
  number: number;
  storeId: string;
  storeName: string;
  status: DeliveryStatus;
  note: string;
  createdBy: string;
  createdByName: string;
  submittedAt: string;
  /** The date of submittedAt at the store */
  deliveryDate: string;
  verifiedBy: string | null;
  verifiedByName: string | null;
  verifiedAt: string | null;
  correctsDeliveryId: string | null;
  lineCount: number;
  /** Lines that are flagged or whose quantities differ */
  discrepancyCount: number;
  /** Lines of which less was received than sent */
  shortageCount: number;
  /** The delivery is submitted and the caller may verify it */
  canVerify: boolean;
};
export type DashboardDeliveries = {
  totalCount: number;
  /** The newest 5 */
  items: DeliverySummary[];
};
export type MissingSales = {
  storeId: string;
  storeName: string;
  /** Those of the seven days before today that no sale covers, oldest first */
  dates: string[];
};
export type DashboardStore = {
  storeId: string;
  storeName: string;
  archived: boolean;
  /** This week's profit */
  profit: string;
  /** Who is in now, earliest first */
  openShifts: {
    id: string;
    memberId: string;
    memberName: string;
    clockIn: string;
  }[];
  submittedDeliveryCount: number;
};
export type SetupProgress = {
  hasStore: boolean;
  /** The organisation has a second member, invited or joined */
  hasTeamMember: boolean;
  hasShift: boolean;
  hasDelivery: boolean;
  hasFinanceEntry: boolean;
};
export type Dashboard = {
  /** The earliest current date among the active stores */
  date: string;
  week: {
    from: string;
    to: string;
  };
  totals: FinanceFigures;
  /** Wages as a percentage of sales, such as "20.6". Null without sales */
  wageSharePercent: string | null;
  openShiftCount: number;
  /** The newest 100 open or closed shifts that need attention */
  staleShifts: Shift[];
  submittedDeliveries: DashboardDeliveries;
  recentDiscrepancies: DashboardDeliveries;
  missingSales: MissingSales[];
  /** By name. Omits archived stores without activity */
  stores: DashboardStore[];
  setupProgress: SetupProgress;
};
export type DeliveryPage = {
  items: DeliverySummary[];
  nextCursor: string | null;
};
export type Unit = "pcs" | "kg" | "l" | "box" | "pack";
export type DeliveryLine = {
  id: string;
  barcode: string;
  productName: string | null;
  unit: Unit;
  /** "0" for an unlisted item that the verifier added */
  qtySent: string;
  qtyReceived: string | null;
  /** qtyReceived minus qtySent */
  qtyDifference: string | null;
  flagged: boolean;
  flagNote: string;
  hasDiscrepancy: boolean;
};
export type Delivery = {
  id: string;
  /** Consecutive within the organisation */
  number: number;
  storeId: string;
  storeName: string;
  status: DeliveryStatus;
  note: string;
  createdBy: string;
  createdByName: string;
  submittedAt: string;
  /** The date of submittedAt at the store */
  deliveryDate: string;
  verifiedBy: string | null;
  verifiedByName: string | null;
  verifiedAt: string | null;
  correctsDeliveryId: string | null;
  lineCount: number;
  /** Lines that are flagged or whose quantities differ */
  discrepancyCount: number;
  /** Lines of which less was received than sent */
  shortageCount: number;
  /** The delivery is submitted and the caller may verify it */
  canVerify: boolean;
  lines: DeliveryLine[];
  /** The delivery that this one corrects, if the caller may read it */
  correctedDelivery: {
    id: string;
    /** Consecutive within the organisation */
    number: number;
    storeId: string;
    storeName: string;
    status: DeliveryStatus;
    note: string;
    createdBy: string;
    createdByName: string;
    submittedAt: string;
    /** The date of submittedAt at the store */
    deliveryDate: string;
    verifiedBy: string | null;
    verifiedByName: string | null;
    verifiedAt: string | null;
    correctsDeliveryId: string | null;
    lineCount: number;
    /** Lines that are flagged or whose quantities differ */
    discrepancyCount: number;
    /** Lines of which less was received than sent */
    shortageCount: number;
    /** The delivery is submitted and the caller may verify it */
    canVerify: boolean;
  } | null;
  /** The deliveries that correct this one and that the caller may read */
  corrections: DeliverySummary[];
};
export type SentLine = {
  /** The scanned or typed text, which the server normalizes */
  barcode: string;
  /** Defaults to the product's stored name */
  productName?: string | null;
  unit: Unit;
  qtySent: string;
};
export type DeliverySubmission = {
  /** Idempotency key: a repeat with the same content returns the delivery */
  id: string;
  storeId: string;
  note?: string;
  correctsDeliveryId?: string | null;
  lines: SentLine[];
};
export type PendingDeliveryCount = {
  deliveryCount: number;
  /** Omits stores whose count is 0 */
  stores: {
    storeId: string;
    deliveryCount: number;
  }[];
};
export type ReceivedLine = {
  id: string;
  qtyReceived: string;
  /** Defaults to true if there is a flagNote */
  flagged?: boolean;
  flagNote?: string;
};
export type UnlistedLine = {
  /** The scanned or typed text, which the server normalizes */
  barcode: string;
  /** Defaults to the product's stored name */
  productName?: string | null;
  unit: Unit;
  qtyReceived: string;
  /** Defaults to true if there is a flagNote */
  flagged?: boolean;
  flagNote?: string;
};
export type DeliveryVerification = {
  lines: ReceivedLine[];
  unlistedLines?: UnlistedLine[];
};
export type FigureChange = {
  /** The figure minus that of the previous period */
  amount: string;
  /** Has the sign of amount. Null if the previous figure is zero */
  percent: string | null;
};
export type StoreFinance = {
  storeId: string;
  storeName: string;
  archived: boolean;
  sales: string;
  expenses: string;
  wages: string;
  cashFlow: string;
  profit: string;
  /** Wages as a percentage of sales, such as "20.6". Null without sales */
  wageSharePercent: string | null;
};
export type MemberWages = {
  durationMinutes: number;
  /** Decimal hours, such as "7.33" */
  hours: string;
  /** The time worked at each rate, lowest rate first */
  rates: {
    hourlyRate: string;
    durationMinutes: number;
  }[];
  /** Gross pay */
  amount: string;
  memberId: string;
  memberName: string;
};
export type ChartBucket = {
  from: string;
  to: string;
  sales: string;
  expenses: string;
  wages: string;
  cashFlow: string;
  profit: string;
};
export type FinanceSummary = {
  totals: FinanceFigures;
  /** Wages as a percentage of sales, such as "20.6". Null without sales */
  wageSharePercent: string | null;
  /** Null until the first day of the range has ended */
  comparison: {
    /** The days of the range that have ended */
    currentPeriod: {
      from: string;
      to: string;
      totals: FinanceFigures;
    };
    /** The matching days of the previous range */
    previousPeriod: {
      from: string;
      to: string;
      totals: FinanceFigures;
    };
    changes: {
      sales: FigureChange;
      expenses: FigureChange;
      wages: FigureChange;
      cashFlow: FigureChange;
      profit: FigureChange;
    };
  } | null;
  /** By name. Omits archived stores without activity */
  stores: StoreFinance[];
  /** By name */
  memberWages: MemberWages[];
  chartBucketSize: "day" | "week" | "month";
  /** Covers the range and adds up to totals */
  chartSeries: ChartBucket[];
  /** Weekly entries that a one-day range leaves out */
  excludedWeeklyEntryCount: number;
  excludedOpenShiftCount: number;
  /** Shifts in the wages that need attention */
  needsAttentionShiftCount: number;
};
export type FinanceEntryKind = "sale" | "expense";
export type FinanceEntryPeriod = "day" | "week";
export type ListedFinanceEntry = {
  storeId: string;
  kind: FinanceEntryKind;
  period: FinanceEntryPeriod;
  periodStart: string;
  amount: string;
  category: string;
  id: string;
  storeName: string;
  periodEnd: string;
  /** The part that the range's totals include. Null for a weekly entry in a day view */
  amountInRange: string | null;
};
export type FinanceEntryPage = {
  items: ListedFinanceEntry[];
  nextCursor: string | null;
};
export type FinanceEntry = {
  storeId: string;
  kind: FinanceEntryKind;
  period: FinanceEntryPeriod;
  periodStart: string;
  amount: string;
  category: string;
  id: string;
  storeName: string;
  periodEnd: string;
};
export type NewFinanceEntry = {
  storeId: string;
  kind: FinanceEntryKind;
  period: FinanceEntryPeriod;
  periodStart: string;
  amount: string;
  category: string;
  /** Idempotency key: a repeat returns the stored entry */
  id?: string;
};
export type FinanceEntryList = {
  entries: FinanceEntry[];
};
export type FinanceEntryBatch = {
  entries: NewFinanceEntry[];
};
export type FinanceEntryChanges = {
  storeId?: string;
  kind?: FinanceEntryKind;
  period?: FinanceEntryPeriod;
  periodStart?: string;
  amount?: string;
  category?: string;
};
export type Kiosk = {
  id: string;
  name: string;
  storeId: string;
  storeName: string;
  createdBy: string;
  createdByName: string;
  createdAt: string;
  lastSeenAt: string;
  /** lastSeenAt is less than 60 s old */
  online: boolean;
};
export type KioskPage = {
  items: Kiosk[];
  nextCursor: string | null;
};
export type CreatedKiosk = {
  id: string;
  name: string;
  storeId: string;
  storeName: string;
  createdBy: string;
  createdByName: string;
  createdAt: string;
  lastSeenAt: string;
  /** lastSeenAt is less than 60 s old */
  online: boolean;
  /** The bearer token of the /kiosk routes; returned only once */
  credential: string;
};
export type KioskStationState = {
  /** storeId.window.hmac */
  token: string;
  /** Time until the server's next token window */
  refreshInMs: number;
  serverTime: string;
  lastScan: StationScan;
  kioskName: string;
  storeName: string;
};
export type MemberStatus = "invited" | "active" | "deactivated";
export type PayRate = {
  /** Null for the first rate, which covers all earlier dates */
  effectiveFrom: string | null;
  hourlyRate: string;
  current: boolean;
};
export type Member = {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  storeIds: string[];
  /** In the order of storeIds, which is by name */
  storeNames: string[];
  active: boolean;
  status: MemberStatus;
  inviteStatus: "pending" | "expired" | "accepted";
  /** The invitation could not be sent; a delayed one is still being retried */
  mailProblem:
    ("delayed" | "undeliverable" | null) | ("delayed" | "undeliverable" | null);
  /** The date at the member's store, and the default of a rate change */
  today: string;
  /** Today's pay rate */
  hourlyRate: string;
  /** Newest first, including future rates */
  payRates: PayRate[];
  openShift: Shift | null;
};
export type MemberPage = {
  items: Member[];
  nextCursor: string | null;
  /** The number of members that match the filters */
  totalCount: number;
};
export type MemberDetail = {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  storeIds: string[];
  /** In the order of storeIds, which is by name */
  storeNames: string[];
  active: boolean;
  status: MemberStatus;
  inviteStatus: "pending" | "expired" | "accepted";
  /** The invitation could not be sent; a delayed one is still being retried */
  mailProblem:
    ("delayed" | "undeliverable" | null) | ("delayed" | "undeliverable" | null);
  /** The date at the member's store, and the default of a rate change */
  today: string;
  /** Today's pay rate */
  hourlyRate: string;
  /** Newest first, including future rates */
  payRates: PayRate[];
  openShift: Shift | null;
  /** While false, a rate change up to today replaces the first rate */
  hasShifts: boolean;
};
export type Invitation = {
  email: string;
  displayName: string;
  role: Role;
  storeIds?: string[];
  hourlyRate: string;
  /** For the mail to a new account; English if omitted. An existing account keeps its own. */
  language?: "en" | "es";
};
export type MemberChanges = {
  email?: string;
  displayName?: string;
  role?: Role;
  storeIds?: string[];
  hourlyRate?: string;
  active?: boolean;
  rateEffectiveFrom?: string;
};
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type Organisation = {
  id: string;
  name: string;
  currency: string;
  weekStartsOn: Weekday;
};
export type OrganisationChanges = {
  name?: string;
  weekStartsOn?: Weekday;
};
export type PayPeriodStatus = "closed" | "reopened";
export type PayPeriod = {
  id: string;
  from: string;
  to: string;
  status: PayPeriodStatus;
  closedByName: string;
  closedAt: string;
  reopenedByName: string | null;
  reopenedAt: string | null;
  reopenReason: string | null;
};
export type PayPeriodPage = {
  items: PayPeriod[];
  nextCursor: string | null;
};
export type ZeroRateMember = {
  memberId: string;
  memberName: string;
  /** Of the unpaid shifts in the range */
  firstWorkDate: string;
  durationMinutes: number;
};
export type PayPeriodChecklist = {
  /** The last date of the range is over at every active store */
  hasEnded: boolean;
  /** Those that overlap the range */
  closedPeriods: PayPeriod[];
  openShifts: Shift[];
  /** Closed shifts that need attention */
  attentionShifts: Shift[];
  pendingRequests: CorrectionRequest[];
  /** These do not prevent closing */
  zeroRateMembers: ZeroRateMember[];
};
export type ReasonBody = {
  reason: string;
};
export type Product = {
  barcode: string;
  name: string | null;
  unit: Unit;
};
export type ProductPage = {
  items: Product[];
  nextCursor: string | null;
};
export type Profile = {
  member: {
    id: string;
    email: string;
    displayName: string;
    role: Role;
    storeIds: string[];
  };
  organisation: Organisation;
  openShift: Shift | null;
  /** Lets the app correct for an error in the phone's clock */
  serverTime: string;
};
export type AttendanceDay = {
  /** Excludes open shifts */
  durationMinutes: number;
  shiftCount: number;
  openCount: number;
  /** Closed shifts that nobody has confirmed */
  unconfirmedCount: number;
  /** The shifts that confirmDay would confirm for this caller and store filter */
  confirmableCount: number;
  workDate: string;
};
export type AttendanceReport = {
  items: Shift[];
  nextCursor: string | null;
  totals: {
    /** Excludes open shifts */
    durationMinutes: number;
    shiftCount: number;
    openCount: number;
    /** Closed shifts that nobody has confirmed */
    unconfirmedCount: number;
    /** The shifts that confirmDay would confirm for this caller and store filter */
    confirmableCount: number;
  };
  /** Each work date of the whole range, newest first */
  days: AttendanceDay[];
};
export type DeliveryReport = {
  items: DeliverySummary[];
  nextCursor: string | null;
  totals: {
    deliveryCount: number;
    submittedCount: number;
    verifiedCount: number;
    /** Deliveries whose status is discrepancy */
    discrepancyCount: number;
    lineCount: number;
  };
};
export type PayrollMember = {
  durationMinutes: number;
  /** Decimal hours, such as "7.33" */
  hours: string;
  /** The time worked at each rate, lowest rate first */
  rates: {
    hourlyRate: string;
    durationMinutes: number;
  }[];
  /** Gross pay */
  amount: string;
  memberId: string;
  memberName: string;
  email: string;
  stores: {
    durationMinutes: number;
    /** Decimal hours, such as "7.33" */
    hours: string;
    /** The time worked at each rate, lowest rate first */
    rates: {
      hourlyRate: string;
      durationMinutes: number;
    }[];
    /** Gross pay */
    amount: string;
    storeId: string;
    storeName: string;
  }[];
};
export type PayrollReport = {
  items: PayrollMember[];
  nextCursor: string | null;
  totals: {
    durationMinutes: number;
    /** Decimal hours, such as "7.33" */
    hours: string;
    /** Gross pay */
    amount: string;
    memberCount: number;
  };
};
export type ShiftPage = {
  items: Shift[];
  nextCursor: string | null;
};
export type NewShiftBody = {
  /** Required unless dryRun is true */
  reason?: string;
  /** Returns the result or the error, and stores nothing */
  dryRun?: boolean;
  memberId: string;
  storeId: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockIn: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockOut: string;
};
export type ShiftState = {
  storeId: string;
  storeName: string;
  clockIn: string;
  clockOut: string | null;
  durationMinutes: number | null;
  status: ShiftStatus;
} | null;
export type ShiftAudit = {
  id: string;
  action: "create" | "edit" | "force_out" | "void";
  reason: string;
  actorName: string;
  before: ShiftState;
  after: ShiftState;
  at: string;
};
export type ShiftDetail = {
  id: string;
  memberId: string;
  memberName: string;
  storeId: string;
  storeName: string;
  /** Set if the member clocked out at another store */
  clockOutStoreId: string | null;
  clockOutStoreName: string | null;
  clockIn: string;
  clockOut: string | null;
  workDate: string;
  durationMinutes: number | null;
  source: "qr" | "manual";
  status: ShiftStatus;
  needsAttention: boolean;
  /** The caller may confirm the shift now */
  canConfirm: boolean;
  /** The member used a code from their own clock station */
  ownStation: boolean;
  edited: boolean;
  confirmedByName: string | null;
  confirmedAt: string | null;
  /** Oldest first */
  audits: ShiftAudit[];
};
export type ShiftEditBody = {
  /** Required unless dryRun is true */
  reason?: string;
  /** Returns the result or the error, and stores nothing */
  dryRun?: boolean;
  memberId?: string;
  storeId?: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockIn?: string;
  /** ISO 8601. Without an offset, the local time at the store */
  clockOut?: string;
};
export type ForceOutBody = {
  /** Required unless dryRun is true */
  reason?: string;
  /** Returns the result or the error, and stores nothing */
  dryRun?: boolean;
  /** ISO 8601. Without an offset, the local time at the store */
  clockOut?: string;
};
export type ConfirmationResult = {
  confirmedCount: number;
};
export type DayConfirmationBody = {
  date: string;
  /** Omitted for all stores that the caller manages */
  storeId?: string;
};
export type Attendance = {
  /** Today's date at the store */
  date: string;
  shifts: Shift[];
};
export type WorkDay = {
  workDate: string;
  /** Excludes an open shift */
  durationMinutes: number;
  shiftCount: number;
  confirmedCount: number;
};
export type Store = {
  id: string;
  name: string;
  address: string;
  timezone: string;
  archived: boolean;
  /** The store's label encodes awning:store:<storeCode> */
  storeCode: string;
  /** The zone's offset at the time of the request */
  utcOffsetMinutes: number;
};
export type StorePage = {
  items: Store[];
  nextCursor: string | null;
};
export type NewStore = {
  name: string;
  address?: string;
  /** A name or an alias from GET /time-zones */
  timezone: string;
  /** Idempotency key: a repeat updates the stored store */
  id?: string;
};
export type StoreChanges = {
  name?: string;
  address?: string;
  /** A name or an alias from GET /time-zones */
  timezone?: string;
  archived?: boolean;
};
export type Timezone = {
  /** The IANA name, such as Europe/London */
  name: string;
  /** Such as Central European Time */
  displayName: string;
  /** Empty for UTC */
  country: string;
  /** The largest cities, largest first */
  cities: string[];
  /** Other IANA names that a phone may report for the zone */
  aliases: string[];
  /** The zone's offset at the time of the request */
  utcOffsetMinutes: number;
};
export type LiveEvent = {
  type:
    | "shift.changed"
    | "delivery.changed"
    | "member.changed"
    | "correctionRequest.changed";
  id: string;
  storeId: string | null;
};
export const {
  useChangePasswordMutation,
  useSetAccountLanguageMutation,
  useListMembershipsQuery,
  useSwitchOrganisationMutation,
  useSignInMutation,
  useRefreshAuthSessionMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useInspectEmailLinkQuery,
  useSetPasswordMutation,
  useGetStationStateQuery,
  useSubmitScanMutation,
  useListCorrectionRequestsQuery,
  useCreateCorrectionRequestMutation,
  useGetCorrectionRequestQuery,
  useWithdrawCorrectionRequestMutation,
  useApproveCorrectionRequestMutation,
  useRejectCorrectionRequestMutation,
  useGetDashboardQuery,
  useListDeliveriesQuery,
  useSubmitDeliveryMutation,
  useGetPendingDeliveryCountQuery,
  useGetDeliveryQuery,
  useVerifyDeliveryMutation,
  useGetFinanceSummaryQuery,
  useListFinanceEntriesQuery,
  useCreateFinanceEntryMutation,
  useCreateFinanceEntriesMutation,
  useGetFinanceEntryQuery,
  useEditFinanceEntryMutation,
  useDeleteFinanceEntryMutation,
  useListOverlappingFinanceEntriesQuery,
  useListFinanceCategoriesQuery,
  useGetHealthQuery,
  useListKiosksQuery,
  useCreateKioskMutation,
  useRevokeKioskMutation,
  useGetKioskStationStateQuery,
  useExitKioskModeMutation,
  useListMembersQuery,
  useInviteMemberMutation,
  useGetMemberQuery,
  useEditMemberMutation,
  useDeletePayRateMutation,
  useResendInvitationMutation,
  useSignOutMemberMutation,
  useEditOrganisationMutation,
  useListPayPeriodsQuery,
  useClosePayPeriodMutation,
  useGetPayPeriodChecklistQuery,
  useReopenPayPeriodMutation,
  useListProductsQuery,
  useGetProfileQuery,
  useGetAttendanceReportQuery,
  useGetDeliveryReportQuery,
  useGetPayrollReportQuery,
  useListShiftsQuery,
  useCreateShiftMutation,
  useGetShiftQuery,
  useEditShiftMutation,
  useForceClockOutMutation,
  useVoidShiftMutation,
  useConfirmShiftMutation,
  useConfirmDayMutation,
  useConfirmAttendanceMutation,
  useGetAttendanceQuery,
  useListOwnWorkDaysQuery,
  useListStoresQuery,
  useCreateStoreMutation,
  useGetStoreQuery,
  useEditStoreMutation,
  useListTimezonesQuery,
  useOpenLiveSocketQuery,
} = injectedRtkApi;
