/** fast-check parameters of the fuzz suites. CI lowers FUZZ_RUN_COUNT to take a quick sample. */
export const FUZZ_PARAMETERS = { seed: 20_270_111, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100_000) };

export const FUZZ_TIMEOUT_MS = 20 * 60_000;
