import * as fc from 'fast-check';

const MAX_ATTEMPT_COUNT = 1000;

/** Text that is syntax in SQL, a tsquery, JSON, HTML or a header, or that normalization removes or expands. */
const SPECIAL_TEXTS = [
  ...["'", '"', '\\', '%', '_', '-', '.', ' ', '{a,b}', '{"a":1}', 'null', '$1', "a:* & !('b' |", '<b>&', 'a\r\nb: c'],
  ...['__proto__', 'constructor', 'ß', 'İ', 'ﷺ', '㎯', '\u0301', '\u200b', '\u202e', '\u0001', '😀', '漢', 'Łódź'],
];
const DATES = ['1900-01-01', '2024-02-29', '2030-06-01', '2199-12-31'];

/** Values that few schemas accept. */
export const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, [], [[]], [null], ['a', 'b'], {}, { toString: 1 }),
  fc.constantFrom(0, -1, 0.5, 1e-7, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom('', '\0', 'Welder\0', 'Welder\ud800', 'x'.repeat(5001), '0000-01-01', '2023-02-29', '24:00'),
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.uuid(),
);

function createStringArbitrary({ format, maxLength }) {
  switch (format) {
    case 'uuid':
      return fc.uuid();
    case 'email':
      return fc.stringMatching(/^[a-z0-9_'+.-]{1,20}@example\.com$/);
    case 'date':
      return fc.constantFrom(...DATES);
    case 'time':
      return fc.constantFrom('00:00', '02:30', '23:59');
    case 'sha256_hex':
      return fc.stringMatching(/^[0-9a-f]{64}$/);
  }
  const specialText = fc.constantFrom(...SPECIAL_TEXTS);
  return fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: specialText }),
    specialText,
    specialText.map((text) => ''.padEnd(maxLength ?? 200, text)),
  );
}

function createNumberArbitrary({ format, minValue: min, maxValue: max }) {
  const isInteger = format?.includes('int');
  return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }), ...(isInteger ? [] : [fc.double({ min, max })]));
}

function createObjectArbitrary({ shape }, knownValues) {
  const names = Object.keys(shape);
  const isRequired = (name) => shape[name].def.type === 'custom' || !shape[name].safeParse(undefined).success;
  return fc.record(
    Object.fromEntries(names.map((name) => [name, createValueArbitrary(shape[name], knownValues, name)])),
    { requiredKeys: names.filter(isRequired), noNullPrototype: true },
  );
}

/** Follows the structure of `schema` and ignores its refinements. */
function createUncheckedArbitrary(schema, knownValues, fieldName) {
  const { def: definition } = schema;
  const createInnerArbitrary = (innerSchema) => createValueArbitrary(innerSchema, knownValues, fieldName);
  const addKnownValues = (arbitrary) =>
    knownValues[fieldName]
      ? fc.oneof({ arbitrary: fc.constantFrom(...knownValues[fieldName]), weight: 4 }, arbitrary)
      : arbitrary;

  switch (definition.type) {
    case 'string':
      return addKnownValues(createStringArbitrary(schema));
    case 'number':
      return addKnownValues(createNumberArbitrary(schema));
    case 'custom':
      // fast-check adds a clone method to the objects that it generates, so it must not share a known one.
      return fc.constantFrom(...knownValues[fieldName]).map((value) => structuredClone(value));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'enum':
      return addKnownValues(fc.constantFrom(...schema.options));
    case 'literal':
      return fc.constantFrom(...definition.values);
    case 'array':
      return fc.array(createInnerArbitrary(definition.element), { maxLength: 4 });
    case 'object':
      return createObjectArbitrary(schema, knownValues);
    case 'union':
      return fc.oneof(...definition.options.map(createInnerArbitrary));
    case 'intersection':
      return fc
        .tuple(createInnerArbitrary(definition.left), createInnerArbitrary(definition.right))
        .map(([left, right]) => ({ ...left, ...right }));
    case 'nullable':
      return fc.option(createInnerArbitrary(definition.innerType));
    case 'optional':
    case 'default':
    case 'prefault':
      return createInnerArbitrary(definition.innerType);
    case 'pipe':
      if (definition.out.def.type === 'transform') return createInnerArbitrary(definition.in);
      // A codec's input is its output, or the text of it.
      return createInnerArbitrary(definition.out).chain((value) => fc.constantFrom(value, String(value)));
    default:
      throw new Error(`field ${fieldName} has the unsupported schema type ${definition.type}`);
  }
}

/** Generates values that `schema` accepts. `knownValues` maps a field name to preferred values, such as stored ids. */
export function createValueArbitrary(schema, knownValues, fieldName) {
  const uncheckedArbitrary = createUncheckedArbitrary(schema, knownValues, fieldName);
  // Unlike `filter`, this fails instead of looping forever on a schema that no generated value satisfies.
  return fc
    .iterator(uncheckedArbitrary, { minLength: MAX_ATTEMPT_COUNT, maxLength: MAX_ATTEMPT_COUNT })
    .map((values) => {
      const validValue = values.find((value) => schema.safeParse(value).success);
      if (validValue === undefined) {
        throw new Error(`no generated value of field ${fieldName} is valid; add one to knownValues`);
      }
      return validValue;
    });
}
