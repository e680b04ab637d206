import fc from 'fast-check';

// One seed for every property test, so that a run repeats. Set SEED to try others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1990) });
