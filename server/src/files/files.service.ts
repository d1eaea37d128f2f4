import { eq } from 'drizzle-orm';
import { assertFileAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import { ApiError } from '../http/api-error.js';
import { files, type FileKind } from './files.tables.js';

interface NewFile {
  kind: FileKind;
  elderId: string | null;
  /** The result of `normalizeImage`. */
  image: Buffer;
}

/** Encrypts and stores an image, and returns its ID. */
export async function storeFile(
  context: Context,
  { kind, elderId, image }: NewFile,
): Promise<string> {
  const rows = await context.database
    .insert(files)
    .values({
      kind,
      elderId,
      ...context.cipher.encryptBytes(image),
      createdAt: context.clock.now(),
    })
    .returning({ id: files.id });
  return getOnlyRow(rows).id;
}

export async function readFile(
  context: Context,
  user: CurrentUser,
  fileId: string,
): Promise<Buffer> {
  const [file] = await context.database.select().from(files).where(eq(files.id, fileId));
  if (!file) throw new ApiError('not_found', `File ${fileId} does not exist`);
  await assertFileAccess(context, user, file);
  return context.cipher.decryptBytes(file);
}

export async function deleteFile(context: Context, fileId: string): Promise<void> {
  await context.database.delete(files).where(eq(files.id, fileId));
}
