import type { ExportFile, FilesService, PickedFile } from '@/services/files';

/** An in-memory picker, cache directory and share sheet. */
export class FakeFiles implements FilesService {
  /** The text of each export in the cache, by file name. */
  readonly exportedFiles = new Map<string, string>();
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly cleanupCutoffsMs: number[] = [];
  pickerCopyCount = 0;
  isFailingWrites = false;
  /** Runs before each read; a test can throw from it or make time pass. */
  onRead: () => void = () => undefined;
  private selection: { bytes: Uint8Array; sizeBytes: number } | null = null;

  /** Sets the file that the next picker returns. Without one, the picker is cancelled. */
  selectFile(contents: string | Uint8Array, sizeBytes?: number): void {
    const bytes = Uint8Array.from(typeof contents === 'string' ? Buffer.from(contents) : contents);
    this.selection = { bytes, sizeBytes: sizeBytes ?? bytes.length };
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.selection) return null;
    const { bytes, sizeBytes } = this.selection;
    let offsetBytes = 0;
    this.selection = null;
    this.pickerCopyCount += 1;
    return {
      sizeBytes,
      readBytes: async (maxLength) => {
        this.onRead();
        return bytes.subarray(offsetBytes, (offsetBytes += maxLength));
      },
      removeCopy: () => void (this.pickerCopyCount -= 1),
    };
  }

  createExportFile(fileName: string): ExportFile {
    const getText = () => this.exportedFiles.get(fileName)!;
    this.exportedFiles.set(fileName, '');
    return {
      appendText: (text) => {
        if (this.isFailingWrites) throw new Error('no space left on device');
        this.exportedFiles.set(fileName, getText() + text);
      },
      shareFile: async () => void this.sharedFiles.push({ fileName, text: getText() }),
      removeFile: () => void this.exportedFiles.delete(fileName),
    };
  }

  removeFilesBefore(epochMs: number): void {
    this.cleanupCutoffsMs.push(epochMs);
  }
}
