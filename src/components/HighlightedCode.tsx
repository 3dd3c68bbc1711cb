import { memo, type ReactElement, type ReactNode } from 'react';

import { syntaxColors } from '@/constants/theme';
import { tokenizeSource } from '@/powershell/tokenizeSource';

import { TextSpan } from './ui/AppText';

/** Each span is a native text range, so colouring stops here and the rest of a long source stays plain. */
const MAX_HIGHLIGHTED_LENGTH = 10_000;

/** PowerShell source as coloured spans. It belongs inside an AppText, which sets the font and the plain colour. */
export const HighlightedCode = memo(function HighlightedCode({ source }: { source: string }): ReactElement {
  const spans: ReactNode[] = [];
  let previousEnd = 0;
  for (const { start, end, kind } of tokenizeSource(source.slice(0, MAX_HIGHLIGHTED_LENGTH))) {
    spans.push(
      source.slice(previousEnd, start),
      <TextSpan key={start} style={{ color: syntaxColors[kind] }}>
        {source.slice(start, end)}
      </TextSpan>,
    );
    previousEnd = end;
  }
  return (
    <>
      {spans}
      {source.slice(previousEnd)}
    </>
  );
});
