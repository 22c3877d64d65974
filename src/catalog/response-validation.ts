import * as v from 'valibot';

import {
  isDeity,
  isEmblemId,
  isFestival,
  isIllustrationId,
  isIndexItem,
  isMantra,
  isPooja,
  isSearchDocument,
  isText,
  type TypeGuard,
} from './type-guards.gen';
import type {
  CatalogIndex,
  Deity,
  EmblemId,
  Entity,
  IllustrationId,
  IndexItem,
  Kind,
  SearchDocuments,
} from './types';

export const FALLBACK_EMBLEM_ID: EmblemId = 'om';
const FALLBACK_ILLUSTRATION_ID: IllustrationId = 'diya';

/** A clip's name becomes a file name, so it must be one path segment. */
const CLIP_PATH_PATTERN = /^\/audio\/\w[\w.-]*$/;

/** The type guards are generated from the OpenAPI contract, and accept unknown fields. */
const TYPE_GUARD_BY_KIND: Record<Kind, TypeGuard<Entity>> = {
  pooja: isPooja,
  havan: isPooja,
  mantra: isMantra,
  text: isText,
  festival: isFestival,
};

/** Drops the elements that this app cannot read, such as those of an unknown kind. */
function createLenientArraySchema<Element>(isElement: TypeGuard<Element>) {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((elements) => elements.filter((element) => isElement(element))),
  );
}

// A catalog can name an emblem or an illustration that only a later version of the app contains.
const deitySchema = v.pipe(
  v.looseObject({ emblemId: v.fallback(v.custom(isEmblemId), FALLBACK_EMBLEM_ID) }),
  v.custom<Deity>(isDeity),
);
const illustrationEntries = {
  illustrationId: v.optional(v.fallback(v.custom(isIllustrationId), FALLBACK_ILLUSTRATION_ID)),
};
const illustratedEntitySchema = v.looseObject({
  ...illustrationEntries,
  steps: v.optional(v.array(v.looseObject(illustrationEntries))),
});

const indexSchema = v.object({
  version: v.number(),
  items: v.pipe(
    createLenientArraySchema(isIndexItem),
    v.nonEmpty('The index has no readable item'),
  ),
  deities: v.array(deitySchema),
});

const searchDocumentsSchema = v.object({
  version: v.number(),
  documents: createLenientArraySchema(isSearchDocument),
});

export function parseIndex(json: unknown): CatalogIndex {
  return v.parse(indexSchema, json);
}

export function parseSearchDocuments(json: unknown): SearchDocuments {
  return v.parse(searchDocumentsSchema, json);
}

export function parseEntity({ id, kind }: IndexItem, json: unknown): Entity {
  const entity: unknown = v.parse(illustratedEntitySchema, json);
  const isEntity = TYPE_GUARD_BY_KIND[kind];
  if (!isEntity(entity)) {
    throw new Error(`Entity "${id}" is not a valid ${kind}: ${JSON.stringify(isEntity.errors)}`);
  }
  if (entity.id !== id) throw new Error(`Expected entity id "${id}", received "${entity.id}"`);
  const invalidFile = entity.audioFiles?.find(({ path }) => !CLIP_PATH_PATTERN.test(path));
  if (invalidFile) {
    throw new Error(`Entity "${id}" has the invalid clip path "${invalidFile.path}"`);
  }
  return entity;
}
