import { createStorageAdapter } from './storage';

const mockValues = new Map<string, string>();

// As in AsyncStorage's native build: a missing key can be undefined, and an empty list is refused.
jest.mock('@react-native-async-storage/async-storage', () => ({
  setItem: async (key: string, value: string) => void mockValues.set(key, value),
  getAllKeys: async () => [...mockValues.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, mockValues.get(key)]),
  async multiRemove(keys: string[]) {
    if (keys.length === 0) throw new Error('Invalid key');
    keys.forEach((key) => mockValues.delete(key));
  },
}));

const storage = createStorageAdapter();

beforeEach(() => mockValues.clear());

test('getValues returns the values in key order, and null for a missing key', async () => {
  await storage.setValue('b', '2');
  expect(await storage.getValues(['a', 'b'])).toEqual([null, '2']);
});

test('removeValues removes only the given keys', async () => {
  mockValues.set('a', '1').set('b', '2');
  await storage.removeValues(['a']);
  expect(await storage.listKeys()).toEqual(['b']);
});

test('removeValues accepts an empty list', async () => {
  await expect(storage.removeValues([])).resolves.toBeUndefined();
});
