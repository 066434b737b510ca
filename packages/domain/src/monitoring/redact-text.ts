const REDACTIONS: [pattern: RegExp, placeholder: string][] = [
  [/[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g, '[email]'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/Expo(nent)?PushToken\[[\w-]+\]/g, '[push token]'],
  [/\b[0-9a-f]{64}\b/g, '[signature]'],
  // PostgreSQL ends a message with the input that it could not parse, as in `syntax error in tsquery: "…"`.
  [/(?<=\w: )".*"/gs, '[value]'],
];

/** Removes email addresses, credentials and quoted input from text that goes to a log or an error report. */
export function redactText(text: string): string {
  return REDACTIONS.reduce((result, [pattern, placeholder]) => result.replace(pattern, placeholder), text);
}
