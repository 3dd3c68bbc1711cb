import { setUpSharedSession } from './setUpSharedSession';

const SECRET = 'pä§s 😀 ';
const REVEAL = 'ConvertFrom-SecureString -AsPlainText';

describe.each(['7.6', '7.5'] as const)('prompts of PowerShell %s', (powerShellVersion) => {
  const shared = setUpSharedSession({ powerShellVersion });

  async function answerFields(command: string, values: string[] | null) {
    const pendingResult = shared.recorder.run(command);
    const prompt = await shared.recorder.waitForPrompt('fields');
    prompt.respond(values);
    return { fields: prompt.fields, ...(await pendingResult) };
  }

  it('answers Read-Host', async () => {
    const result = await answerFields('Read-Host Name', ['Nina']);

    expect(result).toMatchObject({ fields: [{ label: 'Name', isSecret: false }], lines: ['Nina'] });
  });

  it.each(['', 'PIN'])('answers Read-Host %s -AsSecureString in a masked field', async (label) => {
    const result = await answerFields(`Read-Host ${label} -AsSecureString | ${REVEAL}`, [SECRET]);

    expect(result).toMatchObject({ fields: [{ isSecret: true }], lines: [SECRET] });
  });

  it('answers Get-Credential', async () => {
    const command = `$credential = Get-Credential nina; $credential.UserName; $credential.Password | ${REVEAL}`;

    const result = await answerFields(command, ['CORP\\nina', SECRET]);

    expect(result).toMatchObject({
      fields: [{ initialValue: 'nina' }, { isSecret: true }],
      lines: ['CORP\\nina', SECRET],
    });
  });

  it('asks for missing mandatory parameters by type', async () => {
    const command = `& {
      param([Parameter(Mandatory)] [int[]] $Id, [Parameter(Mandatory)] [bool] $Force)
      ($Id | Measure-Object -Sum).Sum; $Force
    }`;

    const result = await answerFields(command, ['1\n2', 'false']);

    expect(result).toMatchObject({
      fields: [{ label: 'Id', isList: true }, { label: 'Force' }],
      lines: ['3', 'False'],
    });
  });

  it('follows the answer to -Confirm', async () => {
    const pendingResult = shared.recorder.run('Set-Variable confirmed 1 -Confirm; Test-Path variable:confirmed');
    const prompt = await shared.recorder.waitForPrompt('choice');

    prompt.respond(prompt.choices.findIndex(({ label }) => label === 'No'));

    expect((await pendingResult).lines).toEqual(['False']);
  });

  it('cancels the command when its prompt is cancelled', async () => {
    expect(await answerFields('Get-Credential; "after"', null)).toMatchObject({ status: 'cancelled', lines: [] });
  });

  it('withdraws the prompt on Stop', async () => {
    const pendingResult = shared.recorder.run('Read-Host Name');
    await shared.recorder.waitForPrompt('fields');

    shared.recorder.session.interrupt();
    await pendingResult;

    expect(shared.recorder.prompt).toBeNull();
  });

  it('fails a call that needs a terminal instead of hanging', async () => {
    expect((await shared.recorder.run('$Host.UI.RawUI.ReadKey()')).errorText).toContain('This needs a terminal');
  });

  it('binds a secure string to a script parameter', async () => {
    const body = `param([securestring] $Token) $Token | ${REVEAL}`;

    const result = await shared.recorder.runScript(body, { Token: { kind: 'secureString', value: SECRET } });

    expect(result.lines).toEqual([SECRET]);
  });
});
