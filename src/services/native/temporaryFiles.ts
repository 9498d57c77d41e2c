import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';

// Each Expo library writes to its own subdirectory, which has the same name on both platforms.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** The rest of the cache directory belongs to the OS, the web view and the asset loader. */
export function listTemporaryDirectories(): Directory[] {
  return [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map((name) => new Directory(Paths.cache, name));
}

/** The destination of a file that the app shares or prints. Creates its directory, but not the file. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
