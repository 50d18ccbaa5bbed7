/** Gives a function that runs jobs in order of arrival, at most `lanes` at a time. */
export function createLimiter(lanes) {
  const waiting = [];
  let free = lanes;
  return async (job) => {
    if (free > 0) free -= 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await job();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else free += 1;
    }
  };
}
