import * as Sentry from '@sentry/react-native';

import { redactPrivateData } from '@/utils/redaction';

import type { ConnectFailure } from './link/handshake';

/** Without a `dsn` nothing is started, and the reports below go nowhere. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    // Breadcrumbs would carry logs and URLs, and a screenshot would show the artist's scene.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}

export function reportConnectFailure(failure: ConnectFailure): void {
  Sentry.captureMessage(`Connection failed: ${failure}`, 'warning');
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((each) => ({
    ...each,
    value: redactPrivateData(each.value ?? ''),
  }));
  return {
    ...event,
    message: event.message && redactPrivateData(event.message),
    exception: values && { values },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}
