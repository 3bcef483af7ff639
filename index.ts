import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { checkInBackground } from '@/notifications/backgroundCheck';
import { repeatInBackground } from './device/backgroundCheck';
import { PhoneApp } from './device/PhoneApp';
import { createPhoneServices } from './device/services';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the Hourwell server's address");

const services = createPhoneServices(serverUrl, Date.now);

void repeatInBackground(() => checkInBackground(services));
void preventAutoHideAsync();
registerRootComponent(() => createElement(PhoneApp, { services }));
