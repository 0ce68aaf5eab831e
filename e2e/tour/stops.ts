import type { Page } from 'playwright-core';
import type { Role } from '@congress/core/people';
import type { RouteParams } from '../../app/src/routes/names';
import type { World } from './world';

export type Visitor = Role | 'newcomer';

export interface Stop {
  route: keyof RouteParams;
  params?: object;
  /** Tells apart the stops on one route. */
  view?: string;
  /** The file that draws the sheet that this stop opens. */
  sheet?: string;
  /** `testID`s to tap, or other steps, once the route is open. */
  steps?: (string | ((page: Page) => Promise<unknown>))[];
  /** A `testID` that shows once the stop has its content. */
  shows?: string;
}

export const nameOf = ({ route, view, sheet }: Stop) =>
  [route, view ?? sheet].filter(Boolean).join(': ');

export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).first();

const type = (testId: string, text: string) => (page: Page) =>
  shown(page, testId).fill(text);

/** The app syncs whenever the browser reports a connection. */
const sync = (page: Page) =>
  page.evaluate("dispatchEvent(new Event('online'))");

const offline = (isOffline: boolean) => (page: Page) =>
  page.context().setOffline(isOffline);

const upload = (sheet: string) => async (page: Page) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    shown(page, 'choose-file').click(),
  ]);
  await chooser.setFiles({
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheet),
  });
};

const tab = (name: string, stop: Omit<Stop, 'route'> = {}): Stop => ({
  route: 'Home',
  params: { tab: name },
  view: stop.sheet ?? name,
  ...stop,
});

/** One sign-in from start to end: each stop goes on from the last. */
const newcomerStops = (codeFor: (email: string) => Promise<string>): Stop[] => [
  { route: 'SignIn', shows: 'email-input' },
  {
    route: 'SignIn',
    view: 'code',
    steps: [type('email-input', 'newcomer@example.org'), 'continue'],
    shows: 'code-input',
  },
  {
    route: 'ProfileSetup',
    steps: [
      async page =>
        type('code-input', await codeFor('newcomer@example.org'))(page),
      'continue',
    ],
    shows: 'name-input',
  },
  {
    route: 'CongressPicker',
    view: 'empty',
    steps: [type('name-input', 'Nora Newcomer'), 'continue'],
    shows: 'no-congress',
  },
];

const speakerStops = (world: World): Stop[] => [
  tab('programme', { shows: 'programme-row' }),
  tab('programme', { sheet: 'FilterSheet', steps: ['filters'] }),
  tab('programme', { sheet: 'HeaderMenu', steps: ['menu'] }),
  tab('programme', {
    view: 'grid',
    steps: ['programme-view'],
    shows: 'grid-cell',
  }),
  tab('programme', {
    view: 'search',
    steps: ['programme-view', type('programme-search', 'heart')],
    shows: 'programme-row',
  }),
  tab('agenda', { shows: 'agenda-row' }),
  { route: 'Conflict', params: { id: world.session.id }, shows: 'contender' },
  {
    route: 'Gap',
    params: { startsAt: world.session.startsAt, endsAt: world.session.endsAt },
    shows: 'gap-row',
  },
  tab('people', { shows: 'person-row' }),
  tab('people', { view: 'faculty', steps: ['tab-faculty'] }),
  tab('chats', { shows: 'chat-row' }),
  { route: 'Session', params: { id: world.session.id } },
  { route: 'Session', view: 'posters', params: { id: world.posters.id } },
  { route: 'Session', view: 'talk', params: { id: world.lecture.id } },
  { route: 'Speaker', params: { id: world.lecture.speakerIds[0] } },
  {
    route: 'Changes',
    steps: [world.moveStarredSession, sync],
    shows: 'change-row',
  },
  { route: 'Settings' },
  { route: 'Settings', sheet: 'confirm', steps: ['sign-out'] },
  { route: 'EditProfile', view: 'speaker' },
  { route: 'Blocked' },
  { route: 'Connections' },
  { route: 'Person', params: { id: world.personId } },
  { route: 'MeetingRequest', params: { personId: world.personId } },
  {
    route: 'MeetingRequest',
    params: { personId: world.personId },
    sheet: 'BoothSheet',
    steps: ['choose-booth'],
  },
  { route: 'Meetings', shows: 'meeting-row' },
  {
    route: 'Conversation',
    params: { personId: world.personId },
    shows: 'message',
  },
  { route: 'InfoCenter', shows: 'announcement-row' },
  {
    route: 'Floorplan',
    params: { roomId: world.session.roomId },
    shows: 'pin-highlighted',
  },
  { route: 'Scanner' },
  { route: 'Ticket', shows: 'ticket-code' },
  {
    route: 'Viewer',
    view: 'slides',
    params: { attachment: world.lecture.attachments[0] },
    shows: 'zoomed',
  },
  {
    route: 'Viewer',
    view: 'poster',
    params: { attachment: world.poster.attachments[0] },
    shows: 'zoomed',
  },
  { route: 'Assistant' },
  {
    route: 'Assistant',
    view: 'answer',
    steps: [
      type('assistant-input', 'plenaries on day 2'),
      page => page.keyboard.press('Enter'),
    ],
    shows: 'assistant-card',
  },
  { route: 'CongressPicker', shows: 'congress-row' },
];

/** Someone who has done nothing yet, and for whom things go wrong. */
const attendeeStops = (world: World): Stop[] => [
  tab('agenda', { view: 'empty agenda' }),
  tab('chats', { view: 'no chats' }),
  tab('programme', {
    view: 'offline',
    steps: [offline(true), sync],
    shows: 'sync-failure',
  }),
  tab('programme', {
    view: 'revoked',
    steps: [
      world.revokeAttendee,
      offline(false),
      page => shown(page, 'programme-search').waitFor({ state: 'detached' }),
    ],
  }),
  { route: 'Ticket', view: 'revoked' },
];

const organizerStops = ({ session, lecture, pin }: World): Stop[] => [
  { route: 'Console' },
  { route: 'CreateCongress' },
  { route: 'EditCongress' },
  { route: 'ManageSessions', shows: 'console-row' },
  { route: 'EditSession', params: { id: session.id } },
  { route: 'EditSession', view: 'errors', params: {}, steps: ['save'] },
  {
    route: 'EditTalk',
    params: { id: lecture.id, sessionId: lecture.sessionId },
  },
  { route: 'ManageRooms', shows: 'console-row' },
  { route: 'EditRoom', params: { id: session.roomId } },
  { route: 'ManageSpeakers', shows: 'console-row' },
  { route: 'EditSpeaker', params: { id: lecture.speakerIds[0] } },
  { route: 'ManageLevels', shows: 'console-row' },
  { route: 'EditLevel', params: { id: pin.levelId } },
  {
    route: 'EditPin',
    params: { id: pin.id, levelId: pin.levelId },
    shows: 'plan',
  },
  { route: 'ManageTickets', shows: 'console-row' },
  { route: 'ManageTickets', sheet: 'TicketSheet', steps: ['console-row'] },
  { route: 'IssueTickets' },
  { route: 'DoubleBookings', shows: 'console-row' },
  { route: 'Import' },
  {
    route: 'Import',
    view: 'preview',
    steps: [
      upload(
        'Session,Date,Start,End,Type,Catering\nValves,2030-04-06,09:00,10:00,Debate,no\nStents,2030-04-06,soon,,,',
      ),
    ],
    shows: 'import-counts',
  },
  { route: 'QrCodes' },
  { route: 'QrCodes', sheet: 'Picker', steps: ['picker'] },
  { route: 'AnnouncementsEditor' },
];

/** Every route and sheet of the app, by who visits it. */
export const itinerary = (
  world: World,
  codeFor: (email: string) => Promise<string>,
): [Visitor, Stop[]][] => [
  ['newcomer', newcomerStops(codeFor)],
  ['speaker', speakerStops(world)],
  ['attendee', attendeeStops(world)],
  ['exhibitor', [{ route: 'EditProfile', view: 'exhibitor' }]],
  ['organizer', organizerStops(world)],
];
