import { BODY_AREAS } from '../content';
import type { BiodecodingEntry } from '../contracts/content';
import { arms } from './body-signals/arms';
import { back } from './body-signals/back';
import { belly } from './body-signals/belly';
import { chest } from './body-signals/chest';
import { face } from './body-signals/face';
import { head } from './body-signals/head';
import { legs } from './body-signals/legs';
import { neck } from './body-signals/neck';
import { skin } from './body-signals/skin';
import { whole } from './body-signals/whole';
import { worded } from './wording';

const SIGNALS = { head, face, neck, chest, belly, back, arms, legs, skin, whole };

/** Everyday signals only. A theme is offered as an image to think with, never as a cause or as anyone's fault. */
export const STARTER_BIODECODING: BiodecodingEntry[] = BODY_AREAS.flatMap((bodyArea) =>
  SIGNALS[bodyArea].map(({ id, signal, theme, questions }) => ({
    id,
    bodyArea,
    signal: worded(signal),
    theme: worded(theme),
    questions: questions.map(worded),
  })),
);
