import { Controller, Get, Param, Query } from '@nestjs/common';
import type { Page } from '../http/pagination.js';
import { JsonResponse } from '../http/route.decorators.js';
import {
  speciesIdSchema,
  speciesMatchPageSchema,
  speciesPageSchema,
  speciesSchema,
  speciesSearchSchema,
  suggestionRequestSchema,
  type Species,
  type SpeciesMatch,
  type SpeciesSearch,
  type SuggestionRequest,
} from './species.dto.js';
import { SpeciesService } from './species.service.js';

@Controller('species')
export class SpeciesController {
  constructor(private readonly speciesService: SpeciesService) {}

  @Get()
  @JsonResponse(speciesMatchPageSchema)
  searchSpecies(
    @Query({ schema: speciesSearchSchema }) search: SpeciesSearch,
  ): Promise<Page<SpeciesMatch>> {
    return this.speciesService.searchSpecies(search);
  }

  @Get('suggestions')
  @JsonResponse(speciesPageSchema)
  suggestSpecies(
    @Query({ schema: suggestionRequestSchema }) request: SuggestionRequest,
  ): Promise<Page<Species>> {
    return this.speciesService.suggestSpecies(request);
  }

  @Get(':id')
  @JsonResponse(speciesSchema)
  getSpecies(@Param('id', { schema: speciesIdSchema }) speciesId: string): Promise<Species> {
    return this.speciesService.getSpecies(speciesId);
  }
}
