import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { getConnectionOptions } from '../../src/database/connectionOptions.js';

/**
 * Starts a TCP proxy to a test database. After `dropTraffic()` it keeps every
 * connection open and forwards nothing, as in a network partition.
 */
export async function startDatabaseProxy(testContext, databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(
    getConnectionOptions(databaseUrl),
  );
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = [];
  let isForwarding = true;

  function forwardData(source, destination) {
    sockets.push(source);
    source.on('data', chunk => isForwarding && destination.write(chunk));
    source.on('error', () => destination.destroy());
  }

  const proxy = createServer({ allowHalfOpen: true }, clientSocket => {
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    sockets.forEach(socket => socket.destroy());
    proxy.close();
  });

  const credentials = new URLSearchParams({ user, password: password ?? '' });
  return {
    databaseUrl: `postgres://127.0.0.1:${proxy.address().port}/${database}?${credentials}`,
    dropTraffic() {
      isForwarding = false;
    },
  };
}
