import { Body, Controller, Logger, Post } from '@nestjs/common';
import {
  errorReportSchema,
  type ErrorReport,
} from '@woolgather/domain/error-reports';
import { Access, RateLimited } from './access/access.decorators.ts';
import { ReturnsNothing } from './core/http/decorators.ts';

@Controller('error-reports')
export class ErrorReportsController {
  private readonly logger = new Logger('AppError');

  @Post()
  @Access('guest')
  @RateLimited('occasional')
  @ReturnsNothing()
  logErrorReport(
    @Body({ schema: errorReportSchema }) report: ErrorReport,
  ): void {
    this.logger.warn(report);
  }
}
