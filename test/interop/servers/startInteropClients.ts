import { createFuxaClient, startFuxa } from './fuxa';
import type { InteropClient } from './InteropClient';
import { startNodeRed } from './nodeRed';
import { createDashboard1Client, createDashboard2Client } from './nodeRedDashboards';
import { createEditorClient } from './nodeRedEditor';

/** Starts one server process for each client, so that no two clients share an origin or a submission count. */
export async function startInteropClients(): Promise<{ clients: InteropClient[]; close: () => Promise<void> }> {
  const servers = {
    fuxa: startFuxa(),
    guestFuxa: startFuxa(),
    editor: startNodeRed('editor'),
    dashboard2: startNodeRed('dashboard2'),
    dashboard1: startNodeRed('dashboard1'),
  };

  async function closeServers(): Promise<void> {
    await Promise.all(Object.values(servers).map((server) => server.close()));
  }

  try {
    const clients = await Promise.all([
      createFuxaClient(servers.fuxa, 'login_on_start'),
      createFuxaClient(servers.guestFuxa, 'guest'),
      createEditorClient(servers.editor),
      createDashboard2Client(servers.dashboard2),
      createDashboard1Client(servers.dashboard1),
    ]);
    return { clients, close: closeServers };
  } catch (error) {
    await closeServers();
    throw error;
  }
}
