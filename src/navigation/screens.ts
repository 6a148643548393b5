import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';

import { AlertReceiptsScreen } from '@/screens/Alerts/AlertReceiptsScreen';
import { AlertsScreen } from '@/screens/Alerts/AlertsScreen';
import { EvacuateScreen } from '@/screens/Alerts/EvacuateScreen';
import { ForgotPasswordScreen } from '@/screens/Auth/ForgotPasswordScreen';
import { RegisterScreen } from '@/screens/Auth/RegisterScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';
import { WaitingScreen } from '@/screens/Auth/WaitingScreen';
import { AddRecipientsScreen } from '@/screens/Dispatch/AddRecipientsScreen';
import { AssignBackupScreen } from '@/screens/Dispatch/AssignBackupScreen';
import { EditOperationScreen } from '@/screens/Dispatch/EditOperationScreen';
import { EditTaskScreen } from '@/screens/Dispatch/EditTaskScreen';
import { NeedsYouScreen } from '@/screens/Dispatch/NeedsYouScreen';
import { NewAlertScreen } from '@/screens/Dispatch/NewAlertScreen';
import { NewOperationScreen } from '@/screens/Dispatch/NewOperationScreen';
import { NewTaskScreen } from '@/screens/Dispatch/NewTaskScreen';
import { ReassignTaskScreen } from '@/screens/Dispatch/ReassignTaskScreen';
import { LayersScreen } from '@/screens/Layers/LayersScreen';
import { MapScreen } from '@/screens/Map/MapScreen';
import { MemberScreen } from '@/screens/Members/MemberScreen';
import { MembersScreen } from '@/screens/Members/MembersScreen';
import { ChannelScreen } from '@/screens/Messages/ChannelScreen';
import { MessagesBadge } from '@/screens/Messages/MessagesBadge';
import { MessagesScreen } from '@/screens/Messages/MessagesScreen';
import { OperationScreen } from '@/screens/Operations/OperationScreen';
import { OperationsScreen } from '@/screens/Operations/OperationsScreen';
import { RecordScreen } from '@/screens/Operations/RecordScreen';
import { ReplayScreen } from '@/screens/Operations/ReplayScreen';
import { HomeViewScreen } from '@/screens/Organization/HomeViewScreen';
import { OrganizationScreen } from '@/screens/Organization/OrganizationScreen';
import { TimeZoneScreen } from '@/screens/Organization/TimeZoneScreen';
import { NewReportScreen } from '@/screens/Reports/NewReportScreen';
import { ReportScreen } from '@/screens/Reports/ReportScreen';
import { ReportsScreen } from '@/screens/Reports/ReportsScreen';
import { NewRollCallScreen } from '@/screens/RollCalls/NewRollCallScreen';
import { RollCallScreen } from '@/screens/RollCalls/RollCallScreen';
import { AccountScreen } from '@/screens/Settings/AccountScreen';
import { OfflineMapsScreen } from '@/screens/Settings/OfflineMapsScreen';
import { PrivacyScreen } from '@/screens/Settings/PrivacyScreen';
import { ReadinessScreen } from '@/screens/Settings/ReadinessScreen';
import { SettingsBadge } from '@/screens/Settings/SettingsBadge';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { UnsentItemsScreen } from '@/screens/Settings/UnsentItemsScreen';
import { SosScreen } from '@/screens/Sos/SosScreen';
import { RequestBackupScreen } from '@/screens/Tasks/RequestBackupScreen';
import { TasksBadge } from '@/screens/Tasks/TasksBadge';
import { TaskScreen } from '@/screens/Tasks/TaskScreen';
import { TasksScreen } from '@/screens/Tasks/TasksScreen';
import { EditTeamScreen } from '@/screens/Teams/EditTeamScreen';
import { NewTeamScreen } from '@/screens/Teams/NewTeamScreen';
import { TeamsScreen } from '@/screens/Teams/TeamsScreen';

import type { ScreenEntry, TabEntry } from './screenEntry';

/** The first is where the app opens. */
export const SIGNED_OUT_SCREENS: ScreenEntry[] = [
  { component: SignInScreen, name: 'SignIn', path: 'sign-in' },
  { component: RegisterScreen, name: 'Register', path: 'register' },
  { component: ForgotPasswordScreen, name: 'ForgotPassword', path: 'forgot-password' },
];

export const INACTIVE_MEMBER_SCREENS: ScreenEntry[] = [
  { component: WaitingScreen, name: 'Waiting', path: 'waiting' },
];

/** In the order of the tab bar. */
export const TABS: TabEntry[] = [
  { component: MapScreen, icon: MapIcon, name: 'Map', path: 'map' },
  { Badge: TasksBadge, component: TasksScreen, icon: ClipboardList, name: 'Tasks', path: 'tasks' },
  {
    Badge: MessagesBadge,
    component: MessagesScreen,
    icon: MessageSquare,
    name: 'Messages',
    path: 'messages',
  },
  { component: ReportsScreen, icon: FileText, name: 'Reports', path: 'reports' },
  {
    Badge: SettingsBadge,
    component: SettingsScreen,
    icon: Settings,
    name: 'Settings',
    path: 'settings',
  },
];

/** These open on top of whichever tab is current, at `/<tab>/<path>`. */
export const DETAIL_SCREENS: ScreenEntry[] = [
  { component: TaskScreen, name: 'Task', path: 'task/:taskId' },
  { component: OperationsScreen, name: 'Operations', path: 'operations' },
  { component: OperationScreen, name: 'Operation', path: 'operation/:operationId' },
  { component: RecordScreen, name: 'Record', path: 'operation/:operationId/record' },
  { component: ReplayScreen, name: 'Replay', path: 'operation/:operationId/replay' },
  { component: NewOperationScreen, name: 'NewOperation', path: 'new-operation' },
  { component: EditOperationScreen, name: 'EditOperation', path: 'operation/:operationId/edit' },
  {
    component: AddRecipientsScreen,
    name: 'AddRecipients',
    path: 'operation/:operationId/add-people',
  },
  { component: NewTaskScreen, name: 'NewTask', path: 'new-task' },
  { component: EditTaskScreen, name: 'EditTask', path: 'task/:taskId/edit' },
  { component: ReassignTaskScreen, name: 'ReassignTask', path: 'task/:taskId/reassign' },
  { component: ChannelScreen, name: 'Channel', path: 'channel/:channelId' },
  { component: RequestBackupScreen, name: 'RequestBackup', path: 'task/:taskId/request-backup' },
  { component: NeedsYouScreen, name: 'NeedsYou', path: 'needs-you' },
  {
    component: AssignBackupScreen,
    name: 'AssignBackup',
    path: 'backup-requests/:requestId/assign',
  },
  { component: SosScreen, name: 'Sos', path: 'sos' },
  { component: AlertsScreen, name: 'Alerts', path: 'alerts' },
  { component: NewAlertScreen, name: 'NewAlert', path: 'new-alert' },
  { component: AlertReceiptsScreen, name: 'AlertReceipts', path: 'alert/:alertId' },
  { component: EvacuateScreen, name: 'Evacuate', path: 'evacuate' },
  { component: NewRollCallScreen, name: 'NewRollCall', path: 'new-roll-call' },
  { component: RollCallScreen, name: 'RollCall', path: 'roll-call/:operationId' },
  { component: ReportScreen, name: 'Report', path: 'report/:reportId' },
  { component: NewReportScreen, name: 'NewReport', path: 'new-report' },
  { component: MembersScreen, name: 'Members', path: 'members' },
  { component: MemberScreen, name: 'Member', path: 'members/:memberId' },
  { component: TeamsScreen, name: 'Teams', path: 'teams' },
  { component: NewTeamScreen, name: 'NewTeam', path: 'new-team' },
  { component: EditTeamScreen, name: 'EditTeam', path: 'teams/:teamId' },
  { component: OrganizationScreen, name: 'Organization', path: 'organization' },
  { component: HomeViewScreen, name: 'HomeView', path: 'organization/home-view' },
  { component: TimeZoneScreen, name: 'TimeZone', path: 'organization/time-zone' },
  { component: AccountScreen, name: 'Account', path: 'account' },
  { component: PrivacyScreen, name: 'Privacy', path: 'privacy' },
  { component: ReadinessScreen, name: 'Readiness', path: 'readiness' },
  { component: LayersScreen, name: 'Layers', path: 'layers' },
  { component: OfflineMapsScreen, name: 'OfflineMaps', path: 'offline-maps' },
  { component: UnsentItemsScreen, name: 'UnsentItems', path: 'unsent' },
];
