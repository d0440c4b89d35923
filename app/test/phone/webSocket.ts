// React Native's own WebSocket, over a stand-in for the native module beneath it.
import {once, type EventEmitter} from 'node:events';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {hasSignal} from './signal';

type NodeSocket = EventEmitter & {send(text: string): void; terminate(): void};

const sockets = new Map<number, NodeSocket>();

Object.assign(NativeModules.WebSocketModule, {
  connect: jest.fn((url: string, _protocols: unknown, _options: unknown, id: number) => {
    const emit = (event: string, details = {}) => DeviceEventEmitter.emit(event, {id, ...details});
    // Both systems send the server's own address as the origin.
    const socket: NodeSocket = new (require('ws'))(url, {origin: new URL(url).origin.replace('ws', 'http')});
    sockets.set(id, socket);
    socket.on('open', () => emit('websocketOpen'));
    socket.on('message', data => emit('websocketMessage', {type: 'text', data: String(data)}));
    socket.on('error', ({message}) => emit('websocketFailed', {message}));
    socket.on('close', code => {
      sockets.delete(id);
      emit('websocketClosed', {code});
    });
    if (!hasSignal()) socket.terminate();
  }),
  send: (text: string, id: number) => sockets.get(id)?.send(text),
  close: (_code: number, _reason: string, id: number) => sockets.get(id)?.terminate(),
});

export async function cutSockets() {
  for (const socket of [...sockets.values()]) {
    socket.terminate();
    await once(socket, 'close');
  }
}

globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
Object.defineProperty(globalThis, 'navigator', {value: {product: 'ReactNative'}, configurable: true});
