const { availableParallelism } = require('node:os');

/** A worker's server may take 20 connections, and PostgreSQL allows 100 unless told otherwise. */
const MOST_WORKERS = 4;

/** One more than the cores, since a test spends part of its time waiting on timers. */
module.exports = Math.min(availableParallelism() + 1, MOST_WORKERS);
