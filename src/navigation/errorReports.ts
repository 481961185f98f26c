import {
  MAX_STACK_FRAMES,
  type ErrorReport,
} from '@woolgather/domain/error-reports';
import { Platform } from 'react-native';
import type { Device } from '../device/device';
import type { Api } from '../services/api';
import { APP_VERSION } from '../services/appVersion';
import { navigationRef } from './navigationRef';

const CRASH_KEY = 'crash';

function createReport(error: unknown, isFatal: boolean): ErrorReport {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : new Error();
  const positions =
    stack.replace(`${name}: ${message}`, '').match(/\d+:\d+(?=\)?$)/gm) ?? [];
  return {
    errorName: name.replace(/\W/g, ''),
    routeName:
      (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name) ||
      'none',
    platform: Platform.OS,
    appVersion: APP_VERSION,
    isFatal,
    positions: positions.slice(0, MAX_STACK_FRAMES),
  };
}

function sendReport(api: Api, report: ErrorReport): Promise<void> {
  return api.request({ url: '/error-reports', method: 'POST', body: report });
}

function logReportFailure(error: unknown): void {
  console.warn('Failed to send an error report', error);
}

export function reportError(api: Api, error: unknown): void {
  sendReport(api, createReport(error, false)).catch(logReportFailure);
}

async function sendStoredCrash(api: Api, { storage }: Device): Promise<void> {
  const { [CRASH_KEY]: storedReport } = await storage.getMany([CRASH_KEY]);
  if (storedReport) {
    await sendReport(api, JSON.parse(storedReport));
    await storage.removeMany([CRASH_KEY]);
  }
}

/** Reports uncaught errors. A fatal one closes the app, so its report is stored and sent at the next launch. */
export function reportUncaughtErrors(api: Api, device: Device): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) {
      device.storage
        .setMany({ [CRASH_KEY]: JSON.stringify(createReport(error, true)) })
        .finally(() => handleByDefault(error, true));
    } else {
      reportError(api, error);
      handleByDefault(error, false);
    }
  });
  sendStoredCrash(api, device).catch(logReportFailure);
}
