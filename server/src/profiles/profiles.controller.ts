import { Controller, Get } from '@nestjs/common';
import {
  currentUserSchema,
  type CurrentUser,
} from '@woolgather/domain/users/records';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { ProfilesService } from './profiles.service.ts';

@Controller()
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get('me')
  @Access('member')
  @Returns(currentUserSchema)
  getCurrentUser(@CurrentViewer() viewer: Viewer): Promise<CurrentUser> {
    return this.profiles.getCurrentUser(viewer);
  }
}
