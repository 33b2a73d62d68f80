export async function startReviewJobs(_dependencies: object): Promise<void> {}
