import { OutputDecoder } from './OutputDecoder';

const TAG = '<tag>';
const createRecord = (content: string) => `${TAG}${content}${TAG}\n`;

function createDecoder() {
  const events: string[] = [];
  const decoder = new OutputDecoder(TAG, {
    onText: (text) => events.push(text),
    onRecord: (kind, payload) => events.push(`[${kind} ${payload}]`),
  });
  return { decoder, events };
}

describe('OutputDecoder', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('separates text from records', () => {
    const { decoder, events } = createDecoder();

    decoder.readText(`a\n${createRecord('warning:b: c')}\nd\n`);

    expect(events).toEqual(['a\n', '[warning b: c]', '\nd\n']);
  });

  it('joins a record that spans two messages', () => {
    const { decoder, events } = createDecoder();

    decoder.readText(`${TAG}error:first\n`);
    decoder.readText(`second${TAG}\n`);

    expect(events).toEqual(['[error first\nsecond]']);
  });

  it('applies a deferred record at its marker', () => {
    const { decoder, events } = createDecoder();

    decoder.readText(`${createRecord('deferred:warning:w')}row\n${createRecord('marker:')}`);

    expect(events).toEqual(['row\n', '[warning w]']);
  });

  it('releases a deferred record whose marker is late', () => {
    const { decoder, events } = createDecoder();
    decoder.readText(createRecord('deferred:warning:w'));

    jest.runAllTimers();

    expect(events).toEqual(['[warning w]']);
  });

  it('does not apply a later record at the marker of a released one', () => {
    const { decoder, events } = createDecoder();
    decoder.readText(createRecord('deferred:warning:1'));
    decoder.releaseDeferredRecords();

    decoder.readText(`${createRecord('deferred:warning:2')}${createRecord('marker:')}row\n${createRecord('marker:')}`);

    expect(events).toEqual(['[warning 1]', 'row\n', '[warning 2]']);
  });
});
