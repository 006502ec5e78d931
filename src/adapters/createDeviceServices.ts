import { Platform } from 'react-native';

import type { Services } from '@/services';

import { createAppHost } from './appHost';
import { backButton } from './backButton';
import { browser } from './browser';
import { clock } from './clock';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { idGenerator } from './idGenerator';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { getMapView } from './MapView';
import { network } from './network';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfPrinter } from './pdfPrinter';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

/** Call it once, before the first render: it holds the splash screen and sets global handlers. */
export function createDeviceServices(): Services {
  return {
    storage,
    clock,
    idGenerator,
    lifecycle,
    backButton,
    notifications: createNotificationScheduler(),
    fileSystem,
    pdfPrinter,
    shareSheet,
    network,
    browser,
    links,
    haptics,
    host: createAppHost(),
    MapView: getMapView(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
