import {
  Catch,
  type ArgumentsHost,
  type WsExceptionFilter,
} from '@nestjs/common';
import { resolveApiError } from '../core/http/error-conversion.ts';

/** Acknowledges a failed event with the error body that HTTP would send. Nest applies no global filter to gateways. */
@Catch()
export class SocketErrorFilter implements WsExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const error = resolveApiError(thrown).toBody();
    const [, , acknowledge] = host.getArgs();
    acknowledge?.({ error });
  }
}
