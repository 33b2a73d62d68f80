export async function startNotificationsJobs(_dependencies: object): Promise<void> {}
