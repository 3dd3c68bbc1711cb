import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { HelpTopic } from '@/services/reference/HelpTopic';
import { stripMarkup } from '@/services/reference/page/html';
import { parseHelpFile } from '@/services/reference/parseHelpFile';
import { requireEnvironmentVariable } from '@test/support/reference/requireEnvironmentVariable';

/** What .NET's XML reader finds in a MAML file. */
interface ExpectedMaml {
  file: string;
  wellFormed: boolean;
  error: string | null;
  commands: {
    name: string;
    parameters: string[];
    syntaxParameters: string[];
    exampleCount: number;
    exampleWithCodeCount: number;
    relatedLinks: string[];
  }[];
  providers: {
    name: string;
    taskCount: number;
    exampleCount: number;
    dynamicParameters: string[];
    relatedLinks: string[];
  }[];
}

const DIRECTORY = requireEnvironmentVariable('HELP_FILES_DIRECTORY');

function listFiles(subdirectory: string) {
  return readdirSync(path.join(DIRECTORY, subdirectory));
}

function readJson<Value>(subdirectory: string, fileName: string) {
  return JSON.parse(readFileSync(path.join(DIRECTORY, subdirectory, fileName), 'utf8')) as Value;
}

function parseFile(subdirectory: string, fileName: string) {
  return parseHelpFile(fileName, readFileSync(path.join(DIRECTORY, subdirectory, fileName)));
}

function listMatches(topic: HelpTopic | undefined, sectionId: string, pattern: RegExp) {
  const sectionHtml = new RegExp(`<section id="${sectionId}">.*?</section>`, 's').exec(topic?.html ?? '')?.[0] ?? '';
  return [...sectionHtml.matchAll(pattern)].map(([, html = '']) => stripMarkup(html));
}

const listParameterNames = (topic?: HelpTopic) => listMatches(topic, 'parameters', /<b>-(.*?)<\/b>/g);
const listLinkTexts = (topic?: HelpTopic) => listMatches(topic, 'related-links', /<a .*?>(.*?)<\/a>/g);

const expectedResults = listFiles('maml')
  .filter((fileName) => fileName.endsWith('.expected.json'))
  .map((fileName) => readJson<ExpectedMaml>('maml', fileName));

describe.each(expectedResults.filter(({ wellFormed, commands }) => wellFormed && commands.length > 0))(
  '$file',
  ({ file, commands }) => {
    let topics: HelpTopic[];
    beforeAll(() => {
      topics = parseFile('maml', file);
    });

    it('has the expected commands', () => {
      expect(topics.map(({ name }) => name)).toEqual(commands.map(({ name }) => name));
    });

    it('has the parameters of both sections', () => {
      expect(topics.map(listParameterNames)).toEqual(
        commands.map((command) => [...new Set([...command.parameters, ...command.syntaxParameters])]),
      );
    });

    it('has every example', () => {
      expect(topics.map((topic) => Number(listMatches(topic, 'examples', /class="count">(\d+)/g)[0] ?? 0))).toEqual(
        commands.map(({ exampleCount }) => exampleCount),
      );
    });

    it('has code for every example that has some', () => {
      const countSamples = (index: number) => listMatches(topics[index], 'examples', /class="sample"/g).length;

      expect(commands.filter(({ exampleWithCodeCount }, index) => countSamples(index) < exampleWithCodeCount)).toEqual(
        [],
      );
    });

    it('has every named related link', () => {
      const missingLinks = commands.flatMap(({ relatedLinks }, index) =>
        relatedLinks
          .map((text) => text.replace(/:$/, ''))
          .filter((text) => !/^(?:online version)?$/i.test(text) && !listLinkTexts(topics[index]).includes(text)),
      );

      expect(missingLinks).toEqual([]);
    });
  },
);

it.each(expectedResults.filter(({ providers }) => providers.length > 0))(
  '$file has the expected providers',
  ({ file, providers }) => {
    const summaries = parseFile('maml', file).map((topic) => ({
      name: topic.name,
      taskCount: listMatches(topic, 'tasks', /<h3>/g).length,
      exampleCount: listMatches(topic, 'tasks', /<h4>/g).length,
      dynamicParameters: listParameterNames(topic),
      relatedLinks: listLinkTexts(topic),
    }));

    expect(summaries).toEqual(providers);
  },
);

it.each(expectedResults.filter(({ wellFormed }) => !wellFormed))(
  '$file is invalid with its cause',
  ({ file, error }) => {
    const expectedCause = error?.includes('encoding')
      ? 'not valid UTF-8'
      : `${/Line \d+/.exec(error ?? '')?.[0]}, column`;

    expect(() => parseFile('maml', file)).toThrow(expectedCause);
  },
);

it.each(
  expectedResults.filter(
    ({ wellFormed, commands, providers }) => wellFormed && commands.length + providers.length === 0,
  ),
)('$file is reported as having no commands', ({ file }) => {
  expect(() => parseFile('maml', file)).toThrow('describes no commands');
});

describe.each(listFiles('about'))('%s', (fileName) => {
  it('is one about topic, named after the file', () => {
    expect(parseFile('about', fileName)).toMatchObject([{ kind: 'about', name: fileName.replace('.help.txt', '') }]);
  });

  it('has a synopsis', () => {
    expect(parseFile('about', fileName)[0]?.synopsis).not.toBe('');
  });
});

describe('alias files', () => {
  type Alias = { name: string; definition: string };
  const fileNames = listFiles('aliases').filter((fileName) => !fileName.endsWith('.json'));
  const readAliases = (fileName: string) =>
    new Map(parseFile('aliases', fileName).map(({ name, aliasTarget }) => [name, aliasTarget]));
  const readExpectedAliases = (fileName: string) =>
    new Map(readJson<Alias[]>('aliases', fileName).map(({ name, definition }) => [name, definition]));

  it.each(fileNames.filter((fileName) => !fileName.startsWith('custom')))(
    '%s has the aliases of PowerShell on Linux',
    (fileName) => {
      expect(readAliases(fileName)).toEqual(readExpectedAliases('pwsh-7.6-linux-aliases.json'));
    },
  );

  it.each(['custom-export-alias.csv', 'custom-export-alias-script.ps1'])('%s has the custom aliases', (fileName) => {
    expect(readAliases(fileName)).toEqual(readExpectedAliases('custom.expected.json'));
  });

  it.each(['custom-export-alias.csv', 'custom-export-alias-script.ps1'])(
    '%s keeps the quotes in a description',
    (fileName) => {
      expect(parseFile('aliases', fileName)[0]?.searchText).toContain('Editor, with "tabs"');
    },
  );

  it('custom-get-alias.txt has the targets as Get-Alias resolved and cut them', () => {
    const expectedAliases = readExpectedAliases('custom.expected.json')
      .set('ll', 'Get-ChildItem')
      .set('Get-ServerInventoryReportForAllSites', 'Microsoft…');

    expect(readAliases('custom-get-alias.txt')).toEqual(expectedAliases);
  });

  it('custom-appended.csv has the aliases of both exports', () => {
    const expectedAliases = [...readExpectedAliases('custom.expected.json')];
    const aliases = [...readAliases('custom-appended.csv')];

    expect(aliases).toHaveLength(2);
    expect(expectedAliases).toEqual(expect.arrayContaining(aliases));
  });
});
