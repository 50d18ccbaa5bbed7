/** Gives a function that runs jobs one after another, whether or not earlier ones failed. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
