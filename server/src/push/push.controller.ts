import { Body, Controller, Put } from '@nestjs/common';
import {
  pushTokenSchema,
  type PushTokenRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { ReturnsNothing } from '../core/http/decorators.ts';
import { PushService } from './push.service.ts';

@Controller()
export class PushController {
  constructor(private readonly push: PushService) {}

  @Put('me/push-token')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  registerToken(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: pushTokenSchema }) { token }: PushTokenRequest,
  ): Promise<void> {
    return this.push.registerToken(viewer, token);
  }
}
