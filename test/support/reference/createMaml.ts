const NAMESPACES =
  'xmlns:maml="http://schemas.microsoft.com/maml/2004/10" ' +
  'xmlns:command="http://schemas.microsoft.com/maml/dev/command/2004/10" ' +
  'xmlns:dev="http://schemas.microsoft.com/maml/dev/2004/10"';

/** `synopsis` and `content` are XML. */
export function createMamlCommand({
  name = 'Get-Widget',
  synopsis = 'Gets the widgets in a warehouse.',
  content = '',
} = {}) {
  return `<command:command ${NAMESPACES}>
  <command:details>
    <command:name>${name}</command:name>
    <maml:description><maml:para>${synopsis}</maml:para></maml:description>
  </command:details>
  ${content}
</command:command>`;
}

export function createMaml(...commands: string[]) {
  return `<?xml version="1.0" encoding="utf-8"?>\n<helpItems xmlns="http://msh">\n${commands.join('\n')}\n</helpItems>\n`;
}

export const WIDGET_MAML = createMaml(
  createMamlCommand({
    content: `<maml:description><maml:para>Reads the stock list. Use \`Get-Widget\` before a stocktake.</maml:para></maml:description>
  <command:syntax>
    <command:syntaxItem>
      <maml:name>Get-Widget</maml:name>
      <command:parameter required="true" position="1" aliases="Sku">
        <maml:name>Name</maml:name>
        <maml:description><maml:para>The widget's name. Wildcards are permitted.</maml:para></maml:description>
        <command:parameterValue>String</command:parameterValue>
      </command:parameter>
    </command:syntaxItem>
  </command:syntax>
  <command:examples>
    <command:example>
      <maml:title>------ Example 1: Find a widget ------</maml:title>
      <dev:code>PS C:\\&gt; Get-Widget -Name 'bolt*'</dev:code>
    </command:example>
  </command:examples>
  <command:relatedLinks>
    <maml:navigationLink><maml:linkText>Set-Widget</maml:linkText></maml:navigationLink>
    <maml:navigationLink><maml:linkText>Get-Service</maml:linkText></maml:navigationLink>
  </command:relatedLinks>`,
  }),
);

export const MALFORMED_MAML =
  '<helpItems>\n  <command:command>\n    <maml:para>Never closed\n  </command:command>\n</helpItems>\n';
