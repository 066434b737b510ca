export interface FileTables {
  /** A view of every column that holds a file key. */
  fileReferences: { fileKey: string | null };
}
