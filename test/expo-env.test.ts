import { expoEnv } from '@/scripts/expo-env';

const ALONE = { lo: [{ internal: true }] };
const ON_WIFI = { ...ALONE, en0: [{ internal: false }] };

test('Expo is offline for all but the dev server on a network', () => {
  expect(expoEnv('dev', ON_WIFI).EXPO_OFFLINE).toBeUndefined();
  expect(expoEnv('dev', ALONE).EXPO_OFFLINE).toBe('1');
  expect(expoEnv('check', ON_WIFI).EXPO_OFFLINE).toBe('1');
});
