/** Settles as `promise` does, or rejects after `timeoutMs`. The work is not cancelled. */
export function withDeadline(promise, timeoutMs) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new Error(`The database did not respond within ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
