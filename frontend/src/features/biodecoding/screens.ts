// The routes share one download, which keeps the parts they have in common out of the first one.
export { AreaScreen } from './area-screen';
export { BiodecodingScreen } from './biodecoding-screen';
export { SignalScreen } from './signal-screen';
