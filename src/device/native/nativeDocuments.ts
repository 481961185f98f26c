import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Documents, PickedDocument, TextDocument } from '../documents';
import type { LocalFile } from '../files';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function pickAndCopy(): Promise<PickedDocument> {
  // No type filter: Android providers give a CSV file any of several MIME types.
  const [{ uri, name, type, size }] = await pick();
  // A cloud provider's content URI streams with no known length, which an upload needs.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: name ?? 'document',
    type: type ?? 'application/octet-stream',
    byteCount: size,
  };
}

async function saveCopy({ uri, name, type }: LocalFile): Promise<true> {
  const [{ error }] = await saveDocuments({
    sourceUris: [encodeURI(uri)],
    fileName: name,
    mimeType: type,
    copy: true,
  });
  if (error) {
    throw new Error(`Saving ${name} failed: ${error}`);
  }
  return true;
}

async function writeAndSave({ name, type, text }: TextDocument): Promise<true> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  try {
    return await saveCopy({ uri: `file://${path}`, name, type });
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const nativeDocuments: Documents = {
  pickDocument: () => pickAndCopy().catch(ignoreCancellation),
  saveDocument: file =>
    writeAndSave(file).catch(ignoreCancellation).then(Boolean),
  saveFile: file => saveCopy(file).catch(ignoreCancellation).then(Boolean),
};
