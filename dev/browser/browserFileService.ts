import type { FileService, PickedFile } from "../../services/files/FileService";
import type { PreviewParameters } from "./parameters";

const SLOW_SHARE_MS = 15_000;

const pickFile = (): Promise<PickedFile | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
    });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? { size: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });

/** A shared file becomes a download. For a PDF, the download is its HTML source. */
export const createBrowserFileService = (
  fault: PreviewParameters["fault"],
): FileService => {
  const downloadFile = async (
    fileName: string,
    mimeType: string,
    content: string,
  ): Promise<void> => {
    if (fault === "share")
      throw new Error(`Injected failure while sharing ${fileName}`);
    if (fault === "slowShare")
      await new Promise((resolve) => setTimeout(resolve, SLOW_SHARE_MS));
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), {
      href,
      download: fileName,
    }).click();
    performance.mark("file-shared");
  };

  return {
    shareText: downloadFile,
    sharePdf: (fileName, html) =>
      downloadFile(`${fileName}.html`, "text/html", html),
    pickFile,
    deleteTemporaryFiles: async () => {},
  };
};
