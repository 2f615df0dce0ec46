import { deviceReminders } from './reminders';

const mockSystem = {
  lastResponse: null as unknown,
  permission: { granted: false, canAskAgain: true },
};

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => mockSystem.permission,
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => {
    mockSystem.lastResponse = null;
  },
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

it('reports the tap that launched the app once', () => {
  const content = { data: { certificationId: 'acls' } };
  mockSystem.lastResponse = { notification: { request: { content } } };
  const listener = jest.fn();

  deviceReminders.subscribeToTaps(listener);
  deviceReminders.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['acls']]);
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'with canAskAgain %s reports the permission as %s',
  async (canAskAgain, expected) => {
    mockSystem.permission = { granted: false, canAskAgain };
    expect(await deviceReminders.getPermission()).toBe(expected);
  },
);
