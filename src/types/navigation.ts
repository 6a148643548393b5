/** Every screen and its parameters. Parameters are strings, because they also appear in addresses. */
export type ScreenParams = {
  AddRecipients: { operationId: string };
  EditOperation: { operationId: string };
  EditTask: { taskId: string };
  Map: undefined;
  Member: { memberId: string };
  Members: undefined;
  NewOperation: TargetParams | undefined;
  NewTask: ({ operationId?: string } & TargetParams) | undefined;
  Operation: { operationId: string };
  Operations: undefined;
  ReassignTask: { taskId: string };
  Register: { server?: string } | undefined;
  Settings: undefined;
  SignIn: undefined;
  Task: { taskId: string };
  Tasks: undefined;
  UnsentItems: undefined;
  Waiting: undefined;
};

/** A point to start a form with. */
type TargetParams = { lat?: string; lng?: string };

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = { route: { params: ScreenParams[Name] } };
