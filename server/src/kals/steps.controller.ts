import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';
import {
  kalDetailSchema,
  kalStepSchema,
  type KalDetail,
  type KalStep,
} from '@woolgather/domain/kals/records';
import {
  createStepRunSchema,
  createStepSchema,
  updateStepSchema,
  type CreateStepRequest,
  type CreateStepRunRequest,
  type UpdateStepRequest,
} from '@woolgather/domain/kals/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { KalReader } from './kal-reader.ts';
import { StepsService } from './steps.service.ts';

/** Steps are listed inside `GET /kals/:id`. */
@Controller('kals/:id/steps')
export class KalStepsController {
  constructor(
    private readonly reader: KalReader,
    private readonly steps: StepsService,
  ) {}

  @Post()
  @Access('verified')
  @RateLimited('frequent')
  @Returns(kalStepSchema, 201)
  async createStep(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: createStepSchema }) request: CreateStepRequest,
  ): Promise<KalStep> {
    const [stepId] = await this.steps.createSteps(viewer, kalId, [request]);
    return this.reader.getStep(viewer, kalId, stepId);
  }

  @Post('batch')
  @Access('verified')
  @RateLimited('occasional')
  @Returns(kalDetailSchema, 201)
  async createStepRun(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: createStepRunSchema }) request: CreateStepRunRequest,
  ): Promise<KalDetail> {
    await this.steps.createSteps(viewer, kalId, request.steps);
    return this.reader.getKal(viewer, kalId);
  }

  @Put(':stepId/opened')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  markOpened(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('stepId') stepId: string,
  ): Promise<void> {
    return this.steps.markOpened(viewer, kalId, stepId);
  }

  @Patch(':stepId')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(kalStepSchema)
  async updateStep(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('stepId') stepId: string,
    @Body({ schema: updateStepSchema }) request: UpdateStepRequest,
  ): Promise<KalStep> {
    await this.steps.updateStep(viewer, kalId, stepId, request);
    return this.reader.getStep(viewer, kalId, stepId);
  }

  @Delete(':stepId')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteStep(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('stepId') stepId: string,
  ): Promise<void> {
    return this.steps.deleteStep(viewer, kalId, stepId);
  }
}
