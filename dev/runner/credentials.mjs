import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCA, createCert } from 'mkcert';

const CA_VALIDITY_DAYS = 3650;
// iOS refuses a server certificate that is valid for more than 825 days.
const CERTIFICATE_VALIDITY_DAYS = 365;
const ANDROID_EMULATOR_HOST = '10.0.2.2';
const LOCAL_HOSTS = ['localhost', '127.0.0.1', ANDROID_EMULATOR_HOST];

const generateSecret = () => randomBytes(32).toString('hex');

const generateSecrets = async () => ({
  ca: await createCA({
    organization: 'Cassis development CA',
    countryCode: 'GB',
    state: 'Herefordshire',
    locality: 'Hereford',
    validity: CA_VALIDITY_DAYS,
  }),
  tokenSecret: generateSecret(),
  sessionSecret: generateSecret(),
});

/**
 * Creates the CA and the server's secrets in `directory` once, and issues a new
 * certificate for the local hosts and `host` on every call. Private files are
 * dotfiles, which the static file server of `react-native start` ignores.
 */
export const prepareCredentials = async (directory, host = 'localhost') => {
  const saveFile = async (fileName, content) => {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content, { mode: 0o600 });
    return filePath;
  };

  await mkdir(directory, { recursive: true });
  const secretsPath = path.join(directory, '.secrets.json');
  if (!existsSync(secretsPath)) {
    await saveFile('.secrets.json', JSON.stringify(await generateSecrets()));
  }
  const { ca, tokenSecret, sessionSecret } = JSON.parse(
    await readFile(secretsPath, 'utf8'),
  );
  await saveFile('ca.pem', ca.cert);
  const { cert, key } = await createCert({
    ca,
    domains: Array.from(new Set([host, ...LOCAL_HOSTS])),
    validity: CERTIFICATE_VALIDITY_DAYS,
  });

  return {
    caCertificate: ca.cert,
    serverSettings: {
      TLS_CERT_FILE: await saveFile('server.pem', cert),
      TLS_KEY_FILE: await saveFile('.server-key.pem', key),
      TOKEN_SECRET: tokenSecret,
      SESSION_SECRET: sessionSecret,
    },
  };
};
