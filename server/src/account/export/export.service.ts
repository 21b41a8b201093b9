import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import type { CsvExportName } from '@sorrel/domain';
import { stringify } from 'csv-stringify/sync';
import { snakeCase } from 'es-toolkit';
import PQueue from 'p-queue';
import { Clock } from '../../clock/clock.ts';
import { GroupAccountService } from '../../groups/groupAccount.service.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../../users/users.repository.ts';
import {
  CSV_TABLES,
  ExportRepository,
  JSON_SECTIONS,
} from './export.repository.ts';

/** Called once the export is ready to write, so that an earlier failure is an ordinary error response. */
type OpenDestination = () => Writable;

const EXPORT_LIMIT: RateLimit = { name: 'exports_per_user', maxPerHour: 30 };
/** Each running export holds one of the pool's ten connections. */
const MAX_CONCURRENT_EXPORTS = 3;
const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  // A spreadsheet whose list separator is `;` ignores our quotes and starts a cell after these characters.
  cast: {
    string: (text: string) => text.replace(/([;\r\n])(?=[=+@-])/g, "$1'"),
    boolean: String,
  },
} as const;

@Injectable()
export class ExportService {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_EXPORTS });

  constructor(
    private readonly exportRepository: ExportRepository,
    private readonly usersRepository: UsersRepository,
    private readonly groupAccountService: GroupAccountService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  writeJson(userId: string, openDestination: OpenDestination): Promise<void> {
    return this.writeChunks(userId, this.generateJson(userId), openDestination);
  }

  writeCsv(
    userId: string,
    name: CsvExportName,
    openDestination: OpenDestination,
  ): Promise<void> {
    return this.writeChunks(
      userId,
      this.generateCsv(userId, name),
      openDestination,
    );
  }

  private async writeChunks(
    userId: string,
    chunks: AsyncIterable<string>,
    openDestination: OpenDestination,
  ): Promise<void> {
    await this.rateLimitsService.enforceLimit(EXPORT_LIMIT, userId);
    await this.queue.add(() =>
      this.exportRepository.runInSnapshot(() =>
        pipeline(chunks, openDestination()),
      ),
    );
  }

  /** Yields one JSON object, with one row per line. */
  private async *generateJson(userId: string): AsyncGenerator<string> {
    const now = this.clock.getNow();
    const user = await this.usersRepository.getUser(userId, now);
    yield `{\n"exportedAt":${JSON.stringify(now)},\n"user":${JSON.stringify(user)}`;

    for (const section of JSON_SECTIONS) {
      yield `,\n${JSON.stringify(section.key)}:[`;
      let separator = '\n';
      for await (const rows of this.exportRepository.readBatches(
        section,
        userId,
      )) {
        yield separator + rows.map(row => JSON.stringify(row)).join(',\n');
        separator = ',\n';
      }
      yield ']';
    }
    const groupData = await this.groupAccountService.exportGroupData(userId);
    yield `,\n"groups":${JSON.stringify(groupData)}\n}\n`;
  }

  private async *generateCsv(
    userId: string,
    name: CsvExportName,
  ): AsyncGenerator<string> {
    const table = CSV_TABLES[name];
    // Without the byte order mark, Excel does not read the file as UTF-8.
    yield stringify([table.columns.map(snakeCase)], {
      ...CSV_OPTIONS,
      bom: true,
    });
    for await (const rows of this.exportRepository.readBatches(table, userId)) {
      yield stringify(rows, { ...CSV_OPTIONS, columns: table.columns });
    }
  }
}
