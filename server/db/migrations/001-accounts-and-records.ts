import { randomUUID } from 'node:crypto';
import type { ColumnDefinitionBuilder } from 'kysely';
import type { Database } from '../schema';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export async function accountsAndRecords(db: Database): Promise<void> {
  await db.schema.createTable('meta').addColumn('name', 'text', key).addColumn('value', 'text', required).execute();
  await db.insertInto('meta').values({ name: 'epoch', value: randomUUID() }).execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('display_name', 'text', required)
    .addColumn('units', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('last_seq', 'integer', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', owner)
    .addColumn('created_at', 'text', required)
    .execute();
  await db.schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('email_hash', 'text', key)
    .addColumn('code_hash', 'text')
    .addColumn('sent_at', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('failures', 'integer', required)
    .addColumn('counted_from', 'text', required)
    .execute();

  await db.schema
    .createTable('records')
    .addColumn('user_id', 'text', owner)
    .addColumn('resource', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('grp', 'text', required)
    .addColumn('span_from', 'text', required)
    .addColumn('span_to', 'text')
    .addColumn('words', 'text')
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'resource', 'id'])
    .execute();
  await db.schema.createIndex('records_by_seq').on('records').columns(['user_id', 'seq']).execute();
  await db.schema
    .createIndex('records_by_lookup')
    .on('records')
    .columns(['user_id', 'resource', 'deleted', 'grp', 'span_from'])
    .execute();
}
