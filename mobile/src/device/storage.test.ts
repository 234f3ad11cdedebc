import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { storage } from './storage';

test('on iOS, a value that changes often stays out of the file that all short values share', async () => {
  await storage.setMany([['record', { km: 5 }]]);
  await storage.setMany([['alive', 2]], { often: true });

  expect(await storage.getMany(['record', 'alive'])).toEqual([{ km: 5 }, 2]);
  expect(await AsyncStorage.getItem('record')).toBe('{"km":5}');
  expect(await AsyncStorage.getItem('alive')).toHaveLength(Platform.OS === 'ios' ? 1_025 : 1);
});
