export class FakeFileService {
  /** Each shared file stays here, as in the cache directory, until deleteTemporaryFiles runs. */
  sharedFiles = [];
  shouldFailSharing = false;
  pickedFile = null;

  async shareText(fileName, mimeType, content) {
    if (this.shouldFailSharing)
      throw new Error(`Injected failure while sharing ${fileName}`);
    this.sharedFiles.push({ fileName, mimeType, content });
  }

  async sharePdf(fileName, html) {
    await this.shareText(fileName, "application/pdf", html);
  }

  async pickFile() {
    return this.pickedFile;
  }

  async deleteTemporaryFiles() {
    this.sharedFiles = [];
  }

  setPickedFile(content, size = content.length) {
    this.pickedFile = { size, readText: async () => content };
  }
}
