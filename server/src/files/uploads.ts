import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { fileTypeFromFile } from 'file-type';
import { imageSizeFromFile } from 'image-size/fromFile';
import { LIMITS } from '@congress/core/limits';
import type { Context } from '../context';
import { Refusal, tooLarge } from '../refusal';

export const UPLOADS_FOLDER = 'uploads';
const IMAGE_TYPES = ['image/png', 'image/jpeg'];

export const uploadPath = ({ settings }: Context, fileId: string) =>
  join(settings.dataDir, UPLOADS_FOLDER, fileId);

/** Writes a stream to disk and answers its size, refusing as soon as it passes `limit`. */
export async function receiveFile(
  source: Readable,
  path: string,
  limit: number,
) {
  const declared =
    source instanceof IncomingMessage && source.headers['content-length'];
  let size = 0;
  try {
    if (Number(declared) > limit) {
      throw tooLarge(limit);
    }
    await mkdir(dirname(path), { recursive: true });
    // The source outlives a refusal, which still has to be sent over its connection.
    await pipeline(
      source.iterator({ destroyOnReturn: false }),
      async function* count(chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          size += chunk.length;
          if (size > limit) {
            throw tooLarge(limit);
          }
          yield chunk;
        }
      },
      createWriteStream(path, { flush: true }),
    );
    return size;
  } finally {
    // A browser reads no answer until it has sent all, so the rest is read and thrown away.
    source.resume();
  }
}

async function describe(
  path: string,
  sizeBytes: number,
  accept: 'image' | 'document',
) {
  const mime = (await fileTypeFromFile(path))?.mime ?? '';
  if (accept === 'document' && mime === 'application/pdf') {
    return { mime, width: null, height: null };
  }
  const size = IMAGE_TYPES.includes(mime)
    ? await imageSizeFromFile(path).catch(() => null)
    : null;
  if (!size) {
    throw new Refusal(
      'unsupported_file',
      `The file isn't a ${accept === 'image' ? '' : 'PDF, '}PNG or JPEG.`,
    );
  }
  if (sizeBytes > LIMITS.imageBytes) {
    throw tooLarge(LIMITS.imageBytes);
  }
  const turned = (size.orientation ?? 1) >= 5;
  return {
    mime,
    width: turned ? size.height : size.width,
    height: turned ? size.width : size.height,
  };
}

/** Stores an image, or for `document` also a PDF, judged by its content. */
export async function saveUpload(
  context: Context,
  source: Readable,
  {
    congressId,
    accept,
  }: { congressId: string | null; accept: 'image' | 'document' },
) {
  const id = randomUUID();
  const path = uploadPath(context, id);
  try {
    const sizeBytes = await receiveFile(
      source,
      path,
      accept === 'image' ? LIMITS.imageBytes : LIMITS.attachmentBytes,
    );
    const file = {
      id,
      congressId,
      sizeBytes,
      ...(await describe(path, sizeBytes, accept)),
      createdAt: context.now(),
    };
    await context.write(({ db }) =>
      db.insertInto('files').values(file).execute(),
    );
    return file;
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
}

export async function deleteUpload(context: Context, fileId: string) {
  await context.write(({ db }) =>
    db.deleteFrom('files').where('id', '=', fileId).execute(),
  );
  await rm(uploadPath(context, fileId), { force: true });
}

export const sendUpload = (
  context: Context,
  reply: FastifyReply,
  file: { id: string; mime: string; sizeBytes: number },
) =>
  reply
    .type(file.mime)
    .headers({
      'content-length': file.sizeBytes,
      'content-security-policy': "sandbox; default-src 'none'",
    })
    .send(createReadStream(uploadPath(context, file.id)));
