import { openSettings } from 'expo-linking';

export const canOpenDeviceSettings = true;

export const openDeviceSettings = () => openSettings();
