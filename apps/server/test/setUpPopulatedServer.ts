import { randomBytes } from 'node:crypto';
import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { setPushTokenRoute } from '@creator/contracts/notificationsApi';
import { getReferralRoute } from '@creator/contracts/referralsApi';
import { syncUsageRoute } from '@creator/contracts/usageApi';
import { sql } from 'kysely';
import { fetchDueMetrics } from '../src/features/metrics/metricsJobs.ts';
import { buildVideoHooksRequest } from './generationRequests.ts';
import { DAY_MS } from './setUpPublishingServer.ts';
import { setUpReviewServer } from './setUpReviewServer.ts';

/** `setUpReviewServer`, for tests that cover every feature at once. */
export async function setUpPopulatedServer() {
  const testServer = await setUpReviewServer();
  const { callRoute, clock, database, dependencies } = testServer;

  /** A Studio user who has used every feature. Each text and handle of theirs contains `privateText`. */
  async function createPopulatedUser() {
    const privateText = `private${randomBytes(4).toString('hex').replace(/\d/g, 'x')}`;
    const user = await testServer.createUploader();
    const { body: linkedAccount } = await testServer.linkAccount(user, { username: privateText });
    const creator = {
      ...user,
      username: privateText,
      brandId: linkedAccount.brandId,
      linkedAccountId: linkedAccount.id,
    };

    await testServer.runAllAttempts(await testServer.schedulePost({ creator, caption: privateText }));
    clock.advanceTime(DAY_MS / 2);
    await fetchDueMetrics(dependencies);
    const scheduledPost = await testServer.schedulePost({ creator, caption: privateText, delayMs: DAY_MS });

    const { body: reviewLink } = await testServer.requestLink(user, { title: privateText });
    const reviewPath = new URL(reviewLink.url).pathname;
    await testServer.postComment({ path: reviewPath }, { text: privateText });

    const generationRequest = buildVideoHooksRequest({ summary: `I like ${privateText}.` });
    await callRoute(generateVideoHooksRoute, { user, body: generationRequest });
    await callRoute(syncUsageRoute, { user, body: { ideaCount: 2, firstCutCount: 1 } });
    await callRoute(setPushTokenRoute, { user, body: { pushToken: randomBytes(32).toString('hex') } });
    await callRoute(getReferralRoute, { user });
    const authorization = await testServer.authorizeAccount(user, { username: privateText });
    return { ...creator, privateText, scheduledPost, reviewLink, reviewPath, generationRequest, authorization };
  }

  /** Every row of the product's tables and of the job queue, as `{ tableName, json }`. */
  async function readAllRows() {
    const { rows: tables } =
      await sql`select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(
        database,
      );
    const allRows = [];
    for (const tableName of [...tables.map(({ name }) => name), 'pgboss.job']) {
      const { rows } =
        await sql`select to_jsonb(source)::text as json from ${sql.table(tableName)} source order by 1`.execute(
          database,
        );
      allRows.push(...rows.map(({ json }) => ({ tableName, json })));
    }
    return allRows;
  }

  /** The rows that hold the user's id, Apple id or text. */
  async function readUserRows({ userId, appleUserId, privateText }) {
    return (await readAllRows()).filter(({ json }) =>
      [userId, appleUserId, privateText].some((value) => json.includes(value)),
    );
  }

  return { ...testServer, createPopulatedUser, readUserRows };
}
