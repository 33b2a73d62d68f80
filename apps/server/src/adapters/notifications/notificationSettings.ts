import { z } from 'zod';

export const notificationSettingsSchema = z.object({});
