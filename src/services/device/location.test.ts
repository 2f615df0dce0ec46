import { deviceLocation } from './location';

const mockSystem = { hasServices: true, permission: {} };

jest.mock('react-native', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => mockSystem.hasServices,
  getForegroundPermissionsAsync: async () => mockSystem.permission,
}));

test.each([
  ['granted', true, { granted: true, status: 'granted' }],
  ['undetermined', true, { status: 'undetermined', canAskAgain: true }],
  ['denied', true, { status: 'denied', canAskAgain: true }],
  ['blocked', true, { status: 'denied', canAskAgain: false }],
  ['servicesOff', false, { status: 'denied', canAskAgain: false }],
  ['servicesOff', false, { granted: true, status: 'granted' }],
])(
  'access is %s with services enabled: %p and permission %j',
  async (expected, hasServices, permission) => {
    Object.assign(mockSystem, { hasServices, permission });

    expect(await deviceLocation.getAccess()).toBe(expected);
  },
);
