import type { FilesService, PickedFile } from '@/services/files';

const OBJECT_URL_LIFETIME_MS = 60_000;

function openFile(file: File): PickedFile {
  let offsetBytes = 0;
  return {
    sizeBytes: file.size,
    async readBytes(maxLength) {
      const slice = file.slice(offsetBytes, offsetBytes + maxLength);
      offsetBytes += slice.size;
      return new Uint8Array(await slice.arrayBuffer());
    },
    removeCopy: () => undefined,
  };
}

/** Import opens the browser's file chooser and Export is a download. Neither leaves a copy. */
export function createBrowserFiles(): FilesService {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          hidden: true,
        });
        function finishPicking() {
          const file = input.files?.[0];
          input.remove();
          resolve(file ? openFile(file) : null);
        }
        input.addEventListener('change', finishPicking);
        input.addEventListener('cancel', finishPicking);
        document.body.appendChild(input).click();
      }),

    createExportFile(fileName) {
      const parts: string[] = [];
      return {
        appendText: (text) => void parts.push(text),
        async shareFile() {
          const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
          Object.assign(document.createElement('a'), { href, download: fileName }).click();
          setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
        },
        removeFile: () => undefined,
      };
    },

    removeFilesBefore: () => undefined,
  };
}
