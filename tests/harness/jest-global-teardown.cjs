module.exports = async () => (await import('./databases.ts')).teardown();
