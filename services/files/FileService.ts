/** In points. */
export type PageSetup = { width: number; height: number; margin: number };

export type PickedFile = { size: number; readText: () => Promise<string> };

/** The share methods resolve in the same way whether the user shared the file or cancelled. */
export type FileService = {
  shareText: (
    fileName: string,
    mimeType: string,
    content: string,
  ) => Promise<void>;
  sharePdf: (fileName: string, html: string, page: PageSetup) => Promise<void>;
  /** Resolves with `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
};
