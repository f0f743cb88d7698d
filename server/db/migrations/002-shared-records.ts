import type { ColumnDefinitionBuilder } from 'kysely';
import type { Database } from '../schema';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();

export async function sharedRecords(db: Database): Promise<void> {
  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', key)
    .addColumn('body', 'text', required)
    .execute();

  await db.schema
    .createTable('sent_messages')
    .addColumn('id', 'text', key)
    .addColumn('conversation_id', 'text', required)
    .addColumn('sender_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('sent_at', 'text', required)
    .execute();
  await db.schema.createIndex('sent_messages_by_sender').on('sent_messages').column('sender_id').execute();

  await db.schema
    .createTable('published')
    .addColumn('resource', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('author_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('publish_on', 'text', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('published_key', ['resource', 'id'])
    .execute();
}
