import { ExtensionStorage } from "@bacons/apple-targets";
import { Directory, File, Paths } from "expo-file-system";
import { APP_GROUP_ID } from "../../constants/app";
import { excludeFromBackup } from "../../modules/backup-exclusion";
import type { WidgetService } from "./WidgetService";

export const createAppGroupWidgetService = (): WidgetService => ({
  publish: async (snapshot) => {
    const container = Paths.appleSharedContainers[APP_GROUP_ID];
    // Android has no app groups and no widgets.
    if (!container) return;

    const directory = new Directory(container, "Widget");
    if (snapshot === null) {
      if (directory.exists) directory.delete();
    } else {
      excludeFromBackup(directory.uri);
      // File.write is not atomic, so the widget could otherwise read a partial file.
      const temporaryFile = new File(directory, "snapshot.tmp");
      temporaryFile.write(JSON.stringify(snapshot));
      await temporaryFile.move(new File(directory, "snapshot.json"), {
        overwrite: true,
      });
    }
    ExtensionStorage.reloadWidget();
  },
});
