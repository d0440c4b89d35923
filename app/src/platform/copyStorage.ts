import AsyncStorage from '@react-native-async-storage/async-storage';
import type {QueueStorage} from '../services/queue/entryStore';

/** Where the copies of sent work are kept. */
export const copyStorage: QueueStorage = AsyncStorage;
