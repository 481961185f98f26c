import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { definePage, type Page } from '@woolgather/domain/pagination';
import { videoSchema, type Video } from '@woolgather/domain/videos/records';
import {
  createVideoSchema,
  videoQuerySchema,
  type CreateVideoRequest,
  type VideoQuery,
} from '@woolgather/domain/videos/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { EngagementController } from '../engagement/engagement.controller.ts';
import { VideoReader } from './video-reader.ts';
import { VideosService } from './videos.service.ts';

@Controller('videos')
export class VideosController {
  constructor(
    private readonly videos: VideosService,
    private readonly reader: VideoReader,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(videoSchema))
  listVideos(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: videoQuerySchema }) query: VideoQuery,
  ): Promise<Page<Video>> {
    return this.reader.listVideos(viewer.id, query);
  }

  @Post()
  @Access('verified')
  @RateLimited('frequent')
  @Returns(videoSchema, 201)
  publishVideo(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createVideoSchema }) request: CreateVideoRequest,
  ): Promise<Video> {
    return this.videos.publishVideo(viewer, request);
  }

  @Get(':id')
  @Access('member')
  @Returns(videoSchema)
  getVideo(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<Video> {
    return this.reader.getVideo(viewer.id, id);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteVideo(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.videos.deleteVideo(viewer, id);
  }
}

@Controller('videos')
export class VideoEngagementController extends EngagementController {
  protected readonly targetType = 'video';
}
