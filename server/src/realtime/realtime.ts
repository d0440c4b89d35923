import type {FastifyInstance} from 'fastify';
import {type DefaultEventsMap, Server} from 'socket.io';
import type {Audience, Emission, Runtime} from '../context';
import {inBatches} from '../db';
import {bearerToken} from '../http/access';
import {liveSessions, resumeSession, type Session} from '../modules/accounts';
import {wordNotification} from '../modules/notifications';

type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, {session: Session}>;

// The console and other servers end sign-ins too, so the database is asked.
const SESSION_CHECK_MS = 2000;

const roomsOf = ({managers, partyId, userIds = []}: Audience): string[] => [
  ...(managers ? ['managers'] : []),
  ...(partyId ? [`party:${partyId}`] : []),
  ...userIds.filter(id => id !== null).map(id => `user:${id}`),
];

function admitSignedIn(io: SocketServer, app: FastifyInstance, {store, clock}: Runtime): void {
  io.use(async (socket, next) => {
    const token: unknown = socket.handshake.auth.token ?? bearerToken(socket.handshake.headers.authorization);
    try {
      const session = typeof token === 'string' ? await resumeSession(store.db, token, clock()) : null;
      if (!session) return next(new Error('not_signed_in'));
      socket.data.session = session;
      next();
    } catch (error) {
      app.log.error(error, 'could not check a socket');
      // Unlike a refusal, a dropped connection is tried again by the client.
      socket.conn.close();
    }
  });
  io.on('connection', socket => {
    const {id, role, partyId} = socket.data.session.user;
    void socket.join(roomsOf({managers: role === 'manager', partyId, userIds: [id]}));
  });
}

const dropEndedSessions = (io: SocketServer, {store, clock}: Runtime) =>
  inBatches([...io.sockets.sockets.values()], async sockets => {
    const ids = sockets.map(socket => socket.data.session.id);
    const rows = await liveSessions(store.db, clock()).select('sessions.id').where('sessions.id', 'in', ids).execute();
    const live = new Set(rows.map(row => row.id));
    for (const socket of sockets) if (!live.has(socket.data.session.id)) socket.disconnect(true);
  });

/** Sends an event to those of its audience who are connected to this server. */
function deliver(io: SocketServer, {to, event, payload}: Emission): void {
  const rooms = roomsOf(to).filter(room => io.sockets.adapter.rooms.has(room));
  // socket.io takes no rooms to mean everyone.
  if (rooms.length === 0) return;
  io.local
    .to(rooms)
    .emit(event, event === 'notification.created' ? wordNotification(payload.row, payload.locale) : payload);
}

/** Serves the socket beside the API until the app closes, and returns the function that publishes to it. */
export async function attachRealtime(app: FastifyInstance, runtime: Runtime): Promise<Runtime['publish']> {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 10_000,
    maxHttpBufferSize: 4096,
  });
  const {location} = runtime.store;
  const relay =
    location.kind === 'postgres'
      ? (await import('./relay')).relayBetweenServers(io, location.url, app.log, each => deliver(io, each))
      : undefined;
  admitSignedIn(io, app, runtime);

  const timer = setInterval(
    () => dropEndedSessions(io, runtime).catch(error => app.log.error(error, 'could not check the sockets')),
    SESSION_CHECK_MS,
  );
  app.addHook('preClose', async () => {
    clearInterval(timer);
    // Closing the connections, and not the sockets, lets clients reconnect by themselves.
    io.engine.close();
  });
  app.addHook('onClose', async () => relay?.close());

  return emission => {
    deliver(io, emission);
    relay?.send(emission);
  };
}
