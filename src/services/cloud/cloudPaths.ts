import { ROOT_DIRECTORY } from './CloudStore';

export function joinPath(directory: string, name: string): string {
  return directory === ROOT_DIRECTORY ? `/${name}` : `${directory}/${name}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT_DIRECTORY;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** `/Ops/Backup.ps1` and `/Ops/Backup (2).ps1` both give `/Ops/Backup (3).ps1` for `copyNumber` 3. */
export function getCopyPath(path: string, copyNumber: number): string {
  const name = getBaseName(path);
  const extension = /(?!^)\.[^.]+$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length).replace(/ \(\d{1,3}\)$/, '');
  return joinPath(getParentDirectory(path), `${stem} (${copyNumber})${extension}`);
}
