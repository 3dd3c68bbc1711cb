import { addSampleActions } from './codeSamples';
import { escapeHtml } from './html';

/** Adds to a stored page what only the app needs, and expands the parameter whose id is `anchor`. */
export function createPageBody(html: string, anchor = ''): string {
  return (
    addSampleActions(html)
      // Android follows a link when the app is slow to refuse it. It cannot follow one in a scheme of our own.
      .replace(/<a href="(?=https?:)/gi, '<a href="web:')
      // Wide output scrolls sideways, which a keyboard can do only in a focusable element.
      .replaceAll('<pre>', '<pre tabindex="0">')
      .replace(`<details id="${escapeHtml(anchor)}"`, '$& open')
  );
}
