import type { Language } from '@remanso/core/languages';
import type { Biometrics } from './ports/biometrics';
import type { Files } from './ports/files';
import type { Identity } from './ports/identity';
import type { Notifier } from './ports/notifier';
import type { OpenSocket } from './ports/socket';
import type { SecretStore, Storage } from './ports/storage';

/** Everything the app needs from the device it runs on. `platform/` holds the real adapters. */
export interface Services {
  /** The server's address. Throws when it is missing or unsafe. */
  apiUrl(): string;
  secrets: SecretStore;
  storage: Storage;
  openSocket: OpenSocket;
  files: Files;
  biometrics: Biometrics;
  notifier: Notifier;
  identity: Identity;
  /** Cryptographically strong. */
  randomBytes(length: number): Uint8Array;
  /** Opens a web, phone or message link outside the app. Rejects when nothing can open it. */
  openLink(url: string): Promise<void>;
  loadFonts(language: Language): Promise<void>;
  /** Calls back when the server is worth trying again: the app came forward, or the network changed. */
  onWake(listener: () => void): () => void;
}

let provided: Services | undefined;

export function provideServices(adapters: Services) {
  provided = adapters;
}

export function services(): Services {
  if (!provided) throw new Error('startApp() has not been called.');
  return provided;
}
