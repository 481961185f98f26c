import type { LocalFile } from './files';

export interface PickedDocument extends LocalFile {
  /** Null if the provider does not report a size. */
  byteCount: number | null;
}

export interface TextDocument {
  name: string;
  /** MIME type. */
  type: string;
  text: string;
}

/** Exchanges files with the system's file browser. */
export interface Documents {
  /** Resolves to null if cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Asks where to save the file. Resolves to false if cancelled. */
  saveDocument(file: TextDocument): Promise<boolean>;
  /** `saveDocument` for a file of the `FileStore`. iOS names the copy after its path, so that must end in `name`. */
  saveFile(file: LocalFile): Promise<boolean>;
}
