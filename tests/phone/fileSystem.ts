// expo-file-system's contract as far as the app uses it: calls are synchronous, and they throw on
// a missing source, a missing folder or an existing target.
export const files = new Map<string, string>();
export const Paths = { cache: { uri: 'file:///cache' } };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const inside = (folder) => [...files.keys()].filter((uri) => uri.startsWith(`${folder}/`));
function insist(condition, message) {
  if (!condition) throw new Error(message);
}

export class Directory {
  uri;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return inside(this.uri).length > 0;
  }
  delete() {
    insist(this.exists, 'Directory does not exist');
    inside(this.uri).forEach((uri) => files.delete(uri));
  }
}

export class File {
  uri;
  constructor(...parts) {
    this.uri = join(parts);
  }
  create({ intermediates = false } = {}) {
    insist(!files.has(this.uri), 'File already exists');
    insist(intermediates || inside(this.uri.replace(/\/[^/]+$/, '')).length, 'No such folder');
    files.set(this.uri, '');
  }
  write(text) {
    files.set(this.uri, text);
  }
  rename(name) {
    const target = this.uri.replace(/[^/]+$/, name);
    insist(files.has(this.uri) && !files.has(target), 'Cannot rename');
    files.set(target, files.get(this.uri));
    files.delete(this.uri);
    this.uri = target;
  }
}
