/** A browser logs an uncaught error and goes on. */
export function keepCallsThroughErrors(): void {}
