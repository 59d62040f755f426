import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCA, createCert } from 'mkcert';
import { createTestDatabase } from './testDatabase.js';

const HOST = '127.0.0.1';

async function writeCertificate(directory) {
  const ca = await createCA({
    organization: 'Cassis test CA',
    countryCode: 'GB',
    state: 'Herefordshire',
    locality: 'Ledbury',
    validity: 1,
  });
  const { cert, key } = await createCert({ ca, domains: [HOST], validity: 1 });
  await writeFile(join(directory, 'cert.pem'), cert);
  await writeFile(join(directory, 'key.pem'), key);
  return ca.cert;
}

/** Creates a database, a certificate and the environment variables that name them. */
export async function createTestEnvironment() {
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'cassis-test-'));
  return {
    database,
    caCertificate: await writeCertificate(directory),
    variables: {
      DATABASE_URL: database.databaseUrl,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      SESSION_SECRET: randomBytes(32).toString('hex'),
      TLS_CERT_FILE: join(directory, 'cert.pem'),
      TLS_KEY_FILE: join(directory, 'key.pem'),
      HOST,
      PORT: '0',
    },
    dispose: async () => {
      await rm(directory, { recursive: true });
      await database.drop();
    },
  };
}
