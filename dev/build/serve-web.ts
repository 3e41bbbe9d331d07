import sirv from 'sirv';
import { listen } from '../listen';

/** Serves an exported web app as a static host would. */
export const serveWeb = (folder: string) => listen(sirv(folder, { single: true, etag: true, dev: true }));
