import { API_URL } from './addresses';

// An Engine.IO message (4) that holds a Socket.IO acknowledgement (3).
const ACKNOWLEDGEMENT_PREFIX = '43';

/** Controls a page's HTTP and socket traffic to the API. Pass `attach` to openApp. */
export function createApiProxy() {
  const sockets = [];
  let stalledSocket = null;
  let isReachable = true;
  let shouldDropAcknowledgement = false;
  let sendCount = 0;

  function handleSocket(clientSocket) {
    if (!isReachable) {
      stalledSocket = clientSocket;
      return;
    }
    const serverSocket = clientSocket.connectToServer();
    sockets.push(clientSocket, serverSocket);
    clientSocket.onMessage(packet => {
      sendCount += Number(packet.includes('"message:send"'));
      serverSocket.send(packet);
    });
    serverSocket.onMessage(packet => {
      if (!shouldDropAcknowledgement) {
        clientSocket.send(packet);
      } else if (packet.startsWith(ACKNOWLEDGEMENT_PREFIX)) {
        shouldDropAcknowledgement = false;
        disconnect();
      }
    });
  }

  async function attach(page) {
    await page.route(`${API_URL}/**`, route =>
      isReachable ? route.fallback() : route.abort(),
    );
    await page.routeWebSocket(/socket\.io/, handleSocket);
  }

  async function disconnect() {
    isReachable = false;
    await Promise.all(sockets.splice(0).map(socket => socket.close()));
  }

  function reconnect() {
    isReachable = true;
    if (stalledSocket !== null) {
      handleSocket(stalledSocket);
      stalledSocket = null;
    }
  }

  return {
    attach,
    disconnect,
    reconnect,
    /** The server handles the next event, but the connection drops before any answer arrives. */
    dropNextAcknowledgement: () => (shouldDropAcknowledgement = true),
    getSendCount: () => sendCount,
  };
}
