import type { Script } from '../storage/scriptSchema';

/** Keeps the scripts whose name or synopsis contains every word of `searchText`, without regard to case. */
export function filterScripts(scripts: Script[], searchText: string): Script[] {
  const words = searchText.toLowerCase().match(/\S+/g);
  if (!words) return scripts;
  return scripts.filter(({ name, synopsis }) => {
    const text = `${name} ${synopsis}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
