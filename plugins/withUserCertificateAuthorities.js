const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

/** The sign-in, API and download hosts of OneDrive and Dropbox, with their subdomains. */
const CLOUD_DOMAINS = [
  '1drv.com',
  'dropbox.com',
  'dropboxapi.com',
  'dropboxusercontent.com',
  'graph.microsoft.com',
  'live.com',
  'livefilestore.com',
  'microsoftonline.com',
  'microsoftpersonalcontent.com',
  'onedrive.com',
  'sharepoint.com',
];

/** Android ignores `usesCleartextTraffic` once this file exists, and debug builds load from Metro over HTTP. */
const IS_CLEARTEXT_PERMITTED_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

/** @param {boolean} isCleartextPermitted */
function renderConfiguration(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="false">
${CLOUD_DOMAINS.map((domain) => `    <domain includeSubdomains="true">${domain}</domain>`).join('\n')}
    <trust-anchors>
      <certificates src="system" />
    </trust-anchors>
  </domain-config>
</network-security-config>
`;
}

/**
 * Makes Android trust a certificate authority that the user installed, as a gateway with an enterprise certificate
 * needs. Gateway hosts are not known at build time, so this is the default and the cloud providers are the exception.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withUserCertificateAuthorities(config) {
  const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (projectConfig) => {
      for (const [sourceSet, isCleartextPermitted] of Object.entries(IS_CLEARTEXT_PERMITTED_BY_SOURCE_SET)) {
        const directory = path.join(projectConfig.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), renderConfiguration(isCleartextPermitted));
      }
      return projectConfig;
    },
  ]);
};
