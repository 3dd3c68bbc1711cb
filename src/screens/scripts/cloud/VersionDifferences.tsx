import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { compareVersions, type DiffLine, type VersionComparison } from '@/services/cloud/compareVersions';
import { decodeScriptFile } from '@/services/scripts/scriptFile';
import type { ScriptConflict } from '@/stores/scriptSync';
import { TextEncodingError } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatCount } from '@/utils/formatCount';
import { formatRecentTime } from '@/utils/formatRecentTime';
import { UserFacingError } from '@/utils/UserFacingError';

const SIDES = {
  local: { label: 'Mine', marker: '+', color: 'success' },
  remote: { label: 'Remote', marker: '−', color: 'warning' },
} as const;

export function VersionDifferences({ scriptConflict }: { scriptConflict: ScriptConflict }): ReactElement | null {
  const { job, conflict } = scriptConflict;
  const { comparison, note } = useMemo(() => compareConflict(scriptConflict), [scriptConflict]);
  if (conflict.remoteVersion.state === 'deleted') return null;
  const { file } = conflict.remoteVersion;

  return (
    <>
      <View style={styles.versions}>
        <VersionSummary
          side="local"
          modifiedAt={job.script.updatedAt}
          byteCount={job.request.bytes.length}
          lineCount={comparison?.localLineCount}
        />
        <VersionSummary
          side="remote"
          modifiedAt={file.modifiedAt}
          byteCount={file.byteCount}
          lineCount={comparison?.remoteLineCount}
        />
      </View>
      {comparison && (
        <View style={styles.lines}>
          {comparison.lines.map((line, index) => (
            <DiffRow key={index} line={line} />
          ))}
        </View>
      )}
      {note !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {note}
        </AppText>
      )}
    </>
  );
}

function compareConflict({ job, conflict }: ScriptConflict): { comparison?: VersionComparison; note?: string } {
  const { remoteVersion } = conflict;
  const tooLargeNote = 'The cloud file is too large to open or compare here.';
  if (remoteVersion.state !== 'readable') return { note: tooLargeNote };

  const { encoding } = job.script;
  const encodingName = encoding.hasByteOrderMark ? 'utf-8' : encoding.name;
  try {
    const comparison = compareVersions(
      decodeScriptFile(job.request.bytes, encodingName).body,
      decodeScriptFile(remoteVersion.bytes, encodingName).body,
    );
    if (!comparison) return { note: 'The versions differ too much to show line by line.' };
    if (comparison.lines.length === 0)
      return { note: 'The text is the same. Only line endings or the encoding differ.' };
    if (comparison.omittedLineCount === 0) return { comparison };
    return { comparison, note: `${formatCount(comparison.omittedLineCount, 'more line')} not shown.` };
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    const isEncodingError = error instanceof TextEncodingError;
    return {
      note: isEncodingError ? 'The cloud file is in another encoding, so it cannot be compared.' : tooLargeNote,
    };
  }
}

interface VersionSummaryProps {
  side: keyof typeof SIDES;
  modifiedAt: string;
  byteCount: number;
  lineCount?: number;
}

function VersionSummary({ side, modifiedAt, byteCount, lineCount }: VersionSummaryProps): ReactElement {
  const { label, marker, color } = SIDES[side];
  return (
    <Panel style={styles.version}>
      <AppText variant="label" color={color}>
        {marker} {label}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatRecentTime(modifiedAt)} · {formatByteCount(byteCount)}
      </AppText>
      {lineCount !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {formatCount(lineCount, 'line')} only here
        </AppText>
      )}
    </Panel>
  );
}

function DiffRow({ line: { kind, text } }: { line: DiffLine }): ReactElement {
  if (kind === 'heading') {
    return (
      <AppText variant="caption" color="textMuted" style={styles.heading}>
        {text}
      </AppText>
    );
  }
  const side = kind === 'common' ? null : SIDES[kind];
  return (
    <View accessible style={[styles.row, side && { backgroundColor: applyOpacity(colors[side.color], 0.12) }]}>
      <AppText variant="codeSmall" color={side?.color} accessibilityLabel={side?.label} style={styles.marker}>
        {side?.marker}
      </AppText>
      <AppText variant="codeSmall" color={side ? 'textPrimary' : 'textMuted'} style={styles.code}>
        {text || ' '}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', gap: spacing.sm },
  version: { flex: 1, gap: 2, backgroundColor: colors.surfaceRaised },
  lines: {
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  marker: { minWidth: spacing.lg },
  code: { flex: 1 },
});
