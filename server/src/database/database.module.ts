import { Global, Module } from '@nestjs/common';
import { ConnectionPool } from './connection-pool.js';
import { createDatabase, Database } from './database.js';

@Global()
@Module({
  providers: [
    ConnectionPool,
    { provide: Database, useFactory: createDatabase, inject: [ConnectionPool] },
  ],
  exports: [ConnectionPool, Database],
})
export class DatabaseModule {}
