import { baseApi as api } from "../base-api";
export const addTagTypes = [
  "accounts",
  "addresses",
  "auth",
  "sessions",
  "barrier-log",
  "calls",
  "call-media",
  "cameras",
  "recordings",
  "events",
  "exports",
  "doors",
  "faces",
  "family",
  "profile",
  "device-token",
  "passes",
  "vehicles",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: () => ({ url: `/accounts` }),
        providesTags: ["accounts"],
      }),
      listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>(
        {
          query: () => ({ url: `/addresses` }),
          providesTags: ["addresses"],
        },
      ),
      updateAddress: build.mutation<
        UpdateAddressApiResponse,
        UpdateAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
          method: "PATCH",
          body: queryArg.updateAddressRequest,
        }),
        invalidatesTags: ["addresses"],
      }),
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.sendSignInCodeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.verifySignInCodeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshAccessToken: build.mutation<
        RefreshAccessTokenApiResponse,
        RefreshAccessTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshAccessTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: () => ({ url: `/sessions` }),
        providesTags: ["sessions"],
      }),
      listBarrierEvents: build.query<
        ListBarrierEventsApiResponse,
        ListBarrierEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/barrier-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            addressId: queryArg.addressId,
            source: queryArg.source,
          },
        }),
        providesTags: ["barrier-log"],
      }),
      listCalls: build.query<ListCallsApiResponse, ListCallsApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            addressId: queryArg.addressId,
            state: queryArg.state,
          },
        }),
        providesTags: ["calls"],
      }),
      listActiveCalls: build.query<
        ListActiveCallsApiResponse,
        ListActiveCallsApiArg
      >({
        query: () => ({ url: `/calls/active` }),
        providesTags: ["calls"],
      }),
      getCall: build.query<GetCallApiResponse, GetCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}`,
        }),
        providesTags: ["calls"],
      }),
      acceptCall: build.mutation<AcceptCallApiResponse, AcceptCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      declineCall: build.mutation<DeclineCallApiResponse, DeclineCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      endCall: build.mutation<EndCallApiResponse, EndCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/end`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      openCallDoor: build.mutation<OpenCallDoorApiResponse, OpenCallDoorApiArg>(
        {
          query: (queryArg) => ({
            url: `/calls/${encodeURIComponent(String(queryArg.callId))}/open`,
            method: "POST",
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["calls"],
        },
      ),
      sendCallHeartbeat: build.mutation<
        SendCallHeartbeatApiResponse,
        SendCallHeartbeatApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/heartbeat`,
          method: "POST",
        }),
        invalidatesTags: ["call-media"],
      }),
      negotiateCallVideo: build.mutation<
        NegotiateCallVideoApiResponse,
        NegotiateCallVideoApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/video`,
          method: "POST",
          body: queryArg.callVideoOffer,
        }),
        invalidatesTags: ["call-media"],
      }),
      negotiateCallAudio: build.mutation<
        NegotiateCallAudioApiResponse,
        NegotiateCallAudioApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.callId))}/audio`,
          method: "POST",
          body: queryArg.callAudioOffer,
        }),
        invalidatesTags: ["call-media"],
      }),
      listCameras: build.query<ListCamerasApiResponse, ListCamerasApiArg>({
        query: (queryArg) => ({
          url: `/cameras`,
          params: {
            addressId: queryArg.addressId,
          },
        }),
        providesTags: ["cameras"],
      }),
      getCamera: build.query<GetCameraApiResponse, GetCameraApiArg>({
        query: (queryArg) => ({
          url: `/cameras/${encodeURIComponent(String(queryArg.cameraId))}`,
        }),
        providesTags: ["cameras"],
      }),
      updateCamera: build.mutation<UpdateCameraApiResponse, UpdateCameraApiArg>(
        {
          query: (queryArg) => ({
            url: `/cameras/${encodeURIComponent(String(queryArg.cameraId))}`,
            method: "PATCH",
            body: queryArg.updateCameraRequest,
          }),
          invalidatesTags: ["cameras"],
        },
      ),
      getRecordings: build.query<GetRecordingsApiResponse, GetRecordingsApiArg>(
        {
          query: (queryArg) => ({
            url: `/cameras/${encodeURIComponent(String(queryArg.cameraId))}/recordings`,
          }),
          providesTags: ["recordings"],
        },
      ),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            addressId: queryArg.addressId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg["type"],
            cameraId: queryArg.cameraId,
          },
        }),
        providesTags: ["events"],
      }),
      listCameraEvents: build.query<
        ListCameraEventsApiResponse,
        ListCameraEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/cameras/${encodeURIComponent(String(queryArg.cameraId))}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg["type"],
          },
        }),
        providesTags: ["events"],
      }),
      listEventMarkers: build.query<
        ListEventMarkersApiResponse,
        ListEventMarkersApiArg
      >({
        query: (queryArg) => ({
          url: `/cameras/${encodeURIComponent(String(queryArg.cameraId))}/event-markers`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["events"],
      }),
      createExport: build.mutation<CreateExportApiResponse, CreateExportApiArg>(
        {
          query: (queryArg) => ({
            url: `/exports`,
            method: "POST",
            body: queryArg.createExportRequest,
          }),
          invalidatesTags: ["exports"],
        },
      ),
      listExports: build.query<ListExportsApiResponse, ListExportsApiArg>({
        query: (queryArg) => ({
          url: `/exports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["exports"],
      }),
      getExport: build.query<GetExportApiResponse, GetExportApiArg>({
        query: (queryArg) => ({
          url: `/exports/${encodeURIComponent(String(queryArg.exportId))}`,
        }),
        providesTags: ["exports"],
      }),
      listDoorOpenings: build.query<
        ListDoorOpeningsApiResponse,
        ListDoorOpeningsApiArg
      >({
        query: (queryArg) => ({
          url: `/door-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            addressId: queryArg.addressId,
          },
        }),
        providesTags: ["doors"],
      }),
      listFaces: build.query<ListFacesApiResponse, ListFacesApiArg>({
        query: (queryArg) => ({
          url: `/faces`,
          params: {
            addressId: queryArg.addressId,
          },
        }),
        providesTags: ["faces"],
      }),
      enrolFace: build.mutation<EnrolFaceApiResponse, EnrolFaceApiArg>({
        query: (queryArg) => ({
          url: `/faces`,
          method: "POST",
          body: queryArg.enrolFaceRequest,
        }),
        invalidatesTags: ["faces"],
      }),
      deleteFace: build.mutation<DeleteFaceApiResponse, DeleteFaceApiArg>({
        query: (queryArg) => ({
          url: `/faces/${encodeURIComponent(String(queryArg.faceId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["faces"],
      }),
      listFamilyMembers: build.query<
        ListFamilyMembersApiResponse,
        ListFamilyMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/family`,
          params: {
            addressId: queryArg.addressId,
          },
        }),
        providesTags: ["family"],
      }),
      inviteFamilyMember: build.mutation<
        InviteFamilyMemberApiResponse,
        InviteFamilyMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/family`,
          method: "POST",
          body: queryArg.inviteFamilyMemberRequest,
        }),
        invalidatesTags: ["family"],
      }),
      updateFamilyMember: build.mutation<
        UpdateFamilyMemberApiResponse,
        UpdateFamilyMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/family/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "PATCH",
          body: queryArg.updateFamilyMemberRequest,
        }),
        invalidatesTags: ["family"],
      }),
      revokeFamilyMember: build.mutation<
        RevokeFamilyMemberApiResponse,
        RevokeFamilyMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/family/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["family"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["sessions"],
      }),
      unlinkAccount: build.mutation<
        UnlinkAccountApiResponse,
        UnlinkAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["accounts"],
      }),
      deleteProfile: build.mutation<
        DeleteProfileApiResponse,
        DeleteProfileApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["profile"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["profile"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.updateProfileRequest,
        }),
        invalidatesTags: ["profile"],
      }),
      openDoor: build.mutation<OpenDoorApiResponse, OpenDoorApiArg>({
        query: (queryArg) => ({
          url: `/doors/${encodeURIComponent(String(queryArg.doorId))}/open`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
          params: {
            addressId: queryArg.addressId,
          },
        }),
        invalidatesTags: ["doors"],
      }),
      sendLinkCode: build.mutation<SendLinkCodeApiResponse, SendLinkCodeApiArg>(
        {
          query: (queryArg) => ({
            url: `/accounts/link-code`,
            method: "POST",
            body: queryArg.contractReference,
          }),
          invalidatesTags: ["accounts"],
        },
      ),
      linkAccount: build.mutation<LinkAccountApiResponse, LinkAccountApiArg>({
        query: (queryArg) => ({
          url: `/accounts/link`,
          method: "POST",
          body: queryArg.linkAccountRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      getDeviceTokenStatus: build.query<
        GetDeviceTokenStatusApiResponse,
        GetDeviceTokenStatusApiArg
      >({
        query: () => ({ url: `/device-token` }),
        providesTags: ["device-token"],
      }),
      registerDeviceToken: build.mutation<
        RegisterDeviceTokenApiResponse,
        RegisterDeviceTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/device-token`,
          method: "PUT",
          body: queryArg.registerDeviceTokenRequest,
        }),
        invalidatesTags: ["device-token"],
      }),
      listPasses: build.query<ListPassesApiResponse, ListPassesApiArg>({
        query: (queryArg) => ({
          url: `/passes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            addressId: queryArg.addressId,
            state: queryArg.state,
          },
        }),
        providesTags: ["passes"],
      }),
      createPass: build.mutation<CreatePassApiResponse, CreatePassApiArg>({
        query: (queryArg) => ({
          url: `/passes`,
          method: "POST",
          body: queryArg.createPassRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["passes"],
      }),
      getPass: build.query<GetPassApiResponse, GetPassApiArg>({
        query: (queryArg) => ({
          url: `/passes/${encodeURIComponent(String(queryArg.passId))}`,
        }),
        providesTags: ["passes"],
      }),
      revokePass: build.mutation<RevokePassApiResponse, RevokePassApiArg>({
        query: (queryArg) => ({
          url: `/passes/${encodeURIComponent(String(queryArg.passId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["passes"],
      }),
      listPassUses: build.query<ListPassUsesApiResponse, ListPassUsesApiArg>({
        query: (queryArg) => ({
          url: `/passes/${encodeURIComponent(String(queryArg.passId))}/uses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["passes"],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/vehicles`,
          params: {
            addressId: queryArg.addressId,
          },
        }),
        providesTags: ["vehicles"],
      }),
      addVehicle: build.mutation<AddVehicleApiResponse, AddVehicleApiArg>({
        query: (queryArg) => ({
          url: `/vehicles`,
          method: "POST",
          body: queryArg.addVehicleRequest,
        }),
        invalidatesTags: ["vehicles"],
      }),
      deleteVehicle: build.mutation<
        DeleteVehicleApiResponse,
        DeleteVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["vehicles"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAccountsApiResponse = /** status 200 OK */ OperatorAccountPage;
export type ListAccountsApiArg = void;
export type ListAddressesApiResponse = /** status 200 OK */ AddressPage;
export type ListAddressesApiArg = void;
export type UpdateAddressApiResponse = /** status 200 OK */ Address;
export type UpdateAddressApiArg = {
  addressId: string;
  updateAddressRequest: UpdateAddressRequest;
};
export type SendSignInCodeApiResponse = /** status 200 OK */ SentCode;
export type SendSignInCodeApiArg = {
  sendSignInCodeRequest: SendSignInCodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ SignInResult;
export type VerifySignInCodeApiArg = {
  verifySignInCodeRequest: VerifySignInCodeRequest;
};
export type RefreshAccessTokenApiResponse = /** status 200 OK */ RefreshResult;
export type RefreshAccessTokenApiArg = {
  refreshAccessTokenRequest: RefreshAccessTokenRequest;
};
export type ListSessionsApiResponse = /** status 200 OK */ DeviceSessionPage;
export type ListSessionsApiArg = void;
export type ListBarrierEventsApiResponse =
  /** status 200 OK */ BarrierEventPage;
export type ListBarrierEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  addressId?: string | null;
  source?: BarrierSource | null;
};
export type ListCallsApiResponse = /** status 200 OK */ CallPage;
export type ListCallsApiArg = {
  cursor?: string | null;
  limit?: number;
  addressId?: string | null;
  state?: CallState | null;
};
export type ListActiveCallsApiResponse = /** status 200 OK */ CallPage;
export type ListActiveCallsApiArg = void;
export type GetCallApiResponse = /** status 200 OK */ Call;
export type GetCallApiArg = {
  callId: string;
};
export type AcceptCallApiResponse = /** status 200 OK */ Call;
export type AcceptCallApiArg = {
  callId: string;
};
export type DeclineCallApiResponse = /** status 200 OK */ Call;
export type DeclineCallApiArg = {
  callId: string;
};
export type EndCallApiResponse = /** status 200 OK */ Call;
export type EndCallApiArg = {
  callId: string;
};
export type OpenCallDoorApiResponse = /** status 200 OK */ Call;
export type OpenCallDoorApiArg = {
  callId: string;
  /** Random for each tap. A request that repeats it gets the first result. */
  "Idempotency-Key"?: string | null;
};
export type SendCallHeartbeatApiResponse = /** status 200 OK */ Call;
export type SendCallHeartbeatApiArg = {
  callId: string;
};
export type NegotiateCallVideoApiResponse =
  /** status 200 OK */ CallMediaAnswer;
export type NegotiateCallVideoApiArg = {
  callId: string;
  callVideoOffer: CallVideoOffer;
};
export type NegotiateCallAudioApiResponse =
  /** status 200 OK */ CallMediaAnswer;
export type NegotiateCallAudioApiArg = {
  callId: string;
  callAudioOffer: CallAudioOffer;
};
export type ListCamerasApiResponse = /** status 200 OK */ CameraPage;
export type ListCamerasApiArg = {
  addressId?: string | null;
};
export type GetCameraApiResponse = /** status 200 OK */ Camera;
export type GetCameraApiArg = {
  cameraId: string;
};
export type UpdateCameraApiResponse = /** status 200 OK */ Camera;
export type UpdateCameraApiArg = {
  cameraId: string;
  updateCameraRequest: UpdateCameraRequest;
};
export type GetRecordingsApiResponse = /** status 200 OK */ Recordings;
export type GetRecordingsApiArg = {
  cameraId: string;
};
export type ListEventsApiResponse = /** status 200 OK */ CameraEventPage;
export type ListEventsApiArg = {
  addressId?: string | null;
  cursor?: string | null;
  limit?: number;
  type?: CameraEventType | null;
  cameraId?: string | null;
};
export type ListCameraEventsApiResponse = /** status 200 OK */ CameraEventPage;
export type ListCameraEventsApiArg = {
  cameraId: string;
  cursor?: string | null;
  limit?: number;
  type?: CameraEventType | null;
};
export type ListEventMarkersApiResponse = /** status 200 OK */ EventMarkerPage;
export type ListEventMarkersApiArg = {
  cameraId: string;
  from?: string | null;
  to?: string | null;
};
export type CreateExportApiResponse = /** status 201 Created */ ClipExport;
export type CreateExportApiArg = {
  createExportRequest: CreateExportRequest;
};
export type ListExportsApiResponse = /** status 200 OK */ ClipExportPage;
export type ListExportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetExportApiResponse = /** status 200 OK */ ClipExport;
export type GetExportApiArg = {
  exportId: string;
};
export type ListDoorOpeningsApiResponse = /** status 200 OK */ DoorOpeningPage;
export type ListDoorOpeningsApiArg = {
  cursor?: string | null;
  limit?: number;
  addressId?: string | null;
};
export type ListFacesApiResponse = /** status 200 OK */ FaceProfilePage;
export type ListFacesApiArg = {
  addressId?: string | null;
};
export type EnrolFaceApiResponse = /** status 201 Created */ FaceProfile;
export type EnrolFaceApiArg = {
  enrolFaceRequest: EnrolFaceRequest;
};
export type DeleteFaceApiResponse = unknown;
export type DeleteFaceApiArg = {
  faceId: string;
};
export type ListFamilyMembersApiResponse =
  /** status 200 OK */ FamilyMemberPage;
export type ListFamilyMembersApiArg = {
  addressId?: string | null;
};
export type InviteFamilyMemberApiResponse =
  /** status 201 Created */ FamilyMember;
export type InviteFamilyMemberApiArg = {
  inviteFamilyMemberRequest: InviteFamilyMemberRequest;
};
export type UpdateFamilyMemberApiResponse = /** status 200 OK */ FamilyMember;
export type UpdateFamilyMemberApiArg = {
  memberId: string;
  updateFamilyMemberRequest: UpdateFamilyMemberRequest;
};
export type RevokeFamilyMemberApiResponse = unknown;
export type RevokeFamilyMemberApiArg = {
  memberId: string;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  sessionId: string;
};
export type UnlinkAccountApiResponse = unknown;
export type UnlinkAccountApiArg = {
  accountId: string;
};
export type DeleteProfileApiResponse = unknown;
export type DeleteProfileApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  updateProfileRequest: UpdateProfileRequest;
};
export type OpenDoorApiResponse = /** status 200 OK */ OpenDoorResult;
export type OpenDoorApiArg = {
  doorId: string;
  addressId?: string | null;
  /** Random for each tap. A request that repeats it gets the first result. */
  "Idempotency-Key"?: string | null;
};
export type SendLinkCodeApiResponse = unknown;
export type SendLinkCodeApiArg = {
  contractReference: ContractReference;
};
export type LinkAccountApiResponse =
  /** status 201 Created */ LinkAccountResult;
export type LinkAccountApiArg = {
  linkAccountRequest: LinkAccountRequest;
};
export type GetDeviceTokenStatusApiResponse =
  /** status 200 OK */ DeviceTokenStatus;
export type GetDeviceTokenStatusApiArg = void;
export type RegisterDeviceTokenApiResponse =
  /** status 200 OK */ DeviceTokenStatus;
export type RegisterDeviceTokenApiArg = {
  registerDeviceTokenRequest: RegisterDeviceTokenRequest;
};
export type ListPassesApiResponse = /** status 200 OK */ GuestPassPage;
export type ListPassesApiArg = {
  cursor?: string | null;
  limit?: number;
  addressId?: string | null;
  state?: PassFilter | null;
};
export type CreatePassApiResponse = /** status 201 Created */ GuestPass;
export type CreatePassApiArg = {
  /** Random for each tap. A request that repeats it gets the first result. */
  "Idempotency-Key"?: string | null;
  createPassRequest: CreatePassRequest;
};
export type GetPassApiResponse = /** status 200 OK */ GuestPass;
export type GetPassApiArg = {
  passId: string;
};
export type RevokePassApiResponse = /** status 200 OK */ GuestPass;
export type RevokePassApiArg = {
  passId: string;
};
export type ListPassUsesApiResponse = /** status 200 OK */ PassUsePage;
export type ListPassUsesApiArg = {
  passId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListVehiclesApiResponse = /** status 200 OK */ VehiclePage;
export type ListVehiclesApiArg = {
  addressId?: string | null;
};
export type AddVehicleApiResponse = /** status 201 Created */ Vehicle;
export type AddVehicleApiArg = {
  addVehicleRequest: AddVehicleRequest;
};
export type DeleteVehicleApiResponse = unknown;
export type DeleteVehicleApiArg = {
  vehicleId: string;
};
export type OperatorId = "opA" | "opB";
export type Role = "holder" | "family";
export type OperatorAccount = {
  id: string;
  userId: string;
  operator: OperatorId;
  contractNo: string;
  role: Role;
  linkedAt: string;
};
export type OperatorAccountPage = {
  items: OperatorAccount[];
  nextCursor: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  retryAfterSeconds?: number | null;
};
export type DoorKind = "entrance" | "gate";
export type Door = {
  id: string;
  addressId: string;
  name: string;
  panelId: string;
  kind: DoorKind;
  isBarrier: boolean;
  online: boolean;
};
export type Address = {
  id: string;
  accountId: string;
  label: string;
  street: string;
  flat: string;
  role: Role;
  callsMuted: boolean;
  doors: Door[];
};
export type AddressPage = {
  items: Address[];
  nextCursor: string | null;
};
export type UpdateAddressRequest = {
  label?: string | null;
  callsMuted?: boolean | null;
};
export type SentCode = {
  resendAfterSeconds: number;
};
export type Language = "ru" | "en";
export type SendSignInCodeRequest = {
  phone: string;
  language?: Language;
};
export type User = {
  id: string;
  phone: string;
  name: string | null;
  language: Language;
  notifyCalls: boolean;
  notifyEvents: boolean;
  notifyBarrier: boolean;
  createdAt: string;
};
export type SignInResult = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type DevicePlatform = "ios" | "android";
export type VerifySignInCodeRequest = {
  phone: string;
  code: string;
  /** The language of a new user. */
  language?: Language;
  deviceName?: string | null;
  platform?: DevicePlatform | null;
};
export type RefreshResult = {
  accessToken: string;
};
export type RefreshAccessTokenRequest = {
  refreshToken: string;
};
export type DeviceSession = {
  id: string;
  deviceName: string | null;
  platform: DevicePlatform | null;
  createdAt: string;
  lastSeenAt: string;
  isCurrent: boolean;
};
export type DeviceSessionPage = {
  items: DeviceSession[];
  nextCursor: string | null;
};
export type BarrierDirection = "in" | "out";
export type BarrierSource = "resident" | "guest" | "emergency" | "denied";
export type DenialReason =
  | "pass_not_started"
  | "pass_expired"
  | "pass_revoked"
  | "not_activated"
  | "barrier_refused";
export type BarrierEvent = {
  id: string;
  addressId: string;
  doorName: string;
  /** In any format for an emergency vehicle; null if unread. */
  plate: string | null;
  /** The vehicle's label or the guest's name. */
  label: string | null;
  at: string;
  direction: BarrierDirection;
  source: BarrierSource;
  denialReason: DenialReason | null;
};
export type BarrierEventPage = {
  items: BarrierEvent[];
  nextCursor: string | null;
};
export type CallState = "ringing" | "answered" | "missed" | "opened";
export type CallEndReason =
  | "timeout"
  | "declined"
  | "panel_hung_up"
  | "answered_on_handset"
  | "hung_up"
  | "door_opened"
  | "connection_lost"
  | "talk_limit";
export type CallAnswerer = {
  name: string | null;
  phone: string;
  isCurrentUser: boolean;
};
export type IceServer = {
  urls: string[];
  username: string | null;
  credential: string | null;
};
export type Call = {
  id: string;
  addressId: string;
  addressLabel: string;
  doorId: string;
  doorName: string;
  state: CallState;
  startedAt: string;
  answeredAt: string | null;
  endedAt: string | null;
  endReason: CallEndReason | null;
  /** The server ends a call in progress at this instant. */
  expiresAt: string;
  /** The id of the user who accepted or opened. */
  answeredBy: string | null;
  /** The details of that user. */
  answerer: CallAnswerer | null;
  /** This phone should ring. */
  isRinging: boolean;
  /** This phone accepted the call or opened the door. */
  isAnsweredHere: boolean;
  snapshotUrl: string | null;
  /** The panel's current JPEG. */
  liveSnapshotUrl: string | null;
  iceServers: IceServer[];
  /** A camera at the door whose archive this user may open. Set once the call ends. */
  archiveCameraId: string | null;
};
export type CallPage = {
  items: Call[];
  nextCursor: string | null;
};
export type CallMediaAnswer = {
  sdp: string;
};
export type CallVideoOffer = {
  sdp: string;
};
export type CallAudioOffer = {
  sdp: string;
};
export type CameraGroup = "yard" | "floor" | "personal";
export type Camera = {
  id: string;
  addressId: string;
  name: string;
  group: CameraGroup;
  doorId: string | null;
  retentionDays: number;
  online: boolean;
  eventNotificationsEnabled: boolean;
  /** A recent JPEG. The query string is ignored. */
  snapshotUrl: string;
  /** The live HLS playlist. */
  streamUrl: string;
  /** Append `/<start>-<end>.mp4`: Unix seconds inside one minute of one range. */
  archiveUrl: string;
};
export type CameraPage = {
  items: Camera[];
  nextCursor: string | null;
};
export type UpdateCameraRequest = {
  eventNotificationsEnabled: boolean;
};
export type RecordedRange = {
  from: string;
  to: string;
};
export type Recordings = {
  availableFrom: string;
  availableTo: string;
  /** Ascending, disjoint and in whole seconds. */
  ranges: RecordedRange[];
};
export type CameraEventType = "motion" | "person" | "vehicle";
export type CameraEvent = {
  id: string;
  cameraId: string;
  cameraName: string;
  type: CameraEventType;
  at: string;
  thumbUrl: string | null;
};
export type CameraEventPage = {
  items: CameraEvent[];
  nextCursor: string | null;
};
export type EventMarker = {
  id: string;
  type: CameraEventType;
  at: string;
};
export type EventMarkerPage = {
  items: EventMarker[];
  nextCursor: string | null;
};
export type ExportState = "queued" | "ready" | "failed" | "expired";
export type ExportFailureReason =
  "no_recording" | "archive_unavailable" | "processing_failed" | "timed_out";
export type ClipExport = {
  id: string;
  cameraId: string;
  cameraName: string;
  /** The camera's current picture. */
  snapshotUrl: string;
  from: string;
  to: string;
  state: ExportState;
  failureReason: ExportFailureReason | null;
  fileUrl: string | null;
  sizeBytes: number | null;
  /** How much of the range the file lacks. */
  missingSeconds: number | null;
  createdAt: string;
  expiresAt: string | null;
};
export type CreateExportRequest = {
  cameraId: string;
  from: string;
  to: string;
};
export type ClipExportPage = {
  items: ClipExport[];
  nextCursor: string | null;
};
export type OpeningMethod = "app" | "call" | "face" | "guest";
export type OpeningResult = "opened" | "unreachable" | "unknown";
export type DoorOpening = {
  id: string;
  addressId: string;
  doorId: string;
  doorName: string;
  isBarrier: boolean;
  at: string;
  method: OpeningMethod;
  result: OpeningResult;
  userName: string | null;
  /** Null for a guest or a deleted user. */
  userPhone: string | null;
  isCurrentUser: boolean;
  passId: string | null;
  guestName: string | null;
};
export type DoorOpeningPage = {
  items: DoorOpening[];
  nextCursor: string | null;
};
export type FaceState = "none" | "pending" | "active" | "failed";
export type SyncStatus = "synced" | "activating" | "revoking";
export type FaceFailureReason = "no_face" | "poor_quality" | "timed_out";
export type FaceProfile = {
  /** Null until the first enrolment. */
  id: string | null;
  userId: string;
  userName: string | null;
  userPhone: string;
  isCurrentUser: boolean;
  addressId: string;
  doorId: string;
  doorName: string;
  state: FaceState;
  syncStatus: SyncStatus;
  failureReason: FaceFailureReason | null;
  /** The deadline while pending. */
  expiresAt: string | null;
  /** Only for the caller's active face. */
  photoUrl: string | null;
  consentedAt: string | null;
  updatedAt: string | null;
};
export type FaceProfilePage = {
  items: FaceProfile[];
  nextCursor: string | null;
};
export type EnrolFaceRequest = {
  addressId: string;
  doorId: string;
  /** The user agreed to biometric processing. */
  consent: true;
};
export type FamilyMemberState = "invited" | "active" | "revoked";
export type FamilyMember = {
  id: string;
  accountId: string;
  phone: string;
  userId: string | null;
  /** Null until the member has used their access. */
  name: string | null;
  cameraIds: string[];
  state: FamilyMemberState;
  invitedAt: string;
};
export type FamilyMemberPage = {
  items: FamilyMember[];
  nextCursor: string | null;
};
export type InviteFamilyMemberRequest = {
  accountId: string;
  phone: string;
  cameraIds: string[];
};
export type UpdateFamilyMemberRequest = {
  cameraIds: string[];
};
export type UpdateProfileRequest = {
  name?: string | null;
  language?: Language | null;
  notifyCalls?: boolean | null;
  notifyEvents?: boolean | null;
  notifyBarrier?: boolean | null;
};
export type OpenDoorResult = {
  id: string;
  at: string;
  result: OpeningResult;
};
export type ContractReference = {
  operator: OperatorId;
  contractNo: string;
};
export type LinkAccountResult = {
  account: OperatorAccount;
  addresses: Address[];
};
export type LinkAccountRequest = {
  operator: OperatorId;
  contractNo: string;
  password?: string | null;
  code?: string | null;
};
export type DeviceTokenStatus = {
  hasPushToken: boolean;
  hasCallToken: boolean;
};
export type PushPlatform = "ios" | "android";
export type RegisterDeviceTokenRequest = {
  platform: PushPlatform;
  pushToken?: string | null;
  callToken?: string | null;
};
export type PassType = "door" | "barrier" | "both";
export type PassState = "active" | "expired" | "revoked";
export type GuestPass = {
  id: string;
  addressId: string;
  type: PassType;
  guestName: string;
  plate: string | null;
  validFrom: string;
  validTo: string;
  /** The door code. A barrier pass has none. */
  code: string | null;
  state: PassState;
  syncStatus: SyncStatus;
  linkUrl: string;
  useCount: number;
  lastUsedAt: string | null;
  createdAt: string;
  revokedAt: string | null;
};
export type GuestPassPage = {
  items: GuestPass[];
  nextCursor: string | null;
  activeCount: number;
  maxActiveCount: number;
};
export type PassFilter = "active" | "expired" | "revoked" | "ended";
export type CreatePassRequest = {
  addressId: string;
  type: PassType;
  guestName: string;
  /** Required unless `type` is `door`. */
  plate?: string | null;
  validFrom: string;
  /** In the future, and at most 7 days after `validFrom`. */
  validTo: string;
};
export type PassUseKind =
  "door_opened" | "barrier_opened" | "drove_in" | "drove_out";
export type PassUse = {
  id: string;
  at: string;
  doorName: string;
  kind: PassUseKind;
};
export type PassUsePage = {
  items: PassUse[];
  nextCursor: string | null;
};
export type Vehicle = {
  id: string;
  addressId: string;
  plate: string;
  label: string | null;
  syncStatus: SyncStatus;
};
export type VehiclePage = {
  items: Vehicle[];
  nextCursor: string | null;
};
export type AddVehicleRequest = {
  addressId: string;
  plate: string;
  label?: string | null;
};
export const {
  useListAccountsQuery,
  useListAddressesQuery,
  useUpdateAddressMutation,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRefreshAccessTokenMutation,
  useListSessionsQuery,
  useListBarrierEventsQuery,
  useListCallsQuery,
  useListActiveCallsQuery,
  useGetCallQuery,
  useAcceptCallMutation,
  useDeclineCallMutation,
  useEndCallMutation,
  useOpenCallDoorMutation,
  useSendCallHeartbeatMutation,
  useNegotiateCallVideoMutation,
  useNegotiateCallAudioMutation,
  useListCamerasQuery,
  useGetCameraQuery,
  useUpdateCameraMutation,
  useGetRecordingsQuery,
  useListEventsQuery,
  useListCameraEventsQuery,
  useListEventMarkersQuery,
  useCreateExportMutation,
  useListExportsQuery,
  useGetExportQuery,
  useListDoorOpeningsQuery,
  useListFacesQuery,
  useEnrolFaceMutation,
  useDeleteFaceMutation,
  useListFamilyMembersQuery,
  useInviteFamilyMemberMutation,
  useUpdateFamilyMemberMutation,
  useRevokeFamilyMemberMutation,
  useSignOutMutation,
  useRevokeSessionMutation,
  useUnlinkAccountMutation,
  useDeleteProfileMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useOpenDoorMutation,
  useSendLinkCodeMutation,
  useLinkAccountMutation,
  useGetDeviceTokenStatusQuery,
  useRegisterDeviceTokenMutation,
  useListPassesQuery,
  useCreatePassMutation,
  useGetPassQuery,
  useRevokePassMutation,
  useListPassUsesQuery,
  useListVehiclesQuery,
  useAddVehicleMutation,
  useDeleteVehicleMutation,
} = injectedRtkApi;
