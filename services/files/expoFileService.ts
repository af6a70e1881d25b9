import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { FileService } from "./FileService";

const EXPORT_DIRECTORY_NAME = "Exports";
/** expo-print writes its output here. */
const PRINT_DIRECTORY_NAME = "Print";

const prepareExportFile = (fileName: string): File => {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
};

export const createExpoFileService = (): FileService => ({
  shareText: async (fileName, mimeType, content) => {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  sharePdf: async (fileName, html, { width, height, margin }) => {
    // `margins` applies on iOS; Android uses the HTML's @page rule.
    const margins = {
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
    };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },

  pickFile: async () => {
    const { result: file } = await File.pickFileAsync();
    if (file === null) return null;
    // iOS returns a copy inside the app's sandbox. Moving it lets deleteTemporaryFiles remove it.
    if (Platform.OS === "ios")
      await file.move(prepareExportFile("picked-file"), { overwrite: true });
    return { size: file.size, readText: () => file.text() };
  },

  deleteTemporaryFiles: async () => {
    for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
});
