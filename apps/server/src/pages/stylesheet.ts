import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { raw } from 'hono/html';

const STYLESHEET = readFileSync(path.join(import.meta.dirname, 'page.css'), 'utf8');

/** Inlined, so that a page needs one request. */
export const STYLE_ELEMENT = raw(`<style>${STYLESHEET}</style>`);

/** The Content-Security-Policy source that allows STYLE_ELEMENT and no other style. */
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;
