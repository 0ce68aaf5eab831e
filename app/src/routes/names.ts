import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Attachment } from '@congress/core/programme/model';
import type { AgendaParams } from './agendaRoutes';
import type { ConsoleParams } from './consoleRoutes';

export type TabName = 'programme' | 'agenda' | 'people' | 'chats';

export type RouteParams = ConsoleParams &
  AgendaParams & {
    SignIn: undefined;
    ProfileSetup: undefined;
    CongressPicker: undefined;
    Home: { tab?: TabName } | undefined;
    Changes: undefined;
    Settings: undefined;
    Person: { id: string };
    Connections: undefined;
    Blocked: undefined;
    EditProfile: undefined;
    Meetings: { id?: string } | undefined;
    MeetingRequest: { personId: string };
    Conversation: { personId: string };
    InfoCenter: { id?: string } | undefined;
    AnnouncementsEditor: undefined;
    Floorplan: { roomId?: string; pinId?: string } | undefined;
    Scanner: undefined;
    Ticket: undefined;
    Viewer: { attachment: Attachment };
    Assistant: undefined;
  };

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
