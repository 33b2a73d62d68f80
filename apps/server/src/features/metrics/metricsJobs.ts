export async function startMetricsJobs(_dependencies: object): Promise<void> {}

export async function fetchDueMetrics(_dependencies: object): Promise<void> {}
