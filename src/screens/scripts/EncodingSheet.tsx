import { type ReactElement, useMemo, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { decodeScriptFile, formatEncoding, type ScriptContent } from '@/services/scripts/scriptFile';
import type { EncodingName } from '@/services/storage/scriptSchema';

const PREVIEW_LINE_COUNT = 3;

const ENCODING_CHOICES: { value: EncodingName; label: string }[] = [
  { value: 'windows-1252', label: 'Western' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'ibm866', label: 'Cyrillic (DOS)' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'gbk', label: 'Chinese (Simplified)' },
  { value: 'big5', label: 'Chinese (Traditional)' },
  { value: 'euc-kr', label: 'Korean' },
  { value: 'utf-16le', label: 'UTF-16 LE' },
  { value: 'utf-16be', label: 'UTF-16 BE' },
];

export interface UndecodedFile {
  name: string;
  bytes: Uint8Array;
  errorMessage: string;
}

interface EncodingSheetProps {
  isVisible: boolean;
  file: UndecodedFile;
  /** Receives `null` when the user skips the file. */
  onAnswer: (content: ScriptContent | null) => void;
  onHidden: () => void;
}

/** Prefers the lines that code pages disagree on. */
function getPreviewLines(body: string): string[] {
  const lines = body.split(/[\r\n]+/);
  const nonAsciiLines = lines.filter((line) => /[^\t -~]/.test(line));
  return (nonAsciiLines.length > 0 ? nonAsciiLines : lines).slice(0, PREVIEW_LINE_COUNT).map((line) => {
    const startIndex = Math.max(0, line.search(/[^\t -~]/) - 40);
    return line.slice(startIndex, startIndex + 120).trim();
  });
}

export function EncodingSheet({ isVisible, file, onAnswer, onHidden }: EncodingSheetProps): ReactElement {
  const [encodingName, setEncodingName] = useState<EncodingName>('windows-1252');
  const content = useMemo(() => {
    try {
      return decodeScriptFile(file.bytes, encodingName);
    } catch {
      return null;
    }
  }, [file, encodingName]);
  const encodingLabel = formatEncoding({ name: encodingName, hasByteOrderMark: false });

  return (
    <Sheet
      isVisible={isVisible}
      title={`Choose the encoding of ${file.name}`}
      icon="translate"
      iconColor="warning"
      onClose={() => onAnswer(null)}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Skip file" onPress={() => onAnswer(null)} />
          <Button label={`Use ${encodingLabel}`} isDisabled={!content} onPress={() => onAnswer(content)} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{file.errorMessage}</AppText>
      <ListSectionTitle title={`Preview in ${encodingLabel}`} />
      <Panel>
        {content ? (
          getPreviewLines(content.body).map((line, index) => (
            <AppText key={index} variant="codeSmall">
              {line}
            </AppText>
          ))
        ) : (
          <AppText variant="secondary" color="warning">
            The file cannot be read exactly in this encoding. Try another, or save it as UTF-8 first.
          </AppText>
        )}
      </Panel>
      <SegmentedControl
        label="Encoding"
        segments={ENCODING_CHOICES}
        value={encodingName}
        onChange={setEncodingName}
        preservesCase
      />
    </Sheet>
  );
}
