import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/services';

export const idGenerator: IdGenerator = { createId: randomUUID };
