import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { sparingIosManifest } from './ios-manifest';

export const mainStorage = Platform.OS === 'ios' ? sparingIosManifest(AsyncStorage) : AsyncStorage;
export const repStorage = mainStorage;

export async function moveOldRepEvents() {}
export async function requestPersistence() {}
