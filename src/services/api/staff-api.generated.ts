// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import type {
  AddStaffRequest,
  ApiErrorBody,
  ApiErrorCode,
  ApiErrorDetails,
  AttendanceDayCount,
  AttendanceTrend,
  AwardKind,
  AwardList,
  Belt,
  Cancellation,
  ChangePasswordRequest,
  ChangePinRequest,
  CheckIn,
  CheckInReply,
  CheckInSource,
  CheckInStatus,
  ClassSlot,
  ConfirmedImportRow,
  CreateAwardRequest,
  CreateAwardsRequest,
  CreateBeltRequest,
  CreateCancellationRequest,
  CreateSlotRequest,
  CreateSlotsRequest,
  CreateStudentRequest,
  Device,
  DeviceList,
  Gym,
  HistoryAward,
  HistoryCheckIn,
  HistoryCorrection,
  HistoryEntry,
  HistoryPage,
  ImportChangedField,
  ImportColumn,
  ImportColumnRole,
  ImportNamesakeGroup,
  ImportPreview,
  ImportResult,
  ImportRow,
  ImportSkipReason,
  ImportSkippedRow,
  ImportUnknownRank,
  ManualCheckInRequest,
  ManualCheckInsReply,
  ManualCheckInsRequest,
  NewAward,
  PasswordConfirmation,
  ProgressAward,
  RemoveCheckInRequest,
  RenameDeviceRequest,
  ResetStaffPasswordRequest,
  SaveImportRequest,
  Session,
  SessionCheckIn,
  SessionCheckInList,
  SessionList,
  SessionSummary,
  SetupBelt,
  SetupReply,
  SetupRequest,
  SlotList,
  StaffList,
  StaffMember,
  StaffRole,
  Student,
  StudentAttendance,
  TrendClass,
  TrendWeek,
  UpdateBeltRequest,
  UpdateSlotRequest,
  UpdateStudentRequest,
} from '../../types/api';
import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    removeCheckIn: build.mutation<
      RemoveCheckInApiResponse,
      RemoveCheckInApiArg
    >({
      query: queryArg => ({
        url: `/checkins/${encodeURIComponent(String(queryArg.id))}/remove`,
        method: 'POST',
        body: queryArg.removeCheckInRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    saveSetup: build.mutation<SaveSetupApiResponse, SaveSetupApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/setup`,
        method: 'PUT',
        body: queryArg.setupRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    changePin: build.mutation<ChangePinApiResponse, ChangePinApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/pin`,
        method: 'PUT',
        body: queryArg.changePinRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: queryArg => ({
        url: `/auth/change-password`,
        method: 'POST',
        body: queryArg.changePasswordRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    createBelt: build.mutation<CreateBeltApiResponse, CreateBeltApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/belts`,
        method: 'POST',
        body: queryArg.createBeltRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    updateBelt: build.mutation<UpdateBeltApiResponse, UpdateBeltApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/belts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateBeltRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    deleteBelt: build.mutation<DeleteBeltApiResponse, DeleteBeltApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/belts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['StaffData'],
    }),
    createStudent: build.mutation<
      CreateStudentApiResponse,
      CreateStudentApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students`,
        method: 'POST',
        body: queryArg.createStudentRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    updateStudent: build.mutation<
      UpdateStudentApiResponse,
      UpdateStudentApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateStudentRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    deleteStudent: build.mutation<
      DeleteStudentApiResponse,
      DeleteStudentApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['StaffData'],
    }),
    createAward: build.mutation<CreateAwardApiResponse, CreateAwardApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}/awards`,
        method: 'POST',
        body: queryArg.createAwardRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    createAwards: build.mutation<CreateAwardsApiResponse, CreateAwardsApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/awards`,
        method: 'POST',
        body: queryArg.createAwardsRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    revertAward: build.mutation<RevertAwardApiResponse, RevertAwardApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}/awards/${encodeURIComponent(String(queryArg.awardId))}/revert`,
        method: 'POST',
      }),
      invalidatesTags: ['StaffData'],
    }),
    createSlot: build.mutation<CreateSlotApiResponse, CreateSlotApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/slots`,
        method: 'POST',
        body: queryArg.createSlotRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    createSlots: build.mutation<CreateSlotsApiResponse, CreateSlotsApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/slots/batch`,
        method: 'POST',
        body: queryArg.createSlotsRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    updateSlot: build.mutation<UpdateSlotApiResponse, UpdateSlotApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/slots/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateSlotRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    deleteSlot: build.mutation<DeleteSlotApiResponse, DeleteSlotApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/slots/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['StaffData'],
    }),
    createCancellation: build.mutation<
      CreateCancellationApiResponse,
      CreateCancellationApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/cancellations`,
        method: 'POST',
        body: queryArg.createCancellationRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    deleteCancellation: build.mutation<
      DeleteCancellationApiResponse,
      DeleteCancellationApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/cancellations/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['StaffData'],
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/sessions`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
      providesTags: ['StaffData'],
    }),
    listSessionCheckIns: build.query<
      ListSessionCheckInsApiResponse,
      ListSessionCheckInsApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/sessions/${encodeURIComponent(String(queryArg.sessionId))}/checkins`,
      }),
      providesTags: ['StaffData'],
    }),
    createManualCheckIn: build.mutation<
      CreateManualCheckInApiResponse,
      CreateManualCheckInApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/sessions/${encodeURIComponent(String(queryArg.sessionId))}/checkins`,
        method: 'POST',
        body: queryArg.manualCheckInRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    createManualCheckIns: build.mutation<
      CreateManualCheckInsApiResponse,
      CreateManualCheckInsApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/sessions/${encodeURIComponent(String(queryArg.sessionId))}/checkins/batch`,
        method: 'POST',
        body: queryArg.manualCheckInsRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    getStudentHistory: build.query<
      GetStudentHistoryApiResponse,
      GetStudentHistoryApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['StaffData'],
    }),
    getStudentAttendance: build.query<
      GetStudentAttendanceApiResponse,
      GetStudentAttendanceApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/students/${encodeURIComponent(String(queryArg.id))}/attendance`,
      }),
      providesTags: ['StaffData'],
    }),
    getAttendanceTrend: build.query<
      GetAttendanceTrendApiResponse,
      GetAttendanceTrendApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/attendance-trend`,
      }),
      providesTags: ['StaffData'],
    }),
    listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/staff`,
      }),
      providesTags: ['StaffData'],
    }),
    addStaffMember: build.mutation<
      AddStaffMemberApiResponse,
      AddStaffMemberApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/staff`,
        method: 'POST',
        body: queryArg.addStaffRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    resetStaffPassword: build.mutation<
      ResetStaffPasswordApiResponse,
      ResetStaffPasswordApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/staff/${encodeURIComponent(String(queryArg.userId))}/reset-password`,
        method: 'POST',
        body: queryArg.resetStaffPasswordRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    removeStaffMember: build.mutation<
      RemoveStaffMemberApiResponse,
      RemoveStaffMemberApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/staff/${encodeURIComponent(String(queryArg.userId))}/remove`,
        method: 'POST',
        body: queryArg.passwordConfirmation,
      }),
      invalidatesTags: ['StaffData'],
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/devices`,
      }),
      providesTags: ['StaffData'],
    }),
    renameDevice: build.mutation<RenameDeviceApiResponse, RenameDeviceApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
        method: 'PATCH',
        body: queryArg.renameDeviceRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    revokeDevice: build.mutation<RevokeDeviceApiResponse, RevokeDeviceApiArg>({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/devices/${encodeURIComponent(String(queryArg.deviceId))}/revoke`,
        method: 'POST',
        body: queryArg.passwordConfirmation,
      }),
      invalidatesTags: ['StaffData'],
    }),
    previewStudentImport: build.mutation<
      PreviewStudentImportApiResponse,
      PreviewStudentImportApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/student-imports/preview`,
        method: 'POST',
        body: queryArg.body,
        params: {
          sheetIndex: queryArg.sheetIndex,
          headerRow: queryArg.headerRow,
          columnRoles: queryArg.columnRoles,
          rankMappings: queryArg.rankMappings,
          onProblem: queryArg.onProblem,
        },
      }),
      invalidatesTags: ['StaffData'],
    }),
    saveStudentImport: build.mutation<
      SaveStudentImportApiResponse,
      SaveStudentImportApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/student-imports`,
        method: 'POST',
        body: queryArg.saveImportRequest,
      }),
      invalidatesTags: ['StaffData'],
    }),
    exportStudents: build.mutation<
      ExportStudentsApiResponse,
      ExportStudentsApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/exports/students.csv`,
        method: 'GET',
      }),
    }),
    exportAttendance: build.mutation<
      ExportAttendanceApiResponse,
      ExportAttendanceApiArg
    >({
      query: queryArg => ({
        url: `/gyms/${encodeURIComponent(String(queryArg.gymId))}/exports/attendance.csv`,
        method: 'GET',
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as staffApi };
export type RemoveCheckInApiResponse = /** status 200 OK */ CheckInReply;
export type RemoveCheckInApiArg = {
  id: string;
  removeCheckInRequest: RemoveCheckInRequest;
};
export type SaveSetupApiResponse = /** status 200 OK */ SetupReply;
export type SaveSetupApiArg = {
  gymId: string;
  setupRequest: SetupRequest;
};
export type ChangePinApiResponse = /** status 200 OK */ Gym;
export type ChangePinApiArg = {
  gymId: string;
  changePinRequest: ChangePinRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type CreateBeltApiResponse = /** status 201 Created */ Belt;
export type CreateBeltApiArg = {
  gymId: string;
  createBeltRequest: CreateBeltRequest;
};
export type UpdateBeltApiResponse = /** status 200 OK */ Belt;
export type UpdateBeltApiArg = {
  gymId: string;
  id: string;
  updateBeltRequest: UpdateBeltRequest;
};
export type DeleteBeltApiResponse = unknown;
export type DeleteBeltApiArg = {
  gymId: string;
  id: string;
};
export type CreateStudentApiResponse = /** status 201 Created */ Student;
export type CreateStudentApiArg = {
  gymId: string;
  createStudentRequest: CreateStudentRequest;
};
export type UpdateStudentApiResponse = /** status 200 OK */ Student;
export type UpdateStudentApiArg = {
  gymId: string;
  id: string;
  updateStudentRequest: UpdateStudentRequest;
};
export type DeleteStudentApiResponse = unknown;
export type DeleteStudentApiArg = {
  gymId: string;
  id: string;
};
export type CreateAwardApiResponse =
  | /** status 200 The id was already saved */ ProgressAward
  | /** status 201 Created */ ProgressAward;
export type CreateAwardApiArg = {
  gymId: string;
  id: string;
  createAwardRequest: CreateAwardRequest;
};
export type CreateAwardsApiResponse = /** status 201 Created */ AwardList;
export type CreateAwardsApiArg = {
  gymId: string;
  createAwardsRequest: CreateAwardsRequest;
};
export type RevertAwardApiResponse = /** status 200 OK */ Student;
export type RevertAwardApiArg = {
  gymId: string;
  id: string;
  awardId: string;
};
export type CreateSlotApiResponse = /** status 201 Created */ ClassSlot;
export type CreateSlotApiArg = {
  gymId: string;
  createSlotRequest: CreateSlotRequest;
};
export type CreateSlotsApiResponse = /** status 201 Created */ SlotList;
export type CreateSlotsApiArg = {
  gymId: string;
  createSlotsRequest: CreateSlotsRequest;
};
export type UpdateSlotApiResponse = /** status 200 OK */ ClassSlot;
export type UpdateSlotApiArg = {
  gymId: string;
  id: string;
  updateSlotRequest: UpdateSlotRequest;
};
export type DeleteSlotApiResponse = unknown;
export type DeleteSlotApiArg = {
  gymId: string;
  id: string;
};
export type CreateCancellationApiResponse =
  /** status 201 Created */ Cancellation;
export type CreateCancellationApiArg = {
  gymId: string;
  createCancellationRequest: CreateCancellationRequest;
};
export type DeleteCancellationApiResponse = unknown;
export type DeleteCancellationApiArg = {
  gymId: string;
  id: string;
};
export type ListSessionsApiResponse = /** status 200 OK */ SessionList;
export type ListSessionsApiArg = {
  gymId: string;
  /** Defaults to `to`. */
  from?: string;
  /** Inclusive. Defaults to today in the gym's time zone. */
  to?: string;
};
export type ListSessionCheckInsApiResponse =
  /** status 200 OK */ SessionCheckInList;
export type ListSessionCheckInsApiArg = {
  gymId: string;
  /** <slotId>_<yyyy-MM-dd> */
  sessionId: string;
};
export type CreateManualCheckInApiResponse =
  | /** status 200 The id was already saved */ CheckInReply
  | /** status 201 Created */ CheckInReply;
export type CreateManualCheckInApiArg = {
  gymId: string;
  /** <slotId>_<yyyy-MM-dd> */
  sessionId: string;
  manualCheckInRequest: ManualCheckInRequest;
};
export type CreateManualCheckInsApiResponse =
  /** status 201 Created */ ManualCheckInsReply;
export type CreateManualCheckInsApiArg = {
  gymId: string;
  /** <slotId>_<yyyy-MM-dd> */
  sessionId: string;
  manualCheckInsRequest: ManualCheckInsRequest;
};
export type GetStudentHistoryApiResponse = /** status 200 OK */ HistoryPage;
export type GetStudentHistoryApiArg = {
  gymId: string;
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetStudentAttendanceApiResponse =
  /** status 200 OK */ StudentAttendance;
export type GetStudentAttendanceApiArg = {
  gymId: string;
  id: string;
};
export type GetAttendanceTrendApiResponse =
  /** status 200 OK */ AttendanceTrend;
export type GetAttendanceTrendApiArg = {
  gymId: string;
};
export type ListStaffApiResponse = /** status 200 OK */ StaffList;
export type ListStaffApiArg = {
  gymId: string;
};
export type AddStaffMemberApiResponse = /** status 201 Created */ StaffMember;
export type AddStaffMemberApiArg = {
  gymId: string;
  addStaffRequest: AddStaffRequest;
};
export type ResetStaffPasswordApiResponse = unknown;
export type ResetStaffPasswordApiArg = {
  gymId: string;
  userId: string;
  resetStaffPasswordRequest: ResetStaffPasswordRequest;
};
export type RemoveStaffMemberApiResponse = unknown;
export type RemoveStaffMemberApiArg = {
  gymId: string;
  userId: string;
  passwordConfirmation: PasswordConfirmation;
};
export type ListDevicesApiResponse = /** status 200 OK */ DeviceList;
export type ListDevicesApiArg = {
  gymId: string;
};
export type RenameDeviceApiResponse = /** status 200 OK */ Device;
export type RenameDeviceApiArg = {
  gymId: string;
  deviceId: string;
  renameDeviceRequest: RenameDeviceRequest;
};
export type RevokeDeviceApiResponse = unknown;
export type RevokeDeviceApiArg = {
  gymId: string;
  deviceId: string;
  passwordConfirmation: PasswordConfirmation;
};
export type PreviewStudentImportApiResponse =
  /** status 200 OK */ ImportPreview;
export type PreviewStudentImportApiArg = {
  gymId: string;
  /** An index into `sheetNames`. */
  sheetIndex?: number;
  /** The row number of the column titles, or 0 for none. */
  headerRow?: number;
  /** One ImportColumnRole for each column, separated by commas. */
  columnRoles?: string;
  /** JSON: `[{ text, beltId }]`, with `text` from `unknownRanks`. */
  rankMappings?: string;
  /** When the sheet or the columns are unclear, `refuse` replies 400, and `report` replies 200 with `problem` and no rows. */
  onProblem?: 'refuse' | 'report';
  body: ArrayBuffer;
};
export type SaveStudentImportApiResponse =
  /** status 201 Created */ ImportResult;
export type SaveStudentImportApiArg = {
  gymId: string;
  saveImportRequest: SaveImportRequest;
};
export type ExportStudentsApiResponse = /** status 200 CSV file */ ArrayBuffer;
export type ExportStudentsApiArg = {
  gymId: string;
};
export type ExportAttendanceApiResponse =
  /** status 200 CSV file */ ArrayBuffer;
export type ExportAttendanceApiArg = {
  gymId: string;
  /** In the gym's time zone. */
  from: string;
  /** Inclusive. */
  to: string;
};
export const {
  useRemoveCheckInMutation,
  useSaveSetupMutation,
  useChangePinMutation,
  useChangePasswordMutation,
  useCreateBeltMutation,
  useUpdateBeltMutation,
  useDeleteBeltMutation,
  useCreateStudentMutation,
  useUpdateStudentMutation,
  useDeleteStudentMutation,
  useCreateAwardMutation,
  useCreateAwardsMutation,
  useRevertAwardMutation,
  useCreateSlotMutation,
  useCreateSlotsMutation,
  useUpdateSlotMutation,
  useDeleteSlotMutation,
  useCreateCancellationMutation,
  useDeleteCancellationMutation,
  useListSessionsQuery,
  useListSessionCheckInsQuery,
  useCreateManualCheckInMutation,
  useCreateManualCheckInsMutation,
  useGetStudentHistoryQuery,
  useGetStudentAttendanceQuery,
  useGetAttendanceTrendQuery,
  useListStaffQuery,
  useAddStaffMemberMutation,
  useResetStaffPasswordMutation,
  useRemoveStaffMemberMutation,
  useListDevicesQuery,
  useRenameDeviceMutation,
  useRevokeDeviceMutation,
  usePreviewStudentImportMutation,
  useSaveStudentImportMutation,
  useExportStudentsMutation,
  useExportAttendanceMutation,
} = injectedRtkApi;
