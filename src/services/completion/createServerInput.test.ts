import { createServerInput } from './createServerInput';

function getSentText(text: string) {
  return createServerInput({ text, cursorIndex: text.length })?.text;
}

it.each([
  'Connect-Thing -Password hunt',
  "Connect-Thing -Password 'hunter tw",
  "$token = 'hunt",
  'ConvertTo-SecureString hunt',
  'net user admin hunt',
  "'hunt",
  'Get-Date # hunt',
  'Get-ChildItem \\\\files\\sh',
])('sends nothing for %s', (text) => {
  expect(getSentText(text)).toBeUndefined();
});

it.each([
  ['Connect-Thing -Password hunter2 -Fo', 'Connect-Thing -Password 0000000 -Fo'],
  ["'hunter2' | ConvertTo-Se", "'0000000' | ConvertTo-Se"],
  ['<# hunter2 #> Get-', '<#000000000#> Get-'],
])('overwrites the possible secret in %s', (text, expected) => {
  expect(getSentText(text)).toBe(expected);
});

it('sends the quoted argument that is being completed', () => {
  expect(getSentText("Get-Item 'C:\\Program F")).toBe("Get-Item 'C:\\Program F");
});
