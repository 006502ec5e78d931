import fc from 'fast-check';

fc.configureGlobal({ seed: 20141203, numRuns: 100 });
