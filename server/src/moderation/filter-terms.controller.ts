import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  createFilterTermSchema,
  filterTermSchema,
  type CreateFilterTermRequest,
  type FilterTerm,
} from '@woolgather/domain/moderation/filter-terms';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import { Access, RateLimited } from '../access/access.decorators.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { FilterTermsService } from './filter-terms.service.ts';

@Controller('moderation/terms')
export class FilterTermsController {
  constructor(private readonly terms: FilterTermsService) {}

  @Get()
  @Access('moderator')
  @Returns(definePage(filterTermSchema))
  listTerms(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FilterTerm>> {
    return this.terms.listTerms(query);
  }

  @Post()
  @Access('moderator')
  @RateLimited('frequent')
  @Returns(filterTermSchema, 201)
  addTerm(
    @Body({ schema: createFilterTermSchema }) { text }: CreateFilterTermRequest,
  ): Promise<FilterTerm> {
    return this.terms.addTerm(text);
  }

  @Delete(':id')
  @Access('moderator')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteTerm(@IdParam() id: string): Promise<void> {
    return this.terms.deleteTerm(id);
  }
}
