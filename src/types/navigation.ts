/** Every screen and its parameters. Parameters are strings, because they also appear in addresses. */
export type ScreenParams = {
  Account: undefined;
  AddRecipients: { operationId: string };
  AlertReceipts: { alertId: string };
  Alerts: undefined;
  AssignBackup: { requestId: string };
  Channel: { channelId: string };
  EditOperation: { operationId: string };
  EditTask: { taskId: string };
  EditTeam: { teamId: string };
  Evacuate: { operationId?: string } | undefined;
  ForgotPassword: { server?: string } | undefined;
  HomeView: undefined;
  Layers: undefined;
  Map: undefined;
  Member: { memberId: string };
  Members: undefined;
  Messages: undefined;
  NeedsYou: undefined;
  NewAlert: undefined;
  NewOperation: TargetParams | undefined;
  NewReport: undefined;
  NewRollCall: undefined;
  NewTask: ({ operationId?: string } & TargetParams) | undefined;
  NewTeam: undefined;
  OfflineMaps: undefined;
  Operation: { operationId: string };
  Operations: undefined;
  Organization: undefined;
  Privacy: undefined;
  Readiness: undefined;
  ReassignTask: { taskId: string };
  Record: { operationId: string };
  Register: { code?: string; server?: string } | undefined;
  Replay: { operationId: string };
  Report: { reportId: string };
  Reports: undefined;
  RequestBackup: { taskId: string };
  RollCall: { operationId: string };
  Settings: undefined;
  SignIn: undefined;
  Sos: undefined;
  Task: { taskId: string };
  Tasks: undefined;
  Teams: undefined;
  TimeZone: undefined;
  UnsentItems: undefined;
  Waiting: undefined;
};

/** A point to start a form with. */
type TargetParams = { lat?: string; lng?: string };

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = { route: { params: ScreenParams[Name] } };
