import { lazy } from 'react';
import { consoleScreens } from './consoleRoutes';

/** Loaded when first opened, so that start-up reads only the programme's code. */
export const innerScreens = {
  Session: lazy(() => import('../screens/Session/SessionScreen')),
  Speaker: lazy(() => import('../screens/Faculty/SpeakerScreen')),
  Changes: lazy(() => import('../screens/Changes/ChangesScreen')),
  Settings: lazy(() => import('../screens/Settings/SettingsScreen')),
  Person: lazy(() => import('../screens/People/PersonScreen')),
  Connections: lazy(() => import('../screens/People/ConnectionsScreen')),
  Blocked: lazy(() => import('../screens/People/BlockedScreen')),
  EditProfile: lazy(() => import('../screens/People/EditProfileScreen')),
  Meetings: lazy(() => import('../screens/Meetings/MeetingsScreen')),
  MeetingRequest: lazy(
    () => import('../screens/Meetings/MeetingRequestScreen'),
  ),
  Conversation: lazy(() => import('../screens/Chats/ConversationScreen')),
  InfoCenter: lazy(() => import('../screens/InfoCenter/InfoCenterScreen')),
  AnnouncementsEditor: lazy(
    () => import('../screens/InfoCenter/AnnouncementsEditorScreen'),
  ),
  Floorplan: lazy(() => import('../screens/Floorplan/FloorplanScreen')),
  Scanner: lazy(() => import('../screens/Scanner/ScannerScreen')),
  Ticket: lazy(() => import('../screens/Ticket/TicketScreen')),
  Viewer: lazy(() => import('../screens/Viewer/ViewerScreen')),
  Assistant: lazy(() => import('../screens/Assistant/AssistantScreen')),
  ...consoleScreens,
};
