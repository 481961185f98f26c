import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { isUuid } from '@woolgather/domain/validation/scalars';
import type { Schema } from '@woolgather/domain/validation/schema';
import { NotFoundError } from '../errors.ts';

function parseId(text: string): string {
  if (!isUuid(text)) {
    throw new NotFoundError();
  }
  return text.toLowerCase();
}

/** A uuid path parameter. A malformed one names no record, so it answers 404. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, { transform: parseId });
}

/** Sets the success status and documents the response in OpenAPI. */
export function Returns(
  schema: Schema<unknown>,
  status: number = 200,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
  );
}

export function ReturnsNothing(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204 }));
}
