module.exports = async () => {
  await import('tsx/esm');
  await (await import('./databases.ts')).setup();
};
