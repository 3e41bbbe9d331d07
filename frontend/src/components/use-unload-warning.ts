/** A phone gives no chance to ask before the app is closed. A browser does: see the `.web` file. */
export const useUnloadWarning: (when: boolean) => void = () => {};
