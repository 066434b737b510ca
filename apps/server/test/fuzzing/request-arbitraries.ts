import * as fc from 'fast-check';
import { BODY_ENCODINGS, encodeRequest } from './encode-request.ts';
import { getBodyFormat } from './get-body-format.ts';
import { createValueArbitrary, invalidValueArbitrary } from './value-arbitraries.ts';

const headerArbitrary = fc.oneof(
  fc.tuple(fc.constant('content-type'), fc.constantFrom('text/plain', 'application/json', 'multipart/form-data')),
  fc.tuple(
    fc.constantFrom('accept-encoding', 'accept-language', 'authorization', 'content-type', 'cookie', 'x-forwarded-for'),
    fc.oneof(fc.string(), fc.constantFrom('*', ';q=', 'constructor', 'Bearer a.b.c', 'a=%', '2001:db8::1%1')),
  ),
);

function createInputArbitrary(route, knownValues) {
  const createPartArbitrary = (schema, values) => (schema ? createValueArbitrary(schema, values) : fc.constant());
  const resourceName = /([\w-]+)\/:/.exec(route.url)?.[1];
  const resourceKeys = knownValues.keysByResource[resourceName];
  return fc.record({
    params: createPartArbitrary(route.schema?.params, { ...knownValues.fields, id: resourceKeys, code: resourceKeys }),
    query: createPartArbitrary(route.schema?.querystring, knownValues.fields),
    body: createPartArbitrary(getBodyFormat(route).bodySchema, knownValues.fields),
  });
}

/** Returns `[parent, key]` for each defined value in `parent`, at any depth. */
function listProperties(parent) {
  if (typeof parent !== 'object' || parent === null || parent instanceof Uint8Array) {
    return [];
  }
  const keys = Object.keys(parent).filter((key) => parent[key] !== undefined);
  return keys.flatMap((key) => [...listProperties(parent[key]), [parent, key]]);
}

function replaceProperty(input, propertyIndex, value) {
  const copy = structuredClone(input);
  const properties = listProperties(copy);
  const [parent, key] = properties[propertyIndex % properties.length] ?? [copy, 'body'];
  parent[key] = value;
  return copy;
}

export function createValidRequestArbitrary(route, knownValues) {
  const { encoding } = getBodyFormat(route);
  return createInputArbitrary(route, knownValues).map((input) => encodeRequest(route, input, encoding));
}

/** Each request has one defect, so that no earlier check hides how the server handles it. */
export function createInvalidRequestArbitrary(route, knownValues) {
  const validInput = createInputArbitrary(route, knownValues);
  const validRequest = createValidRequestArbitrary(route, knownValues);

  const withInvalidValue = fc
    .tuple(validInput, fc.nat(), invalidValueArbitrary)
    .map((replacement) => encodeRequest(route, replaceProperty(...replacement), getBodyFormat(route).encoding));
  const withAnyEncoding = fc
    .tuple(validInput, fc.constantFrom(...Object.keys(BODY_ENCODINGS)))
    .map(([input, encoding]) => encodeRequest(route, input, encoding));
  const withTruncatedBody = fc.tuple(validRequest, fc.nat()).map(([{ payload, ...request }, length]) => ({
    ...request,
    payload: payload?.subarray(0, length % payload.length),
  }));
  const withInvalidHeader = fc
    .tuple(validRequest, headerArbitrary)
    .map(([request, [name, value]]) => ({ ...request, headers: { ...request.headers, [name]: value } }));

  return fc.oneof({ arbitrary: withInvalidValue, weight: 6 }, withAnyEncoding, withTruncatedBody, withInvalidHeader);
}
