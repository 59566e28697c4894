import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { sparingIosManifest } from './ios-manifest';

const storage = Platform.OS === 'ios' ? sparingIosManifest(AsyncStorage) : AsyncStorage;

export const mainStorage = storage;
export const repStorage = storage;

export async function moveOldRepEvents() {}
export async function requestPersistence() {}
