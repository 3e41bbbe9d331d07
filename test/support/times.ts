/** Runs `work` that many times at once. */
export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
