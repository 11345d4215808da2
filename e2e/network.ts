const networks = new WeakMap();

/** Playwright's own switch leaves an open socket open, so every socket is passed through here. */
export async function controlNetwork(context) {
  const network = { offline: false, sockets: [] };
  networks.set(context, network);
  await context.routeWebSocket(/\/ws$/, (socket) => {
    if (network.offline) return socket.close();
    network.sockets.push(socket, socket.connectToServer());
  });
}

/** Airplane mode, for every tab of the page's browser. */
export async function setOffline(page, offline) {
  const network = networks.get(page.context());
  network.offline = offline;
  await page.context().setOffline(offline);
  if (offline) await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
}
