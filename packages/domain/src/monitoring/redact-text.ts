const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

/** Removes email addresses and signed tokens from text that goes to a log or an error report. */
export function redactText(text: string): string {
  return text.replace(EMAIL_PATTERN, '[email]').replace(JWT_PATTERN, '[token]');
}
