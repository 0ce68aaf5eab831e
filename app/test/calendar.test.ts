import { NativeModules, Platform } from 'react-native';

// The library's own file for each system, over a stand-in for its native module.
const native = {
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
};
NativeModules.RNCalendarEvents = native;
const mockLibraries = {
  ios: jest.requireActual('react-native-calendar-events/src/index.ios.js')
    .default,
  android: jest.requireActual(
    'react-native-calendar-events/src/index.android.js',
  ).default,
};
let mockSystem: 'ios' | 'android';
jest.mock('react-native-calendar-events', () => ({
  __esModule: true,
  get default() {
    return mockLibraries[mockSystem];
  },
}));
const { calendar } = require('../src/shared/services/calendar');

function runOn(system: 'ios' | 'android') {
  jest.resetAllMocks();
  Platform.OS = mockSystem = system;
  native.checkPermissions.mockResolvedValue('authorized');
  native.saveEvent.mockResolvedValue('7');
}

const meeting = {
  title: 'Meeting with Ana',
  startsAt: Date.parse('2027-04-06T09:00Z'),
  endsAt: Date.parse('2027-04-06T09:30Z'),
  location: 'Foyer',
  note: 'Bring the data',
};
// Android parses exactly this pattern, milliseconds included.
const saved = {
  startDate: '2027-04-06T09:00:00.000Z',
  endDate: '2027-04-06T09:30:00.000Z',
  location: 'Foyer',
};

test("on iOS a meeting goes to the default calendar, with its alarm's offset from the start", async () => {
  runOn('ios');
  expect(await calendar.add(meeting)).toBe('7');
  const [title, details] = native.saveEvent.mock.calls[0];
  expect(title).toBe(meeting.title);
  expect(details).toMatchObject({
    ...saved,
    notes: meeting.note,
    alarms: [{ date: -15 }],
  });
  expect(details).not.toHaveProperty('calendarId');
  await calendar.remove('7');
  expect(native.removeEvent).toHaveBeenCalledWith('7', { futureEvents: false });
});

const holidays = { id: '1', allowsModifications: false, isPrimary: true };
const shared = { id: '2', allowsModifications: true };
const own = { id: '3', allowsModifications: true, isPrimary: true };

test.each([
  [[holidays, shared, own], '3'],
  [[holidays, shared], '2'],
])(
  'on Android it goes to a writable calendar, with its alarm in minutes before',
  async (calendars, calendarId) => {
    runOn('android');
    native.findCalendars.mockResolvedValue(calendars);
    await calendar.askForAccess();
    const readOnly = false;
    expect(native.requestPermissions).toHaveBeenCalledWith(readOnly);
    expect(await calendar.add(meeting)).toBe('7');
    expect(native.saveEvent.mock.calls[0][1]).toMatchObject({
      ...saved,
      calendarId,
      description: meeting.note,
      alarms: [{ date: 15 }],
    });
  },
);

test('without access, or a calendar to write to, nothing is saved and nothing is asked', async () => {
  runOn('android');
  native.findCalendars.mockResolvedValue([holidays]);
  expect(await calendar.add(meeting)).toBeNull();
  runOn('ios');
  for (const status of ['denied', 'restricted', 'undetermined']) {
    native.checkPermissions.mockResolvedValue(status);
    expect(await calendar.add(meeting)).toBeNull();
  }
  expect(native.saveEvent).not.toHaveBeenCalled();
  expect(native.requestPermissions).not.toHaveBeenCalled();
});
