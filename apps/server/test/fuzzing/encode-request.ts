const BOUNDARY = 'fuzzing-boundary';

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

/** An array becomes a repeated field, and `null` an empty one. */
function listFields(fields) {
  return Object.entries(fields ?? {}).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, value instanceof Uint8Array ? value : toText(value ?? '')]),
  );
}

function encodeMultipartBody(fields) {
  const chunks = listFields(fields).flatMap(([name, value]) => {
    const fileName = typeof value === 'string' ? '' : '; filename="upload"';
    return [`--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileName}\r\n\r\n`, value, '\r\n'];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

function encodeForm(fields) {
  return String(new URLSearchParams(listFields(fields)));
}

export const BODY_ENCODINGS = {
  json: { contentType: 'application/json', encodeBody: JSON.stringify },
  form: { contentType: 'application/x-www-form-urlencoded', encodeBody: encodeForm },
  multipart: { contentType: `multipart/form-data; boundary=${BOUNDARY}`, encodeBody: encodeMultipartBody },
};

/** Returns the options of Fastify's `inject`. */
export function encodeRequest({ method, url }, { params, query, body }, encoding) {
  const path = url.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(toText(params?.[name])));
  const request = { method, url: `${path}?${encodeForm(query)}` };
  if (body === undefined) {
    return request;
  }
  const { contentType, encodeBody } = BODY_ENCODINGS[encoding];
  return { ...request, headers: { 'content-type': contentType }, payload: Buffer.from(encodeBody(body)) };
}
