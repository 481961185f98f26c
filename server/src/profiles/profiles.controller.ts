import { Body, Controller, Get, Param, Patch } from '@nestjs/common';
import {
  currentUserSchema,
  userProfileSchema,
  type CurrentUser,
  type UserProfile,
} from '@woolgather/domain/users/records';
import {
  updateProfileSchema,
  type UpdateProfileRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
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

  @Patch('me')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(currentUserSchema)
  updateProfile(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: updateProfileSchema }) request: UpdateProfileRequest,
  ): Promise<CurrentUser> {
    return this.profiles.updateProfile(viewer, request);
  }

  @Get('users/:username')
  @Access('member')
  @Returns(userProfileSchema)
  getProfile(
    @CurrentViewer() viewer: Viewer,
    @Param('username') username: string,
  ): Promise<UserProfile> {
    return this.profiles.getProfile(viewer, username);
  }
}
