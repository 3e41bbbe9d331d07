import { COMPANION_LIMITS } from '@remanso/core/companion';
import { expect, test, vi } from 'vitest';
import { Connection } from './connection';

test('a client that does not read what it is sent is dropped', () => {
  const socket = { on: vi.fn(), send: vi.fn(), terminate: vi.fn(), bufferedAmount: 0 };
  const connection = new Connection(socket);
  connection.send({ type: 'pong' });
  socket.bufferedAmount = COMPANION_LIMITS.bufferedBytes + 1;
  connection.send({ type: 'pong' });
  expect(socket.send).toHaveBeenCalledOnce();
  expect(socket.terminate).toHaveBeenCalledOnce();
});
