export const IS_SHORT = process.env.DRILL_SIZE === 'short';
export const SEED = Number(process.env.DRILL_SEED ?? 1);
