import type { ActionContext } from './app-state';

type FileContext = Pick<ActionContext, 'services' | 'stores'>;

async function deletePendingFilesOrThrow({ services, stores }: FileContext): Promise<void> {
  const fileNames = await stores.jobStore.listPendingDeletions();
  const results = await Promise.allSettled(
    fileNames.map((name) => services.files.deleteFile(name)),
  );
  const deletedNames = fileNames.filter((_, index) => results[index]?.status === 'fulfilled');
  if (deletedNames.length > 0) await stores.jobStore.removePendingDeletions(deletedNames);
}

/** Deletes the files that no row refers to. Never rejects. */
export async function deletePendingFiles(context: FileContext): Promise<void> {
  try {
    await deletePendingFilesOrThrow(context);
  } catch {
    // The names stay listed, and the next start-up deletes them.
  }
}

/**
 * Stores files and then the row that refers to them, or neither.
 *
 * The names are listed for deletion first, and the transaction of `saveRow` takes them off the
 * list. A failure or a kill at any point in between therefore leaves no orphaned file.
 */
export async function storeFilesWithRow(
  context: FileContext,
  files: { sourceUri: string; fileName: string }[],
  saveRow: () => Promise<void>,
): Promise<void> {
  await context.stores.jobStore.addPendingDeletions(files.map(({ fileName }) => fileName));
  try {
    for (const { sourceUri, fileName } of files) {
      await context.services.files.importFile(sourceUri, fileName);
      const size_bytes = await context.services.files.getSize(fileName);
      if (size_bytes === 0) throw new Error(`copy of ${sourceUri} to ${fileName} is empty`);
    }
    await saveRow();
  } finally {
    await deletePendingFiles(context);
  }
}
