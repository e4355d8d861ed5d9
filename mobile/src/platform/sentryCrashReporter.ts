import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../context/ServicesContext';
import { redactText } from '../utils/redactText';

function redactEvent({
  breadcrumbs,
  extra,
  logentry,
  request,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  event.message &&= redactText(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  // A device's name usually contains its owner's.
  delete event.contexts?.device?.name;
  return event;
}

/** Starts the SDK, which then reports uncaught errors itself. Does nothing without `dsn`. */
export function startCrashReporter(dsn: string | undefined): CrashReporter | undefined {
  if (!dsn) return undefined;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // The native SDKs record request URLs, whose search terms can be e-mail addresses, and a native
    // crash passes through no JavaScript callback. They do apply this limit.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: redactEvent,
  });
  return {
    setUser: (user) => Sentry.setUser(user && { id: user.id, role: user.role }),
    reportError: (error, componentStack) =>
      void Sentry.captureException(error, { contexts: { react: { componentStack } } }),
  };
}
