import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRepository } from './repository';

export const deviceRepository = createRepository(createAsyncStorage('rombo'));
