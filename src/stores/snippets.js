import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';
import { snippetFields } from '@/src/domain/snippet';

export const useSnippets = createSavedStore({
  name: 'snippets',
  schema: z.object({ snippets: z.array(snippetFields.extend({ id: z.string() })) }),
  initial: { snippets: [] },
});

export const saveSnippet = (snippet) =>
  useSnippets.save(({ snippets }) => ({
    snippets: snippet.id
      ? snippets.map((each) => (each.id === snippet.id ? snippet : each))
      : [...snippets, { ...snippet, id: randomUUID() }],
  }));

export const deleteSnippet = (id) =>
  useSnippets.save(({ snippets }) => ({ snippets: snippets.filter((each) => each.id !== id) }));
