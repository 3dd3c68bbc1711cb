import { CompletionContext } from '@codemirror/autocomplete';
import { insertNewlineAndIndent, toggleComment } from '@codemirror/commands';
import type { EditorState, StateCommand } from '@codemirror/state';
import fc from 'fast-check';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';

import type { EditorDocument } from '../editorBridge';
import { findMatchingBracket } from './brackets';
import { createCompletionSource } from './completion';
import { createEditorState, getEditorStatus } from './createEditorState';
import { getLineTokens } from './lineTokens';

const CURSOR = '▮';

const host = {
  loadDocument: jest.fn(),
  reportUpdate: jest.fn(),
  sendRequest: jest.fn(),
  listCommandNames: () => Promise.resolve(['Get-Service']),
  listParameters: (commandName: string) => Promise.resolve([{ name: `Of${commandName}`, typeName: 'String' }]),
};

function createState(markedText: string, overrides: Partial<EditorDocument> = {}) {
  const text = markedText.replace(CURSOR, '');
  const cursorOffset = Math.max(0, markedText.indexOf(CURSOR));
  return createEditorState(
    { text, cursorOffset, byteCount: text.length, encodingName: 'utf-8', lineEndingLength: 1, ...overrides },
    host,
  );
}

function getMarkedText(state: EditorState) {
  const { head } = state.selection.main;
  return state.sliceDoc(0, head) + CURSOR + state.sliceDoc(head);
}

function typeText(state: EditorState, text: string) {
  return state.update(state.replaceSelection(text), { userEvent: 'input.type' }).state;
}

function runCommand(state: EditorState, command: StateCommand) {
  let newState = state;
  command({ state, dispatch: (transaction) => (newState = transaction.state) });
  return newState;
}

function listAllTokens(state: EditorState) {
  return Array.from({ length: state.doc.lines }, (_, index) => getLineTokens(state, state.doc.line(index + 1)));
}

beforeEach(() => jest.clearAllMocks());

describe('colouring', () => {
  it('knows that a line far from the start is inside a here-string', () => {
    const state = createState(`@'\n${'Get-Date\n'.repeat(20_000)}'@`);

    expect(getLineTokens(state, state.doc.line(20_000))).toEqual([{ kind: 'string', start: 0, end: 8 }]);
  });

  it('gives the same tokens after an edit as for a freshly opened text', () => {
    const sourceArbitrary = fc.string({ unit: fc.constantFrom('\n', '"', "'", '<#', '#>', '$a', '{', '}', 'if ') });
    fc.assert(
      fc.property(sourceArbitrary, sourceArbitrary, sourceArbitrary, (before, inserted, after) => {
        const state = createState(before + CURSOR + after);
        listAllTokens(state);

        const editedState = state.update(state.replaceSelection(inserted)).state;

        expect(listAllTokens(editedState)).toEqual(listAllTokens(createState(before + inserted + after)));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a new line', () => {
  it.each([
    ['is indented after an opening brace', 'if ($a) {▮', 'if ($a) {\n    ▮'],
    ['opens a block between braces', 'if ($a) {▮}', 'if ($a) {\n    ▮\n}'],
    ['keeps the indentation', '    Get-Date▮', '    Get-Date\n    ▮'],
    ['ignores a brace in a string', '"{"▮', '"{"\n▮'],
    ['is indented after else', '} else {▮', '} else {\n    ▮'],
    ['is indented once in a pipeline', 'a |\n    b |▮', 'a |\n    b |\n    ▮'],
    ['is indented after a pipe', 'a | # note▮', 'a | # note\n    ▮'],
    ['returns after a pipeline', 'a |\n    b▮', 'a |\n    b\n▮'],
    ['starts in column 0 in a here-string', '    $a = @"▮', '    $a = @"\n▮'],
    ['uses the tabs of the file', '\tif ($a) {▮', '\tif ($a) {\n\t\t▮'],
  ])('%s', (_, before, expected) => {
    expect(getMarkedText(runCommand(createState(before), insertNewlineAndIndent))).toBe(expected);
  });
});

it('aligns a typed closing brace with its opening line', () => {
  expect(getMarkedText(typeText(createState('if ($a) {\n    b\n    ▮'), '}'))).toBe('if ($a) {\n    b\n}▮');
});

it('leaves a closing brace in a here-string where it was typed', () => {
  expect(getMarkedText(typeText(createState("@'\n{\n    ▮"), '}'))).toBe("@'\n{\n    }▮");
});

it('matches brackets past those in strings and comments', () => {
  const text = '{ "}" # }\n}';

  expect(findMatchingBracket(createState(text), 0)).toBe(text.length - 1);
});

it('toggles a line comment', () => {
  expect(runCommand(createState('Get-Date▮'), toggleComment).doc.toString()).toBe('# Get-Date');
});

it.each([
  ['Get-Ser▮vice', 'Get-Service'],
  ['Get-Service | Sort-Object -Property ▮', 'Sort-Object'],
  ['Get-Item (Get-Location) ▮', 'Get-Item'],
  ['Get-Item `\n  -Path ▮', 'Get-Item'],
  ['Where-Object { $_.Size ▮', null],
  ['Get-Date\n▮', null],
])('finds the command at the cursor of %j', (markedText, expectedName) => {
  expect(getEditorStatus(createState(markedText)).commandName).toBe(expectedName);
});

describe('completion', () => {
  async function listCompletions(markedText: string) {
    const state = createState(markedText);
    const result = await createCompletionSource(host)(new CompletionContext(state, state.selection.main.head, false));
    return result?.options.map(({ label }) => label) ?? [];
  }

  it.each([
    ['cmdlets', 'Get-S▮', 'Get-Service'],
    ['the parameters of the current command', 'a | Stop -▮', '-OfStop'],
    ["the script's variables", '$größe = 1\n$g▮', '$größe'],
  ])('offers %s', async (_, markedText, expectedLabel) => {
    expect(await listCompletions(markedText)).toContain(expectedLabel);
  });

  it.each(['# Get-S▮', "'Get-S▮", 'Write-Output Get-S▮'])('offers nothing in %j', async (markedText) => {
    expect(await listCompletions(markedText)).toEqual([]);
  });
});

describe('the size limit', () => {
  it('counts the bytes of line endings and of the encoding', () => {
    const state = createState('▮', { encodingName: 'utf-16le', lineEndingLength: 2 });

    expect(getEditorStatus(typeText(state, 'a\n')).byteCount).toBe(6);
  });

  it('accepts the last byte', () => {
    expect(typeText(createState('a▮', { byteCount: MAX_SCRIPT_BYTES - 1 }), 'b').doc.toString()).toBe('ab');
  });

  it('keeps the selected text when its replacement is too large', () => {
    const state = createState('keep').update({ selection: { anchor: 0, head: 4 } }).state;

    expect(typeText(state, 'x'.repeat(MAX_SCRIPT_BYTES + 1)).doc.toString()).toBe('keep');
  });

  it('reports a refused edit', () => {
    typeText(createState('a▮', { byteCount: MAX_SCRIPT_BYTES - 1 }), 'ö');

    expect(host.sendRequest).toHaveBeenCalledWith('reportTooLarge');
  });
});
