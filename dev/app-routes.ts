import { readdirSync } from 'node:fs';
import { fromRoot } from './paths';

/** Every screen of the app, read from its route files, so that a new one cannot be left out of a walk. */
export const APP_ROUTES = readdirSync(fromRoot('frontend/app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .sort()
  .map((file) => ({
    path: `/${file.replace(/\(\w+\)\/|\/?index|\.tsx/g, '')}`,
    isSignedOut: file.startsWith('(auth)'),
  }));
