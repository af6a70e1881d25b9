// The part of expo-file-system that the adapters use, over a Map from URI to content.
export const contentsByUri = new Map();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return this.listUris().length > 0;
  }

  create() {}

  delete() {
    this.listUris().forEach((uri) => contentsByUri.delete(uri));
  }

  listUris() {
    return [...contentsByUri.keys()].filter((uri) =>
      uri.startsWith(`${this.uri}/`),
    );
  }
}

export class File {
  static pickFileAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get size() {
    return contentsByUri.get(this.uri).length;
  }

  create() {
    this.write("");
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async move(destination, { overwrite } = {}) {
    if (contentsByUri.has(destination.uri) && !overwrite)
      throw new Error(`${destination.uri} already exists`);
    destination.write(contentsByUri.get(this.uri));
    contentsByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const Paths = { cache: "cache", appleSharedContainers: {} };
