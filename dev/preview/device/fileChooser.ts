import type { LocalFile } from '../../../src/device/files';

/** Opens the browser's file chooser. Resolves to no files if it is cancelled. */
export function chooseFiles(options: {
  accept: string;
  multiple?: boolean;
}): Promise<(LocalFile & { byteCount: number })[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose(): void {
      input.remove();
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type,
          byteCount: file.size,
        })),
      );
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}
