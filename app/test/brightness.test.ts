import { brighten } from '../src/shared/services/brightness';

let mockLevel: number;
jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: async (level: number) => (mockLevel = level),
}));

test.each([0.4, -1])(
  'the screen goes to full brightness, and back to %d',
  async before => {
    mockLevel = before;
    const restore = await brighten();
    expect(mockLevel).toBe(1);
    restore();
    expect(mockLevel).toBe(before);
  },
);
