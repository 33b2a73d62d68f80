import { dropTemporaryDatabase } from '../../../dev/server/postgres.ts';

export default function dropTemplateDatabase() {
  return dropTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
}
