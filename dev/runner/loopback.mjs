import { once } from 'node:events';
import net from 'node:net';
import express from 'express';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Stops `httpServer` without waiting for its keep-alive connections. */
export const closeServer = httpServer => {
  httpServer.close();
  httpServer.closeAllConnections();
};

/** Serves `routers` over HTTP on the loopback interface. Port 0 is any free port. */
export const serveOnLoopback = async (routers, port = 0) => {
  const httpServer = express().use(routers).listen(port, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');
  return {
    url: `http://localhost:${httpServer.address().port}`,
    stop: () => closeServer(httpServer),
  };
};

/** Binds and releases `port` (0 for any free port), and returns its number. */
export const probePort = async port => {
  const server = net.createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
};
