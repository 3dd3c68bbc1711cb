import fc from 'fast-check';

import { fillMaskedValues, findMaskedValues, maskSecrets } from './maskSecrets';
import { quoteArgument } from './quoteArgument';

/** Each secret is marked as «secret». */
const COMMANDS_WITH_SECRETS = [
  'Set-User -Password «abc»',
  'Set-User -password:«abc» -Force',
  'Set-User -Password:«-abc»',
  "Set-User -Pass «'a b'»",
  'Set-User -NewPassword «"abc"»',
  'Set-User –Password «“a b”»',
  'Set-User -Password «"pa$$w0rd"»',
  'Set-User -Password «pa$$w0rd!»',
  'Set-User -Password «1234»; Get-Date',
  "Set-User -Password «'it''s'» | Out-Null",
  "Set-User -Password «'unclosed",
  'Set-User -Password `\n  «abc»',
  "Set-User -Password «@'\nabc\n'@»",
  "Set-User -Password («'ab'» + «'c'»)",
  'Connect-Api -Token «abc» -ApiKey «def» -ClientSecret «ghi»',
  'Invoke-Command { Set-User -Password «abc» }',
  '"Result: $(Set-User -Password «abc»)"',
  "ConvertTo-SecureString «'abc'» -AsPlainText -Force",
  'ConvertTo-SecureString -AsPlainText -Force -String «abc»',
  "$secure = «'abc'» | ConvertTo-SecureString -AsPlainText -Force",
  "New-LocalUser nina -Password (ConvertTo-SecureString «'abc'» -AsPlainText -Force)",
  "$password = «'abc'»",
  "[string]$adminPwd=«'abc'»",
  "$password = [string]«'abc'»",
  '$env:API_TOKEN = «"abc"»',
  "$user.Password = «'abc'»",
  "$headers['X-Api-Key'] = «'abc'»",
  "@{ User = 'nina'; Password = «'abc'» }",
  "@{ Authorization = «'Basic abc'» }",
  "if ($password -eq «'abc'») { 1 }",
  "$user.SetPassword(«'abc'»)",
  "[Net.NetworkCredential]::new('nina', «'abc'»)",
  "New-Object Net.NetworkCredential('nina', «'abc'»)",
  "New-Object Net.NetworkCredential -ArgumentList 'nina', «'abc'»",
  "[Environment]::SetEnvironmentVariable('API_TOKEN', «'abc'», 'User')",
  'Set-ItemProperty $key -Name DefaultPassword -Value «abc»',
  "[X509Certificate2]::new('site.pfx', «'abc'»)",
  "New-Object X509Certificate2('site.pfx', «'abc'»)",
  'manage-bde -unlock D: -rp «abc»',
  'signtool sign /f site.pfx /p «abc» setup.exe',
  'slmgr /ipk «abc»',
  'openssl pkcs12 -in site.pfx -passin pass:«abc»',
  'netsh wlan set profileparameter name=Office keyMaterial=«abc»',
  "Invoke-WebRequest 'https://example.com/backup?sv=1&sig=«abc»&sp=r'",
  `mysql -e "CREATE USER nina IDENTIFIED BY '«abc»'"`,
  'net user nina «abc»',
  'net.exe user /add nina «"a b"» /domain',
  'net use Z: \\\\files\\share «abc» /user:nina',
  'cmd /c net user nina «abc»',
  'cmdkey /add:files /user:nina /pass:«abc»',
  'sc.exe config app obj= nina password= «abc»',
  'schtasks /Create /RU nina /RP «abc»',
  'sqlcmd -U sa -P «abc»',
  'mysql -u root -p«abc.def»',
  'tool --password «abc» --api-key=«"a b"»',
  "Start-Process tool -ArgumentList '--token', «'abc'», '--verbose'",
  'curl -u «nina:abc» https://api.example',
  'echo «abc» | docker login --password-stdin',
  'git clone https://nina:«abc»@git.example/repo',
  "Invoke-Sqlcmd -ConnectionString 'Server=sql;Password=«a b&c»;Encrypt=true'",
  'Invoke-RestMethod "https://api.example/?token=«abc»&page=2"',
  'Invoke-RestMethod $uri -Body \'{"user":"nina","password":"«abc»"}\'',
  "curl -H 'Authorization: «Bearer abc»'",
  "pwsh -Command 'Set-User -Password «''a b''» -Force'",
  'cmd /c "net user nina «abc»"',
];

const removeMarks = (command: string) => command.replace(/[«»]/g, '');
const maskMarkedSecrets = (command: string) => command.replace(/«[^»]*»?/g, '****');

describe('maskSecrets', () => {
  it.each(COMMANDS_WITH_SECRETS)('masks %j', (command) => {
    expect(maskSecrets(removeMarks(command))).toBe(maskMarkedSecrets(command));
  });

  it.each([
    'Set-User -Password $secure',
    'Set-User -Password "$secure"',
    'Set-User -Password $credential.Password',
    "Set-User -Password (Read-Host 'Password' -AsSecureString)",
    '$credential.Password',
    "$password = Read-Host 'Password'",
    'Start-Service spooler -PassThru',
    'Start-Service -PassThru spooler',
    'Write-Output token',
    "Write-Output 'Use -Password here'",
    "Read-Host 'Enter password: '",
    'Set-ADUser nina -PasswordNeverExpires 1',
    'pwsh -ExecutionPolicy Bypass -File a.ps1',
    'Get-Content secret.txt | ConvertTo-SecureString',
    '@{ Authorization = "Bearer $token" }',
    'net user nina',
    '"Password=" + $password',
    'net user nina * /add',
    'net use Z: \\\\files\\share /persistent:yes',
    'docker run -p 8080:80 nginx',
    '"Server=sql;Password=$password"',
    'Get-ADUser nina | Select-Object Name, Password, Enabled',
  ])('leaves %j unchanged', (command) => {
    expect(maskSecrets(command)).toBe(command);
  });

  it('masks a command that is commented out', () => {
    expect(maskSecrets('Get-Date # net user nina abc')).toBe('Get-Date # net user nina ****');
  });

  it('masks any quoted value completely', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (value) => {
        expect(maskSecrets(`Set-User -Password ${quoteArgument(value)} -Force`)).toBe('Set-User -Password **** -Force');
      }),
      { seed: 1 },
    );
  });
});

describe('findMaskedValues', () => {
  it.each(COMMANDS_WITH_SECRETS)('finds every mask in %j', (command) => {
    expect(findMaskedValues(maskMarkedSecrets(command))).toHaveLength(command.split('«').length - 1);
  });

  it('labels a value with its parameter', () => {
    expect(findMaskedValues('Set-User -Password ****')).toEqual([{ start: 19, end: 23, label: '-Password' }]);
  });

  it.each(["Write-Host '****'", 'Get-Date # net user nina ****'])('finds no value in %j', (command) => {
    expect(findMaskedValues(command)).toEqual([]);
  });
});

describe('fillMaskedValues', () => {
  it.each([
    ['Set-User -Password ****', "Set-User -Password 'a''$b'"],
    ['$password = ****', "$password = 'a''$b'"],
    ["'Password=****;'", "'Password=a''$b;'"],
    ['"Password=****;"', '"Password=a\'`$b;"'],
    ['cmdkey /pass:****', "cmdkey /pass:'a''$b'"],
    ["iex 'Set-User -Password ****'", "iex 'Set-User -Password ''a''''$b'''"],
  ])('quotes the value for %j', (maskedCommand, expected) => {
    expect(fillMaskedValues(maskedCommand, ["a'$b"])).toBe(expected);
  });

  it('rejects fewer values than masks', () => {
    expect(() => fillMaskedValues('Set-User -Password ****', [])).toThrow(RangeError);
  });
});
