import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Holds every picked, shared or partly written file, so that one deletion erases them all. */
export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a unique path that ends in `name`. Its directory exists; the file does not. */
export function reserveTemporaryFile(name: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name);
}
