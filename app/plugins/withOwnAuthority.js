const {X509Certificate} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {AndroidConfig, withAndroidManifest, withDangerousMod} = require('expo/config-plugins');

// This file overrules the manifest, so debug builds need their own leave to reach Metro over plain HTTP.
const CLEARTEXT = {main: false, debug: true, debugOptimized: true};

const securityConfig = cleartext => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/own_authority" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

function writeResource(project, variant, name, text) {
  const file = path.join(project, 'app/src', variant, 'res', name);
  fs.mkdirSync(path.dirname(file), {recursive: true});
  fs.writeFileSync(file, text);
}

/** An Android app ignores the authorities that its user installed, so the business's own has to be built in. */
module.exports = (config, {file}) => {
  if (!file) return config;
  // Parsed and not copied, so that a private key in the same file is never handed out.
  const authority = new X509Certificate(fs.readFileSync(file));
  if (!authority.ca && authority.subject !== authority.issuer) {
    throw new Error(`${file} is a server's certificate. Give that of the authority which signed it.`);
  }
  const withResources = withDangerousMod(config, [
    'android',
    mod => {
      const project = mod.modRequest.platformProjectRoot;
      writeResource(project, 'main', 'raw/own_authority.pem', authority.toString());
      for (const [variant, cleartext] of Object.entries(CLEARTEXT)) {
        writeResource(project, variant, 'xml/network_security_config.xml', securityConfig(cleartext));
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withResources, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
};
