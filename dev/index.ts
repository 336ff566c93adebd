/* eslint-disable @typescript-eslint/no-require-imports -- each platform can load only its own services */
import { Platform } from 'react-native';

import type * as PhoneServices from '@/device/phone-services';
import { startApp } from '@/start-app';

import type * as BrowserServices from './browser/browser-services';
import { isOnline } from './connectivity';
import { LocalAccessService } from './local-access';

const services =
  Platform.OS === 'web'
    ? (require('./browser/browser-services') as typeof BrowserServices).createBrowserServices()
    : (require('@/device/phone-services') as typeof PhoneServices).createPhoneServices();

startApp({ ...services, access: new LocalAccessService(services.secureStorage, isOnline) });
