// Preloaded into a production entry with `--import`. On SIGUSR2, it causes the event that CRASH_EVENT names.
process.on('SIGUSR2', () => {
  const error = Object.assign(new Error('marek@example.com was refused'), { detail: 'Marek Sowa' });
  if (process.env.CRASH_EVENT === 'uncaughtException') {
    throw error;
  }
  void Promise.reject(error);
});
