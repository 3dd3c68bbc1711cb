import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ConfigPlugin, ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';

interface TrustConfiguration {
  cleartextTrafficPermitted: string;
  domain?: { '#text': string }[];
  'trust-anchors': { certificates: object };
}

const withUserCertificateAuthorities = jest.requireActual<ConfigPlugin>('./withUserCertificateAuthorities');

async function generateConfiguration(sourceSet: string) {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'poshdeck-plugin-'));
  const config: ExportedConfig = withUserCertificateAuthorities({ name: 'Poshdeck', slug: 'poshdeck' });
  await config.mods?.android?.dangerous?.({
    ...config,
    modRequest: { platformProjectRoot },
  } as ExportedConfigWithProps);
  const xml = readFileSync(path.join(platformProjectRoot, 'app/src', sourceSet, 'res/xml/network_security_config.xml'));
  rmSync(platformProjectRoot, { recursive: true });
  const document = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml.toString()) as {
    'network-security-config': Record<'base-config' | 'domain-config', TrustConfiguration>;
  };
  return document['network-security-config'];
}

describe('withUserCertificateAuthorities', () => {
  it('trusts user authorities by default', async () => {
    const { 'base-config': base } = await generateConfiguration('main');

    expect(base['trust-anchors'].certificates).toEqual([{ src: 'system' }, { src: 'user' }]);
  });

  it('keeps the cloud providers on system authorities', async () => {
    const { 'domain-config': cloud } = await generateConfiguration('main');

    expect(cloud['trust-anchors'].certificates).toEqual({ src: 'system' });
    expect(cloud.domain?.map((domain) => domain['#text'])).toEqual(
      expect.arrayContaining(['dropboxapi.com', 'graph.microsoft.com', 'microsoftonline.com']),
    );
  });

  it.each([
    ['main', 'false'],
    ['debug', 'true'],
  ])('sets cleartextTrafficPermitted of the source set %s to %s', async (sourceSet, expected) => {
    const { 'base-config': base } = await generateConfiguration(sourceSet);

    expect(base.cleartextTrafficPermitted).toBe(expected);
  });
});
