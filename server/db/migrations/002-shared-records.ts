import type { Database } from '../schema';

export async function sharedRecords(_db: Database): Promise<void> {}
