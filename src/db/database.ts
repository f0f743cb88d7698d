import { serially } from '../utils/serially';

export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
}

export interface SqlDriver extends Sql {
  /** Runs several statements. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** One connection, used by one caller at a time: overlapping transactions would both fail. */
export class LocalDatabase implements Sql {
  private readonly inTurn = serially();

  constructor(private readonly driver: SqlDriver) {}

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.inTurn(() => this.driver.all<Row>(sql, params));
  }

  run(sql: string, params?: SqlValue[]): Promise<void> {
    return this.inTurn(() => this.driver.run(sql, params));
  }

  /** Inside `work`, use only `tx`: a call on the database itself would wait for ever. */
  transaction<Result>(work: (tx: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      await this.driver.exec('BEGIN');
      try {
        const result = await work(this.driver);
        await this.driver.exec('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and the first error is the one to report.
        await this.driver.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.driver.close());
  }
}
