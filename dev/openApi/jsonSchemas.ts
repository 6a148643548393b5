import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const COMPONENT_PREFIX = '#/components/schemas/';

/** `z.int()` states the safe integer range, which tells a reader nothing. */
function deleteSafeIntegerBounds({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) {
    delete jsonSchema.minimum;
  }
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.maximum;
  }
}

const CONVERSION_OPTIONS = {
  // For replies too: they have no transforms, and `output` would forbid fields that are added later.
  io: 'input',
  override: deleteSafeIntegerBounds,
  // A `z.custom()` is described by its metadata.
  unrepresentable: 'any',
} as const;

function omitDocumentKeywords({ $defs, $id, $schema, ...keywords }: JsonSchema): JsonSchema {
  return keywords;
}

/** Each part of `schema` that has an `id` becomes a reference to its component. */
export function convertSchema(schema: z.core.$ZodType): JsonSchema {
  const json = JSON.stringify(omitDocumentKeywords(z.toJSONSchema(schema, CONVERSION_OPTIONS)));
  return JSON.parse(json.replaceAll('#/$defs/', COMPONENT_PREFIX)) as JsonSchema;
}

/** Every loaded schema that has an `id`, in alphabetical order. */
export function convertComponentSchemas(): Record<string, JsonSchema> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    ...CONVERSION_OPTIONS,
    uri: (id) => COMPONENT_PREFIX + id,
  });
  return Object.fromEntries(
    Object.entries(schemas)
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([id, jsonSchema]) => [id, omitDocumentKeywords(jsonSchema)]),
  );
}
