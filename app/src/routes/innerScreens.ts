import { forOrganizers } from '../screens/Console/parts/forOrganizers';
import { agendaScreens } from './agendaRoutes';
import { consoleScreens } from './consoleRoutes';
import { onDemand } from './onDemand';

export const innerScreens = {
  ...agendaScreens,
  Changes: onDemand(() => import('../screens/Changes/ChangesScreen')),
  Settings: onDemand(() => import('../screens/Settings/SettingsScreen')),
  Person: onDemand(() => import('../screens/People/PersonScreen')),
  Connections: onDemand(() => import('../screens/People/ConnectionsScreen')),
  Blocked: onDemand(() => import('../screens/People/BlockedScreen')),
  EditProfile: onDemand(() => import('../screens/People/EditProfileScreen')),
  Meetings: onDemand(() => import('../screens/Meetings/MeetingsScreen')),
  MeetingRequest: onDemand(
    () => import('../screens/Meetings/MeetingRequestScreen'),
  ),
  Conversation: onDemand(() => import('../screens/Chats/ConversationScreen')),
  InfoCenter: onDemand(() => import('../screens/InfoCenter/InfoCenterScreen')),
  AnnouncementsEditor: forOrganizers(
    () => import('../screens/InfoCenter/AnnouncementsEditorScreen'),
  ),
  Floorplan: onDemand(() => import('../screens/Floorplan/FloorplanScreen')),
  Scanner: onDemand(() => import('../screens/Scanner/ScannerScreen')),
  Ticket: onDemand(() => import('../screens/Ticket/TicketScreen')),
  Viewer: onDemand(() => import('../screens/Viewer/ViewerScreen')),
  Assistant: onDemand(() => import('../screens/Assistant/AssistantScreen')),
  ...consoleScreens,
};
