import { redactText } from './redact-text.ts';

/** The fields of a Sentry event that hold free text. The app and the server use different SDK versions. */
interface ErrorEvent {
  message?: string;
  exception?: { values?: { value?: string }[] };
}

/** Redacts the messages of `event`, and removes the fields in which an SDK collects URLs, headers and thrown objects. */
export function redactErrorEvent<Event extends ErrorEvent>(event: Event): Event {
  const { message, exception } = event;
  return {
    ...event,
    message: message && redactText(message),
    exception: exception && {
      values: exception.values?.map((item) => ({ ...item, value: item.value && redactText(item.value) })),
    },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}
