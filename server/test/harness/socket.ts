import {io, type ManagerOptions, type SocketOptions} from 'socket.io-client';

/** Connects as the app does, and keeps every event that arrives. Rejects when the server refuses. */
export async function listen(url: string, token: unknown, options: Partial<ManagerOptions & SocketOptions> = {}) {
  const socket = io(url, {transports: ['websocket'], auth: {token}, reconnection: false, forceNew: true, ...options});
  const events: {event: string; payload: Record<string, unknown>}[] = [];
  socket.onAny((event, payload) => events.push({event, payload}));
  const closed = new Promise<string>(resolve => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {events, closed, socket};
}
