import type { FilesService, UserPath } from '../../src/services/device/files';

type FileQueries = Pick<
  FilesService,
  'exists' | 'list' | 'delete' | 'deleteAll'
>;

/** The storage half of `FilesService`, as a map from a path to its content. */
export function createFileIndex<Content>() {
  const contents = new Map<string, Content>();
  const getKey = ({ userId, path }: UserPath) => `${userId}/${path}`;
  const listKeys = (prefix: string) =>
    [...contents.keys()].filter((key) => key.startsWith(prefix));

  const queries: FileQueries = {
    exists: (file) => contents.has(getKey(file)),
    list(directory) {
      const prefix = `${getKey(directory)}/`;
      return listKeys(prefix).map((key) => key.slice(prefix.length));
    },
    delete: (file) => void contents.delete(getKey(file)),
    deleteAll: (userId) =>
      listKeys(`${userId}/`).forEach((key) => contents.delete(key)),
  };

  return {
    queries,
    read: (file: UserPath) => contents.get(getKey(file)),
    write: (file: UserPath, content: Content) =>
      void contents.set(getKey(file), content),
  };
}
