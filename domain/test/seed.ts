import fc from 'fast-check';

// One fixed seed keeps runs repeatable. Set TEST_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270106) });
