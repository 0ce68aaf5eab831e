import { forOrganizers } from '../screens/Console/parts/forOrganizers';
import { onDemand } from './onDemand';

export type ConsoleParams = {
  Console: undefined;
  CreateCongress: undefined;
  EditCongress: undefined;
  ManageSessions: undefined;
  EditSession: { id?: string };
  EditTalk: { id?: string; sessionId: string };
  ManageRooms: undefined;
  EditRoom: { id?: string };
  ManageSpeakers: undefined;
  EditSpeaker: { id?: string };
  ManageLevels: undefined;
  EditLevel: { id?: string };
  EditPin: { id?: string; levelId: string };
  ManageTickets: undefined;
  IssueTickets: undefined;
  DoubleBookings: undefined;
  Import: undefined;
  QrCodes: undefined;
};

export const consoleScreens = {
  Console: forOrganizers(() => import('../screens/Console/ConsoleScreen')),
  CreateCongress: onDemand(
    () => import('../screens/Console/CreateCongressScreen'),
  ),
  EditCongress: forOrganizers(
    () => import('../screens/Console/EditCongressScreen'),
  ),
  ManageSessions: forOrganizers(
    () => import('../screens/Console/ManageSessionsScreen'),
  ),
  EditSession: forOrganizers(
    () => import('../screens/Console/EditSessionScreen'),
  ),
  EditTalk: forOrganizers(() => import('../screens/Console/EditTalkScreen')),
  ManageRooms: forOrganizers(
    () => import('../screens/Console/ManageRoomsScreen'),
  ),
  EditRoom: forOrganizers(() => import('../screens/Console/EditRoomScreen')),
  ManageSpeakers: forOrganizers(
    () => import('../screens/Console/ManageSpeakersScreen'),
  ),
  EditSpeaker: forOrganizers(
    () => import('../screens/Console/EditSpeakerScreen'),
  ),
  ManageLevels: forOrganizers(
    () => import('../screens/Console/ManageLevelsScreen'),
  ),
  EditLevel: forOrganizers(() => import('../screens/Console/EditLevelScreen')),
  EditPin: forOrganizers(() => import('../screens/Console/EditPinScreen')),
  ManageTickets: forOrganizers(
    () => import('../screens/Console/ManageTicketsScreen'),
  ),
  IssueTickets: forOrganizers(
    () => import('../screens/Console/IssueTicketsScreen'),
  ),
  DoubleBookings: forOrganizers(
    () => import('../screens/Console/DoubleBookingsScreen'),
  ),
  Import: forOrganizers(() => import('../screens/Console/ImportScreen')),
  QrCodes: forOrganizers(() => import('../screens/Console/QrCodesScreen')),
};
