import AsyncStorage from '@react-native-async-storage/async-storage';
import {cacheStorage} from './cacheStorage';

test('a full cache drops its stalest answers, and never touches other stored work', async () => {
  const answer = 'x'.repeat(400_000);
  await AsyncStorage.setItem('queue', 'a signature');
  for (const key of ['cache-a', 'cache-b', 'cache-c', 'cache-a', 'cache-d']) await cacheStorage.setItem(key, answer);
  await cacheStorage.setItem('cache-huge', answer + answer);
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['cache-a', 'cache-c', 'cache-d', 'queue']);

  await cacheStorage.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['queue']);
});
