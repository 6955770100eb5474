import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  sizeBytes: number;
  /** Returns the next bytes, at most `maxLength`; an empty array at the end of the file. */
  readBytes(maxLength: number): Promise<Uint8Array>;
  /** Closes and deletes the app's copy of the file. It never throws. */
  removeCopy(): void;
}

export interface ExportFile {
  appendText(text: string): void;
  /** Resolves when the share sheet closes, whether or not the file was saved. */
  shareFile(title: string): Promise<void>;
  /** It never throws. */
  removeFile(): void;
}

export interface FilesService {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  createExportFile(fileName: string): ExportFile;
  /** Removes the exports and picker copies last modified before `epochMs`. It never throws. */
  removeFilesBefore(epochMs: number): void;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directory into which expo-document-picker copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
/** iOS can report the file while the picker is still closing, and drops a Modal shown then. */
const PICKER_DISMISSAL_MS = 400;

/** The files are in the cache, so the system or a later launch removes what a failure leaves. */
function runCleanup(cleanUp: () => void): void {
  try {
    cleanUp();
  } catch {
    return;
  }
}

function openPickedFile(uri: string): PickedFile {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    // The picker's own `size` can be null.
    sizeBytes: file.size,
    readBytes: async (maxLength) => handle.readBytes(maxLength),
    removeCopy: () =>
      runCleanup(() => {
        handle.close();
        file.delete();
      }),
  };
}

/** On a full iOS disk a handle throws, where `File.write` with `append` raises a native exception. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export function createFilesAdapter(): FilesService {
  let isPicking = false;
  return {
    async pickFile() {
      // The picker rejects a second request, which a double tap would make.
      if (isPicking) return null;
      isPicking = true;
      try {
        // Android often gives JSON the type application/octet-stream.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (!assets?.[0]) return null;
        const pickedFile = openPickedFile(assets[0].uri);
        if (Platform.OS === 'ios') {
          await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
        }
        return pickedFile;
      } finally {
        isPicking = false;
      }
    },

    createExportFile(fileName) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      return {
        appendText: (text) => appendText(file, text),
        shareFile: (dialogTitle) =>
          shareAsync(file.uri, { dialogTitle, mimeType: 'application/json', UTI: 'public.json' }),
        removeFile: () => runCleanup(() => file.delete()),
      };
    },

    removeFilesBefore(epochMs) {
      for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        runCleanup(() => {
          const directory = new Directory(Paths.cache, directoryName);
          for (const entry of directory.exists ? directory.list() : []) {
            if (entry instanceof File && (entry.lastModified ?? 0) < epochMs) entry.delete();
          }
        });
      }
    },
  };
}
