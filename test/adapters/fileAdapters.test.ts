import { ExtensionStorage } from "@bacons/apple-targets";
import { requireOptionalNativeModule } from "expo";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { openDeviceConnection } from "../../database/deviceConnection";
import { createExpoFileService } from "../../services/files/expoFileService";
import { createAppGroupWidgetService } from "../../services/widgets/appGroupWidgetService";
import { contentsByUri, File, Paths } from "../fakes/fakeFileSystem";

jest.mock("expo-file-system", () => require("../fakes/fakeFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/documents/SQLite",
  openDatabaseAsync: jest.fn(),
}));
jest.mock("@bacons/apple-targets", () => ({
  ExtensionStorage: { reloadWidget: jest.fn() },
}));
jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const excludeDirectory = jest.fn();
const listFiles = () => Object.fromEntries(contentsByUri);

beforeEach(() => {
  contentsByUri.clear();
  requireOptionalNativeModule.mockReturnValue({ excludeDirectory });
  Paths.appleSharedContainers = { "group.app.weekmark": "group" };
});

describe("the file service", () => {
  const files = createExpoFileService();

  test("shares text from a named file with its MIME type", async () => {
    await files.shareText("export.csv", "text/csv", "a,b");

    expect(listFiles()).toEqual({ "cache/Exports/export.csv": "a,b" });
    expect(shareAsync).toHaveBeenCalledWith("cache/Exports/export.csv", {
      mimeType: "text/csv",
    });
  });

  describe("sharing a PDF", () => {
    beforeEach(async () => {
      contentsByUri.set("cache/Print/random.pdf", "PDF");
      printToFileAsync.mockResolvedValue({ uri: "cache/Print/random.pdf" });
      await files.sharePdf("report.pdf", "<p>", {
        width: 595,
        height: 842,
        margin: 40,
      });
    });

    test("prints at the page size, with margins", () => {
      expect(printToFileAsync).toHaveBeenCalledWith({
        html: "<p>",
        width: 595,
        height: 842,
        margins: { top: 40, right: 40, bottom: 40, left: 40 },
      });
    });

    test("renames the output first", () => {
      expect(listFiles()).toEqual({ "cache/Exports/report.pdf": "PDF" });
      expect(shareAsync).toHaveBeenCalledWith("cache/Exports/report.pdf", {
        mimeType: "application/pdf",
      });
    });
  });

  test("deletes exports and print output, and nothing else", async () => {
    ["cache/Exports/a.csv", "cache/Print/b.pdf", "cache/other"].forEach((uri) =>
      contentsByUri.set(uri, ""),
    );

    await files.deleteTemporaryFiles();

    expect(listFiles()).toEqual({ "cache/other": "" });
  });

  describe("picking a file", () => {
    const pickFile = () => {
      contentsByUri.set("picked/backup.json", "{}");
      File.pickFileAsync.mockResolvedValue({
        canceled: false,
        result: new File("picked/backup.json"),
      });
      return files.pickFile();
    };

    test("gives its size and text", async () => {
      const file = await pickFile();

      expect([file.size, await file.readText()]).toEqual([2, "{}"]);
    });

    test("makes iOS's copy temporary, and leaves Android's original in place", async () => {
      await pickFile();
      await files.deleteTemporaryFiles();

      expect(listFiles()).toEqual(
        Platform.OS === "ios" ? {} : { "picked/backup.json": "{}" },
      );
    });

    test("gives null on cancel", async () => {
      File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

      expect(await files.pickFile()).toBeNull();
    });
  });
});

describe("the widget service", () => {
  const widgets = createAppGroupWidgetService();

  test("replaces the snapshot file in the app group", async () => {
    await widgets.publish({ nextSite: "ABD_L" });
    await widgets.publish({ nextSite: "ABD_R" });

    expect(listFiles()).toEqual({
      "group/Widget/snapshot.json": '{"nextSite":"ABD_R"}',
    });
  });

  test("excludes the snapshot's directory from backups", async () => {
    await widgets.publish({});

    expect(excludeDirectory).toHaveBeenCalledWith("group/Widget");
  });

  test("removes the file for null", async () => {
    await widgets.publish({});
    await widgets.publish(null);

    expect(listFiles()).toEqual({});
  });

  test.each([{}, null])(
    "reloads the widgets after publishing %j",
    async (snapshot) => {
      await widgets.publish(snapshot);

      expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
    },
  );

  test("writes nothing without an app group", async () => {
    Paths.appleSharedContainers = {};
    await widgets.publish({});

    expect(listFiles()).toEqual({});
  });
});

describe("the device connection", () => {
  test("excludes the database directory from backups before opening", async () => {
    openDatabaseAsync.mockImplementation(async () => [
      ...excludeDirectory.mock.calls,
    ]);

    expect(await openDeviceConnection()).toEqual([["/documents/SQLite"]]);
  });

  test("opens where the exclusion module is absent, as on Android", async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    await openDeviceConnection();

    expect(openDatabaseAsync).toHaveBeenCalledWith("weekmark.db");
  });
});
