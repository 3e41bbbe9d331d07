const SLICE_MS = 25;

/** For long loops. Awaiting the result in each round lets the screen draw and answer taps every few frames. */
export function createPacer() {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
