import { z } from 'zod';

import type { components } from './api.gen';
import type {
  CatalogIndex,
  EmblemId,
  Entity,
  IllustrationId,
  IndexItem,
  SearchDocuments,
} from './types';

type Schemas = components['schemas'];

export const FALLBACK_EMBLEM_ID: EmblemId = 'om';
const FALLBACK_ILLUSTRATION_ID: IllustrationId = 'diya';

/** A clip's name becomes a file name, so it must be one path segment. */
const CLIP_PATH_PATTERN = /^\/audio\/\w[\w.-]*$/;

const SCHEMA_NAME_BY_KIND = {
  pooja: 'Pooja',
  havan: 'Pooja',
  mantra: 'Mantra',
  text: 'Text',
  festival: 'Festival',
} as const;

const schemasByName = new Map<keyof Schemas, z.ZodType>();

/** Builds a validator from the OpenAPI contract on first use. It accepts unknown fields. */
function getSchema<Name extends keyof Schemas>(name: Name) {
  const schema =
    schemasByName.get(name) ??
    z.fromJSONSchema({ $ref: `#/$defs/${name}`, $defs: require('./api-schemas.gen.json') });
  schemasByName.set(name, schema);
  return schema as z.ZodType<Schemas[Name]>;
}

/** Drops the elements that this app cannot read, such as those of an unknown kind. */
function createLenientArraySchema<Element>(elementSchema: z.ZodType<Element>) {
  return z
    .array(elementSchema.nullable().catch(null))
    .transform((elements) => elements.filter((element) => element !== null));
}

export function parseIndex(json: unknown): CatalogIndex {
  const deitySchema = z
    .looseObject({ emblemId: getSchema('EmblemId').catch(FALLBACK_EMBLEM_ID) })
    .transform((deity) => getSchema('Deity').parse(deity));
  return z
    .object({
      version: z.int(),
      items: createLenientArraySchema(getSchema('IndexItem')).refine(
        (items) => items.length > 0,
        'The index has no readable item',
      ),
      deities: z.array(deitySchema),
    })
    .parse(json);
}

export function parseSearchDocuments(json: unknown): SearchDocuments {
  return z
    .object({ version: z.int(), documents: createLenientArraySchema(getSchema('SearchDocument')) })
    .parse(json);
}

/** A catalog can name an illustration that only a later version of the app contains. */
function replaceUnknownIllustrations(json: unknown): unknown {
  const illustratedSchema = z.looseObject({
    illustrationId: getSchema('IllustrationId').optional().catch(FALLBACK_ILLUSTRATION_ID),
  });
  return illustratedSchema.extend({ steps: z.array(illustratedSchema).optional() }).parse(json);
}

export function parseEntity({ id, kind }: IndexItem, json: unknown): Entity {
  const entity = getSchema(SCHEMA_NAME_BY_KIND[kind]).parse(replaceUnknownIllustrations(json));
  if (entity.id !== id) throw new Error(`Expected entity id "${id}", received "${entity.id}"`);
  const invalidFile = entity.audioFiles?.find(({ path }) => !CLIP_PATH_PATTERN.test(path));
  if (invalidFile) {
    throw new Error(`Entity "${id}" has the invalid clip path "${invalidFile.path}"`);
  }
  return entity;
}
