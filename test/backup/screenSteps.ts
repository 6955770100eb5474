import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes';
import { flushUpdates, pressControl } from '../support/app';

const SHEET_ANIMATION_MS = 500;

export function waitForSheet(): Promise<void> {
  return flushUpdates(SHEET_ANIMATION_MS);
}

export async function chooseFile({ files }: FakeServices, contents: string): Promise<void> {
  files.selectFile(contents);
  await pressControl('import-button');
}

export async function deleteAllData(): Promise<void> {
  await pressControl('delete-all-button');
  fireEvent.changeText(screen.getByTestId('delete-input'), 'DELETE');
  await pressControl('confirm-delete-button');
  await waitForSheet();
}
