import {
  educationEntrySchema,
  educationInputSchema,
  type Entry,
  type EntryKind,
  experienceEntrySchema,
  experienceInputSchema,
  type Period,
} from '@fach/domain/entries/entry-schemas';
import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { createPageSchema } from '@fach/domain/pagination/page-schemas';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getUser } from '../../http/authentication.ts';
import { deleteEntry, listEntries } from './entry-queries.ts';
import { createEntry, updateEntry } from './save-entry.ts';

interface EntryResource {
  kind: EntryKind;
  path: string;
  inputSchema: z.ZodType<Period>;
  entrySchema: z.ZodType<Entry>;
}

const ENTRY_RESOURCES: EntryResource[] = [
  {
    kind: 'experience',
    path: '/me/experience-entries',
    inputSchema: experienceInputSchema,
    entrySchema: experienceEntrySchema,
  },
  {
    kind: 'education',
    path: '/me/education-entries',
    inputSchema: educationInputSchema,
    entrySchema: educationEntrySchema,
  },
];

export function registerEntryRoutes(server: ApiServer, dependencies: Dependencies): void {
  const { database } = dependencies;

  for (const { kind, path, inputSchema, entrySchema } of ENTRY_RESOURCES) {
    server.get(path, {
      config: { access: 'tradesperson' },
      schema: { response: { 200: createPageSchema(entrySchema) } },
      handler: async (request) => ({ items: await listEntries(database, kind, getUser(request).id), nextCursor: null }),
    });

    server.post(path, {
      config: { access: 'tradesperson' },
      schema: { body: inputSchema.and(idParamsSchema.partial()), response: { 201: entrySchema } },
      handler: async (request, reply) =>
        reply.code(201).send(await createEntry(dependencies, kind, getUser(request).id, request.body)),
    });

    server.put(`${path}/:id`, {
      config: { access: 'tradesperson' },
      schema: { params: idParamsSchema, body: inputSchema, response: { 200: entrySchema } },
      handler: (request) =>
        updateEntry(dependencies, kind, getUser(request).id, { ...request.body, id: request.params.id }),
    });

    server.delete(`${path}/:id`, {
      config: { access: 'tradesperson' },
      schema: { params: idParamsSchema },
      handler: async (request, reply) => {
        await deleteEntry(database, kind, getUser(request).id, request.params.id);
        return reply.code(204).send();
      },
    });
  }
}
